import { nearestLanguage, ownLanguages } from '@classroom/contract/languages';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { interfaceLanguage, languages } from '@/i18n/languages';
import { chooseLanguage, useLanguage, useOfferedLanguages } from '@/sync/language';
import { Button } from './Button';
import { Picker } from './Select';
import { toastError } from './toast';

export function LanguagePicker({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const options = useOfferedLanguages().items.map(({ tag, name, localName }) => ({
    value: tag,
    label: name,
    detail: nearestLanguage(tag, ownLanguages) ? undefined : t`${localName}: for translations, not for menus`,
  }));
  return (
    <Picker
      title={t`The language you read`}
      open
      {...{ options, onClose }}
      value={useLanguage()}
      onChange={(language) => chooseLanguage(language).catch(toastError)}
    />
  );
}

export function LanguageButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t, i18n } = useLingui();
  const [open, setOpen] = useState(false);
  const { name } = languages[interfaceLanguage(i18n.locale)];
  return (
    <>
      <Button
        label={name}
        aria-label={t`Language: ${name}`}
        icon="translate"
        variant="text"
        compact
        onPress={() => setOpen(true)}
        style={style}
      />
      {open && <LanguagePicker onClose={() => setOpen(false)} />}
    </>
  );
}
