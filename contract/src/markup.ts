/** Markup that is safe to show, because `html` escaped whatever went into it. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = string | number | Markup | Part[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return part instanceof Markup ? part.text : String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export function html(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(strings.map((text, index) => text + markupOf(parts[index] ?? '')).join(''));
}
