import type { Messages } from '@lingui/core';
import { getLocales } from 'expo-localization';
import type { Direction } from './direction';

type Language = {
  tag: string;
  /** In the language itself, so that its readers can find it. */
  name: string;
  direction?: Direction;
  /** Without a catalog the interface stays in English. */
  loadCatalog?: () => Promise<{ messages: Messages }>;
};

export const english: Language = { tag: 'en', name: 'English', loadCatalog: () => import('./catalogs/en') };

export const languages: readonly Language[] = [
  english,
  { tag: 'es', name: 'Español' },
  { tag: 'zh-Hans', name: '简体中文' },
  { tag: 'vi', name: 'Tiếng Việt' },
  { tag: 'ar', name: 'العربية', direction: 'rtl' },
];

export function sameLanguage(a: string, b: string): boolean {
  return a.split('-')[0] === b.split('-')[0];
}

export function findLanguage(tag: string): Language | undefined {
  return languages.find((language) => sameLanguage(language.tag, tag));
}

export function languageName(tag: string): string {
  return findLanguage(tag)?.name ?? tag;
}

/** The first of the device's languages that the app offers. */
export function deviceLanguage(): string {
  return (getLocales().flatMap(({ languageTag }) => findLanguage(languageTag) ?? [])[0] ?? english).tag;
}
