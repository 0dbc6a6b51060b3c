import { limits } from '@classroom/contract/limits';
import { useLingui } from '@lingui/react/macro';
import { setMe, useMe } from '@/sync/session';
import { AdultAvatar } from '@/ui/Avatar';
import { DialogRow } from '@/ui/DialogRow';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Icon } from '@/ui/icons/Icon';
import { TextField } from '@/ui/TextField';

export function ProfileRow() {
  const { t } = useLingui();
  const { name, email, username } = useMe();
  const identifier = email ?? username ?? '';
  return (
    <DialogRow
      bold
      title={name}
      detail={identifier}
      aria-label={t`${name} ${identifier}, edit profile`}
      start={<AdultAvatar name={name} size={56} />}
      end={<Icon name="pencil-outline" />}
      dialog={ProfileDialog}
    />
  );
}

function ProfileDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('PATCH /api/me', {
    initial: { name: useMe().name },
    async onDone(me) {
      await setMe(me);
      onClose();
    },
  });
  return (
    <FormDialog title={t`Edit profile`} action={t`Save`} form={form} onClose={onClose}>
      <TextField
        label={t`Your name`}
        kind="name"
        autoComplete="name"
        autoFocus
        limit={limits.name}
        {...form.text('name')}
      />
    </FormDialog>
  );
}
