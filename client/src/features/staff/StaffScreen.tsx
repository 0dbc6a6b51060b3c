import type { StaffMember } from '@classroom/contract/staff';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Pager } from '@/ui/Pager';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { useTableSearch } from '@/ui/useTableSearch';
import { InviteDialog } from './InviteDialog';
import { MemberDialog } from './MemberDialog';
import { OpenInvitations } from './OpenInvitations';
import { StaffTable } from './StaffTable';

export function StaffScreen() {
  const { t } = useLingui();
  const { can } = useMe();
  const { query, search, pager } = useTableSearch();
  const [open, setOpen] = useState<StaffMember>();
  const [inviting, setInviting] = useState(false);
  const staff = useQuery('GET /api/staff', { query }, { keepPrevious: true });
  const invitations = useQuery('GET /api/staff/invitations', can.inviteStaff ? {} : null);
  const { items: invited = [], grantable = [] } = invitations.data ?? {};
  const showsInvited = invited.length > 0 && !query.search;

  return (
    <Screen
      title={t`Staff`}
      wide
      toolbar={<SearchBar label={t`Search staff`} {...search} />}
      mainAction={
        grantable.length > 0
          ? { label: t`Invite staff`, icon: 'account-plus-outline', onPress: () => setInviting(true) }
          : undefined
      }
    >
      {showsInvited && <OpenInvitations items={invited} onWithdrawn={invitations.refresh} />}
      <Loaded query={staff}>
        {({ items, total }) => (
          <>
            {items.length > 0 ? (
              <StaffTable staff={items} onOpen={setOpen} />
            ) : (
              <EmptyState
                doodle="magnifier"
                title={t`Nobody found`}
                text={t`Try part of a name or an email address.`}
              />
            )}
            <Pager {...pager} total={total} />
          </>
        )}
      </Loaded>
      {open && <MemberDialog member={open} grantable={grantable} onClose={() => setOpen(undefined)} />}
      {inviting && (
        <InviteDialog grantable={grantable} onInvited={invitations.refresh} onClose={() => setInviting(false)} />
      )}
    </Screen>
  );
}
