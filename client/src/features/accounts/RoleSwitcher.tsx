import type { Role } from '@classroom/contract/roles';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { switchRole, useMe } from '@/sync/session';
import { AdultAvatar } from '@/ui/Avatar';
import { Icon } from '@/ui/icons/Icon';
import { Row, type RowProps } from '@/ui/Row';
import { Picker } from '@/ui/Select';
import { toast, toastError } from '@/ui/toast';
import { roleName } from './roleNames';

/** A row that opens the choice among the roles that this account holds. */
export function RoleSwitcher(row: RowProps) {
  const { t } = useLingui();
  const me = useMe();
  const [open, setOpen] = useState(false);

  async function switchTo(role: Role) {
    if (role === me.role) return;
    await switchRole(role);
    router.replace('/');
    const name = roleName(role);
    toast(t`Your role is now: ${name}`);
  }

  return (
    <>
      <Row end={<Icon name="chevron-down" />} {...row} onPress={() => setOpen(true)} />
      <Picker
        title={t`Switch role`}
        open={open}
        onClose={() => setOpen(false)}
        options={me.roles.map((role) => ({ value: role, label: roleName(role) }))}
        value={me.role}
        onChange={(role) => switchTo(role).catch(toastError)}
      />
    </>
  );
}

/** Who is signed in, for the foot of the sidebar. */
export function AccountRow() {
  const { t } = useLingui();
  const { name, role, roles } = useMe();
  const detail = roleName(role);
  const row = { title: name, titleLines: 2, detail, start: <AdultAvatar name={name} size={32} /> };
  return roles.length > 1 ? <RoleSwitcher {...row} aria-label={t`${name} ${detail}, switch role`} /> : <Row {...row} />;
}
