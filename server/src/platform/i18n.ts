import { readFileSync } from 'node:fs';
import { nearestLanguage, type OwnLanguage, ownLanguages } from '@classroom/contract/languages';
import { type I18n, setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import PO from 'pofile';

const byLanguage = new Map<OwnLanguage, I18n>();

/** English needs none: it stands in the code, beside each id. */
function catalogOf(language: OwnLanguage): Record<string, string> {
  if (language === 'en') return {};
  const { items } = PO.parse(readFileSync(new URL(`./catalogs/${language}.po`, import.meta.url), 'utf8'));
  return Object.fromEntries(items.flatMap(({ msgid, msgstr: [text] }) => (text ? [[msgid, text]] : [])));
}

/** The server's words in a reader's language, or in English if it has no catalog. */
export function i18nFor(tag: string): I18n {
  const locale = nearestLanguage(tag, ownLanguages) ?? 'en';
  const i18n =
    byLanguage.get(locale) ??
    setupI18n({ locale, messages: { [locale]: catalogOf(locale) } }).setMessagesCompiler(compileMessage);
  byLanguage.set(locale, i18n);
  return i18n;
}
