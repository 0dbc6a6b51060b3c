import './plurals';
import type { OwnLanguage } from '@classroom/contract/languages';
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { LocaleProvider } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { DirectionContext } from './direction';
import { interfaceLanguage, languages, regionalLocale } from './languages';

/** Loads the reader's catalog, and lays its children out in that language's direction. */
export function LanguageProvider({ language, children }: { language: string; children: ReactNode }) {
  const [active, setActive] = useState<OwnLanguage>();
  const [failure, setFailure] = useState<unknown>();
  const locale = interfaceLanguage(language);

  useEffect(() => {
    let wanted = true;
    const { direction, loadCatalog } = languages[locale];
    loadCatalog().then(({ messages }) => {
      if (!wanted) return;
      i18n.loadAndActivate({ locale, locales: [regionalLocale(locale)], messages });
      if (Platform.OS === 'web') Object.assign(document.documentElement, { lang: locale, dir: direction });
      setActive(locale);
    }, setFailure);
    return () => {
      wanted = false;
    };
  }, [locale]);

  if (!active) {
    if (failure) throw failure;
    return null;
  }
  const { direction } = languages[active];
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
