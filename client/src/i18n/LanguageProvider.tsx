import './plurals';
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { getLocales } from 'expo-localization';
import { LocaleProvider } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { type Direction, DirectionContext } from './direction';
import { english, findLanguage, sameLanguage } from './languages';

/** Loads the reader's catalog, and lays its children out in that language's direction. */
export function LanguageProvider({ language, children }: { language: string; children: ReactNode }) {
  const [direction, setDirection] = useState<Direction>();
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    let wanted = true;
    const found = findLanguage(language);
    const { tag, direction = 'ltr', loadCatalog } = found?.loadCatalog ? found : english;
    loadCatalog?.().then(({ messages }) => {
      if (!wanted) return;
      // The device's region decides between "May 12" and "12 May".
      const regional = getLocales().find(({ languageTag }) => sameLanguage(languageTag, tag));
      i18n.loadAndActivate({ locale: tag, locales: [regional?.languageTag ?? tag], messages });
      if (Platform.OS === 'web') Object.assign(document.documentElement, { lang: tag, dir: direction });
      setDirection(direction);
    }, setFailure);
    return () => {
      wanted = false;
    };
  }, [language]);

  if (!direction) {
    if (failure) throw failure;
    return null;
  }
  return (
    <I18nProvider i18n={i18n}>
      <DirectionContext value={direction}>
        <LocaleProvider direction={direction}>
          <View
            {...(Platform.OS === 'web' ? { dir: direction, style: { flex: 1 } } : { style: { flex: 1, direction } })}
          >
            {children}
          </View>
        </LocaleProvider>
      </DirectionContext>
    </I18nProvider>
  );
}
