import type { StaffMember } from '@classroom/contract/staff';
import { useLingui } from '@lingui/react/macro';
import { roleName } from '@/features/accounts/roleNames';
import { AdultAvatar } from '@/ui/Avatar';
import { RecordList } from '@/ui/RecordList';
import { describePosition, signsInAs } from './position';

/** One person can hold several positions, and each has its row. */
export function StaffTable({ staff, onOpen }: { staff: StaffMember[]; onOpen: (member: StaffMember) => void }) {
  const { t } = useLingui();
  return (
    <RecordList
      label={t`Staff`}
      rows={staff}
      nameTitle={t`Name`}
      nameOf={({ name }) => name}
      startOf={({ name }, size) => <AdultAvatar name={name} size={size} />}
      detailOf={(member) => [describePosition(member), signsInAs(member)]}
      columns={[
        { title: t`Role`, flex: 2, cell: ({ role }) => roleName(role) },
        { title: t`School`, flex: 3, cell: ({ schoolName }) => schoolName ?? t`Whole district` },
        { title: t`Signs in as`, flex: 3, cell: signsInAs },
      ]}
      onOpen={onOpen}
    />
  );
}
