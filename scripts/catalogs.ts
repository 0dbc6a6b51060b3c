import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ownLanguages } from '@classroom/contract/languages';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import PO from 'pofile';
import { root } from './run';

const FOLDERS = ['client/src/i18n/catalogs', 'server/src/platform/catalogs'];

function messagesIn(file: string): Map<string, string> {
  const { items } = PO.parse(readFileSync(join(root, file), 'utf8'));
  return new Map(
    items.map(({ msgctxt, msgid, msgstr }) => [[msgctxt, msgid].filter(Boolean).join(': '), msgstr[0] ?? '']),
  );
}

function valuesIn(message: string): string {
  const names = JSON.stringify(compileMessageOrThrow(message)).match(/(?<=[[,]\[")\w+(?="(\]|,"(plural|select)"))/g);
  return [...new Set(names)].sort().join(', ');
}

/** What is wrong with one language's messages, against the English. */
export function faultsOf(english: Map<string, string>, translated: Map<string, string>, language: string): string[] {
  const unused = [...translated.keys()].filter((id) => !english.has(id)).map((id) => `no longer used: ${id}`);
  // Counts that a school meets, so that Spanish needs no form for millions.
  const rules = new Intl.PluralRules(language);
  const forms = [...new Set([0, 1, 2, 3, 11, 100].map((count) => rules.select(count)))];
  const wrong = [...english].flatMap(([id, source]) => {
    const message = translated.get(id);
    if (!message) return [`missing: ${id}`];
    if (valuesIn(message) !== valuesIn(source)) return [`needs exactly the values ${valuesIn(source)}: ${id}`];
    const lacking = message.includes(', plural,') ? forms.filter((form) => !message.includes(` ${form} {`)) : [];
    return lacking.length > 0 ? [`lacks the plural forms ${lacking.join(', ')}: ${id}`] : [];
  });
  return [...wrong, ...unused];
}

/** The English catalogs come from the source, so run `generate` first. */
export async function checkCatalogs(): Promise<void> {
  const faults = FOLDERS.flatMap((folder) =>
    ownLanguages.flatMap((language) => {
      const file = `${folder}/${language}.po`;
      return faultsOf(messagesIn(`${folder}/en.po`), messagesIn(file), language).map((fault) => `${file}: ${fault}`);
    }),
  );
  if (faults.length > 0)
    throw new Error(`${faults.join('\n')}\nRun "npm run extract -w client", then fill in the blanks.`);
}
