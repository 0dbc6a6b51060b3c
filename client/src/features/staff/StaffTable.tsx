import type { StaffMember } from '@classroom/contract/staff';
import { useLingui } from '@lingui/react/macro';
import { roleName } from '@/features/accounts/roleNames';
import { useMe } from '@/sync/session';
import { AdultAvatar } from '@/ui/Avatar';
import { RecordList } from '@/ui/RecordList';
import { describePosition, signsInAs } from './position';

/** One person can hold several positions, and each has its row. */
export function StaffTable({ staff, onOpen }: { staff: StaffMember[]; onOpen: (member: StaffMember) => void }) {
  const { t } = useLingui();
  const { role: own, schools } = useMe();
  const manySchools = own === 'district_admin' || schools.length > 1;
  return (
    <RecordList
      label={t`Staff`}
      rows={staff}
      nameTitle={t`Name`}
      nameOf={({ name }) => name}
      startOf={({ name }, size) => <AdultAvatar name={name} size={size} />}
      detailOf={(member) => [manySchools ? describePosition(member) : roleName(member.role), signsInAs(member)]}
      columns={[
        { title: t`Role`, flex: 2, cell: ({ role }) => roleName(role) },
        { title: t`School`, flex: 3, cell: ({ schoolName }) => (manySchools ? (schoolName ?? t`Whole district`) : '') },
        { title: t`Signs in as`, flex: 3, cell: signsInAs },
      ]}
      onOpen={onOpen}
    />
  );
}
