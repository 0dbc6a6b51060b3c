import { useLingui } from '@lingui/react/macro';
import { languageName, languages } from '@/i18n/languages';
import { api } from '@/sync/api';
import { setMe, useMe } from '@/sync/session';
import { DialogRow } from '@/ui/DialogRow';
import { Picker } from '@/ui/Select';
import { toastError } from '@/ui/toast';

export function LanguageRow() {
  const { t } = useLingui();
  return (
    <DialogRow icon="translate" title={t`Language`} detail={languageName(useMe().language)} dialog={LanguagePicker} />
  );
}

function LanguagePicker({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  return (
    <Picker
      title={t`The language you read`}
      open
      onClose={onClose}
      options={languages.map(({ tag, name, loadCatalog }) => ({
        value: tag,
        label: name,
        detail: loadCatalog ? undefined : t`Menus stay in English`,
      }))}
      value={useMe().language}
      onChange={(language) => api('PATCH /api/me', { body: { language } }).then(setMe).catch(toastError)}
    />
  );
}
