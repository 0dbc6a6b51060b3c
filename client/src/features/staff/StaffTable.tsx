import type { StaffMember } from '@classroom/contract/staff';
import { useLingui } from '@lingui/react/macro';
import { roleName } from '@/features/accounts/roleNames';
import { AdultAvatar } from '@/ui/Avatar';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { Table } from '@/ui/Table';
import { Text } from '@/ui/Text';
import { useIsWide } from '@/ui/theme/metrics';
import { describePosition } from './position';

/** One person can hold several positions, and each has its row. */
const keyOf = ({ id, role, schoolId }: StaffMember) => `${id} ${role} ${schoolId}`;

export function StaffTable({ staff, title }: { staff: StaffMember[]; title?: string }) {
  const { t } = useLingui();
  if (!useIsWide()) {
    return (
      <Section title={title}>
        {staff.map((member) => (
          <Row
            key={keyOf(member)}
            start={<AdultAvatar name={member.name} />}
            title={member.name}
            detail={`${describePosition(member)}\n${member.identifier}`}
          />
        ))}
      </Section>
    );
  }
  return (
    <Table
      label={t`Staff`}
      rows={staff}
      keyOf={keyOf}
      columns={[
        {
          title: t`Name`,
          flex: 3,
          cell: ({ name }) => (
            <Inline gap="m">
              <AdultAvatar name={name} size={32} />
              <Text variant="label" style={{ flex: 1 }}>
                {name}
              </Text>
            </Inline>
          ),
        },
        { title: t`Role`, flex: 2, cell: ({ role }) => roleName(role) },
        { title: t`School`, flex: 3, cell: ({ schoolName }) => schoolName ?? t`Whole district` },
        { title: t`Signs in as`, flex: 3, cell: ({ identifier }) => identifier },
      ]}
    />
  );
}
