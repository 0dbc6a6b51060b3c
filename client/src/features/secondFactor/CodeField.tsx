import { useLingui } from '@lingui/react/macro';
import { TextField, type TextFieldProps } from '@/ui/TextField';

export function CodeField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Code from your authenticator app`}
      kind="username"
      inputMode="text"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
