import { type I18n, setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { LRUCache } from 'lru-cache';

const byLanguage = new LRUCache<string, I18n>({ max: 100 });

/** The server's words in a reader's language. With no catalog for it, they are the English beside each id. */
export function i18nFor(language: string): I18n {
  const i18n =
    byLanguage.get(language) ??
    setupI18n({ locale: language, locales: ['en'], messages: { [language]: {} } }).setMessagesCompiler(compileMessage);
  byLanguage.set(language, i18n);
  return i18n;
}
