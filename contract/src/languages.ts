/** The languages of the interface and of the phrase dictionary. An engine adds more for translation alone. */
export const ownLanguages = ['en', 'es', 'zh-Hans', 'vi', 'ar'] as const;
export type OwnLanguage = (typeof ownLanguages)[number];

export function sameLanguage(a: string, b: string): boolean {
  return a.split('-')[0] === b.split('-')[0];
}

/** The tag itself if it is offered, else another form of its language: `es` for `es-MX`. */
export function nearestLanguage<Tag extends string>(tag: string, offered: readonly Tag[]): Tag | undefined {
  return offered.find((other) => other === tag) ?? offered.find((other) => sameLanguage(other, tag));
}
