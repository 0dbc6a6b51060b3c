import { ownLanguages } from '@classroom/contract/languages';
import { i18n } from '@lingui/core';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { storage } from '@/device/storage';
import { deviceLanguage, interfaceLanguage, languages } from '@/i18n/languages';
import { useCurrent } from './account';
import { api } from './api';
import { inBackground } from './failures';
import { setMe, useSession } from './session';
import { useQuery } from './useQuery';

const KEY = 'language';

/** For whoever is not signed in. Undefined until it has been read from the device. */
const useDeviceChoice = create<string | undefined>(() => undefined);

/** A printed invitation's link names the language that it was printed in. */
async function firstChoice(): Promise<string> {
  const [link, saved] = await Promise.all([Linking.getInitialURL(), storage.get<string>(KEY)]).catch(() => []);
  const linked = ownLanguages.find((language) => link?.endsWith(`?lang=${language}`));
  if (linked && !saved) inBackground(storage.set(KEY, linked));
  return saved ?? linked ?? deviceLanguage();
}

/** The account's language, else the last one chosen on this device, else the device's own. */
export function useLanguage(): string | undefined {
  const chosen = useDeviceChoice();
  const { me } = useSession();
  useEffect(() => {
    if (!chosen) void firstChoice().then((first) => useDeviceChoice.setState((now) => now ?? first));
  }, [chosen]);
  // Nobody has told the school what a student reads, so the device is the better guide.
  return me && me.role !== 'student' ? me.language : chosen;
}

export async function chooseLanguage(language: string): Promise<void> {
  // First, so that with no network the choice fails whole and says so.
  await languages[interfaceLanguage(language)].loadCatalog();
  if (useCurrent.getState().session.me) await setMe(await api('PATCH /api/me', { body: { language } }));
  useDeviceChoice.setState(language);
  inBackground(storage.set(KEY, language));
}

const builtIn = ownLanguages.map((tag) => ({ tag, name: languages[tag].name, localName: languages[tag].name }));

/** What the server can translate into. Until it has answered, the interface's own languages. */
export function useOfferedLanguages(): {
  items: { tag: string; name: string; localName: string }[];
  hasEngine?: boolean;
} {
  return useQuery('GET /api/languages', { query: { in: i18n.locale } }).data ?? { items: builtIn };
}

/** Names a language in the reader's own: "Spanish" for an English teacher. */
export function useLanguageName(): (tag: string) => string {
  const { items } = useOfferedLanguages();
  return (tag) => items.find((item) => item.tag === tag)?.localName ?? tag;
}
