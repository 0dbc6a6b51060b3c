import { useLingui } from '@lingui/react/macro';
import { formatDate } from '@/i18n/format';
import { CopyButton } from '@/ui/CopyButton';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

export function LinkDialog({
  name,
  link,
  expiresAt,
  onClose,
}: {
  name: string;
  link: string;
  expiresAt: string;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const date = formatDate(expiresAt);
  return (
    <Dialog
      title={t`Send this link to ${name}`}
      onClose={onClose}
      actions={<CopyButton label={t`Copy link`} text={link} />}
    >
      <TextField label={t`Invitation link`} hideLabel readOnly selectTextOnFocus value={link} onChange={() => {}} />
      <Text variant="detail">{t`It works once, until ${date}, for whoever opens it. Send it privately. It is shown only now.`}</Text>
    </Dialog>
  );
}
