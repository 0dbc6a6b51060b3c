import type { NewAccount } from '@classroom/contract/accounts';
import { limits } from '@classroom/contract/limits';
import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { useLanguage } from '@/sync/language';
import type { Form } from '@/ui/form/useForm';
import { TextField, type TextFieldProps } from '@/ui/TextField';

export function blankAccount(): NewAccount {
  return { name: '', identifier: '', password: '', language: 'en' };
}

/** The fields that every new account needs. */
export function AccountFields({ form }: { form: Pick<Form<NewAccount>, 'text' | 'field' | 'problems'> }) {
  const { t } = useLingui();
  const language = useLanguage();
  const { value, onChange } = form.field('language');
  // The account starts in whatever language the screen is in when it is made.
  useEffect(() => {
    if (language !== value) onChange(language);
  });
  const malformed = form.problems.identifier?.problem === 'malformed';
  return (
    <>
      <TextField label={t`Your name`} kind="name" autoComplete="name" limit={limits.name} {...form.text('name')} />
      <TextField
        label={t`Email or username`}
        kind="username"
        hint={t`No email? Make up a username.`}
        {...form.text('identifier')}
        {...(malformed && { error: t`Use an email address, or a username of 3 or more characters with no spaces.` })}
      />
      <NewPasswordField label={t`Password`} {...form.text('password')} />
    </>
  );
}

export function NewPasswordField(props: TextFieldProps) {
  const { t } = useLingui();
  const least = limits.passwordMin;
  return <TextField kind="newPassword" hint={t`${least} characters or more. A few words work well.`} {...props} />;
}
