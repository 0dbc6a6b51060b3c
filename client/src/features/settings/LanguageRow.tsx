import { useLingui } from '@lingui/react/macro';
import { useLanguage, useOfferedLanguages } from '@/sync/language';
import { DialogRow } from '@/ui/DialogRow';
import { LanguagePicker } from '@/ui/LanguagePicker';

export function LanguageRow() {
  const { t } = useLingui();
  const language = useLanguage();
  const name = useOfferedLanguages().items.find(({ tag }) => tag === language)?.name ?? language;
  return <DialogRow icon="translate" title={t`Language`} detail={name} dialog={LanguagePicker} />;
}
