import { useLingui } from '@lingui/react/macro';
import { useMe } from '@/sync/session';
import { TextField, type TextFieldProps } from '@/ui/TextField';

/** Proves that it is the account's owner. Someone with no password has just signed in instead. */
export function OwnPasswordField(props: Omit<TextFieldProps, 'label'> & { label?: string }) {
  const { t } = useLingui();
  return useMe().hasPassword ? <TextField label={t`Your password`} kind="password" {...props} /> : null;
}
