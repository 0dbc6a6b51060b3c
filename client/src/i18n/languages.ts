import { nearestLanguage, type OwnLanguage, ownLanguages } from '@classroom/contract/languages';
import { type I18n, type Messages, setupI18n } from '@lingui/core';
import { getLocales } from 'expo-localization';
import type { Direction } from './direction';

interface Language {
  /** In the language itself, so that its readers can find it. */
  name: string;
  direction: Direction;
  loadCatalog(): Promise<{ messages: Messages }>;
}

export const languages: Record<OwnLanguage, Language> = {
  en: { name: 'English', direction: 'ltr', loadCatalog: () => import('./catalogs/en') },
  es: { name: 'Español', direction: 'ltr', loadCatalog: () => import('./catalogs/es') },
  'zh-Hans': { name: '简体中文', direction: 'ltr', loadCatalog: () => import('./catalogs/zh-Hans') },
  vi: { name: 'Tiếng Việt', direction: 'ltr', loadCatalog: () => import('./catalogs/vi') },
  ar: { name: 'العربية', direction: 'rtl', loadCatalog: () => import('./catalogs/ar') },
};

/** The first of the device's languages that the interface speaks. */
export function deviceLanguage(): OwnLanguage {
  return getLocales().flatMap(({ languageTag }) => nearestLanguage(languageTag, ownLanguages) ?? [])[0] ?? 'en';
}

/** For a reader of a language that only an engine offers, the device's language is the next best. */
export function interfaceLanguage(tag: string): OwnLanguage {
  return nearestLanguage(tag, ownLanguages) ?? deviceLanguage();
}

/** The device's region decides between "May 12" and "12 May". */
export function regionalLocale(language: OwnLanguage): string {
  const [{ regionCode }] = getLocales();
  return regionCode ? `${language}-${regionCode}` : language;
}

/** Words in another language than the screen's, as for a printout. */
export async function i18nIn(locale: OwnLanguage): Promise<I18n> {
  return setupI18n({ locale, messages: { [locale]: (await languages[locale].loadCatalog()).messages } });
}
