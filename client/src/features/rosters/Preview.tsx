import type { ImportPlan, RosterCounts, RosterReading } from '@classroom/contract/rosters';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { formatNumber } from '@/i18n/format';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { Table } from '@/ui/Table';
import { countNames, describeProblem } from './words';

const STEP = 10;

type Kind = keyof RosterCounts;

export function Changes({ reading, plan }: { reading: RosterReading; plan: ImportPlan }) {
  const { t } = useLingui();
  const withdrawn: Partial<RosterCounts> = { ...plan.withdrawn, teachers: plan.withdrawn.teaching };
  const figure = (counts: Partial<RosterCounts>) => (kind: Kind) => (counts[kind] ? formatNumber(counts[kind]) : '–');
  return (
    <Table
      label={t`Changes`}
      rows={(Object.keys(countNames) as Kind[]).filter((kind) => reading.counts[kind] > 0 || withdrawn[kind])}
      keyOf={String}
      columns={[
        { title: t`What`, flex: 3, cell: (kind) => t(countNames[kind]) },
        { title: t`Added`, flex: 2, cell: figure(plan.added) },
        { title: t`Changed`, flex: 2.5, cell: figure(plan.changed) },
        { title: t`Withdrawn`, flex: 3, cell: figure(withdrawn) },
      ]}
    />
  );
}

function LongList({ title, hint, rows }: { title: string; hint?: string; rows: ReactElement[] }) {
  const { t } = useLingui();
  const [shown, setShown] = useState(STEP);
  if (rows.length === 0) return null;
  return (
    <Section title={title} hint={hint}>
      {rows.slice(0, shown)}
      {rows.length > shown && <Row icon="chevron-down" title={t`Load more`} onPress={() => setShown(shown * STEP)} />}
    </Section>
  );
}

export function Findings({
  reading: { problems, problemCount, skipped },
  plan,
}: {
  reading: RosterReading;
  plan: ImportPlan;
}) {
  const { t } = useLingui();
  const partOf = (listed: number, all: number) => (listed < all ? t`The first ${listed} are listed.` : undefined);
  return (
    <>
      <LongList
        title={t`Leaving a class`}
        hint={partOf(plan.withdrawals.length, plan.withdrawn.enrollments)}
        rows={plan.withdrawals.map(({ studentName, className }, at) => (
          <Row key={at} title={studentName} detail={className} />
        ))}
      />
      <LongList
        title={plural(problemCount, { one: '# problem', other: '# problems' })}
        hint={partOf(problems.length, problemCount)}
        rows={problems.map((problem, at) => {
          const { file, row } = problem;
          return (
            <Row
              key={at}
              icon="alert-circle-outline"
              title={t`${file}, row ${row}`}
              detail={describeProblem(problem)}
            />
          );
        })}
      />
      {skipped.endedEnrollments + skipped.otherContacts > 0 && (
        <Section title={t`Skipped`}>
          {skipped.endedEnrollments > 0 && (
            <Row title={t`Places that have ended`} detail={formatNumber(skipped.endedEnrollments)} />
          )}
          {skipped.otherContacts > 0 && (
            <Row title={t`Contacts who are not parents or guardians`} detail={formatNumber(skipped.otherContacts)} />
          )}
        </Section>
      )}
    </>
  );
}
