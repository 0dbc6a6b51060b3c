import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { RoleSwitcher } from '@/features/accounts/RoleSwitcher';
import { signOut, useSession } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { toastError } from '@/ui/toast';
import { TurnOnDialog } from './TurnOnDialog';

/** All that an admin sees while the district requires a second factor and they have none. */
export function RequiredScreen() {
  const { t } = useLingui();
  const { me } = useSession();
  const [open, setOpen] = useState(false);
  // An open dialog still has the recovery codes to show.
  if (!me || (!open && (me.secondFactor.on || !me.secondFactor.required))) return <Redirect href="/" />;
  return (
    <BoardScreen doodle="school" title={t`Two-step sign-in`} text={t`Your district requires it.`}>
      <Button label={t`Turn on`} onPress={() => setOpen(true)} />
      {me.roles.length > 1 && <RoleSwitcher icon="account-switch-outline" title={t`Switch role`} />}
      <Button label={t`Sign out`} variant="text" onPress={() => signOut().catch(toastError)} />
      {open && <TurnOnDialog onClose={() => setOpen(false)} />}
    </BoardScreen>
  );
}
