import { limits } from '@classroom/contract/limits';
import type { ImportPlan, RosterCounts, RosterReading } from '@classroom/contract/rosters';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { formatNumber } from '@/i18n/format';
import { useLanguageName } from '@/sync/language';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/icons/Icon';
import { Row } from '@/ui/Row';
import { Ruled, Section } from '@/ui/Sheet';
import { Table } from '@/ui/Table';
import { countNames, describeChange, describeProblem } from './words';

const STEP = 10;
const MOST_LISTED = limits.importListed;

type Kind = keyof RosterCounts;

const additionKinds: Record<Kind, ImportPlan['additions'][number]['kind']> = {
  schools: 'school',
  classes: 'class',
  teachers: 'teacher',
  students: 'student',
  guardians: 'guardian',
  enrollments: 'enrollment',
};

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
        { title: t`What`, flex: 9, cell: (kind) => t(countNames[kind]) },
        { title: t`Added`, flex: 5.6, cell: figure(plan.added) },
        { title: t`Changed`, flex: 6.6, cell: figure(plan.changed) },
        { title: t`Withdrawn`, flex: 8, cell: figure(withdrawn) },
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

function Additions({ plan }: { plan: ImportPlan }) {
  const { t } = useLingui();
  const [open, setOpen] = useState<Kind>();
  const itemsOf = (kind: Kind) => plan.additions.filter((item) => item.kind === additionKinds[kind]);
  const titleOf = (kind: Kind) => (kind === 'enrollments' ? t`Joining another class` : t(countNames[kind]));
  const listed = MOST_LISTED;
  if (plan.additions.length === 0) return null;
  return (
    <>
      <Section title={t`Added`}>
        {(Object.keys(additionKinds) as Kind[])
          .filter((kind) => itemsOf(kind).length > 0)
          .map((kind) => (
            <Row
              key={kind}
              title={titleOf(kind)}
              detail={itemsOf(kind)
                .slice(0, STEP)
                .map(({ name }) => name)
                .join(', ')}
              detailLines={1}
              end={<Icon name="chevron-right" />}
              onPress={() => setOpen(kind)}
            />
          ))}
      </Section>
      {open && (
        <Dialog title={titleOf(open)} flush onClose={() => setOpen(undefined)}>
          <Ruled>
            {itemsOf(open).map(({ name, within }, at) => (
              <Row key={at} title={name} detail={within} />
            ))}
            {itemsOf(open).length === listed && <Row title={t`The first ${listed} are listed.`} />}
          </Ruled>
        </Dialog>
      )}
    </>
  );
}

export function Problems({ reading: { problems, problemCount } }: { reading: RosterReading }) {
  const { t } = useLingui();
  const listed = problems.length;
  return (
    <LongList
      title={plural(problemCount, { one: '# problem', other: '# problems' })}
      hint={listed < problemCount ? t`The first ${listed} are listed.` : undefined}
      rows={problems.map((problem, at) => {
        const { file, row } = problem;
        return (
          <Row key={at} icon="alert-circle-outline" title={t`${file}, row ${row}`} detail={describeProblem(problem)} />
        );
      })}
    />
  );
}

export function Findings({ reading: { skipped }, plan }: { reading: RosterReading; plan: ImportPlan }) {
  const { t } = useLingui();
  const languageName = useLanguageName();
  const partOf = (listed: number, all: number) => (listed < all ? t`The first ${listed} are listed.` : undefined);
  return (
    <>
      <Additions plan={plan} />
      <LongList
        title={t`Changed`}
        hint={partOf(
          MOST_LISTED,
          Object.values(plan.changed).reduce((sum, count) => sum + count),
        )}
        rows={plan.changes.map((change, at) => (
          <Row key={at} title={change.name} detail={describeChange(change, languageName)} />
        ))}
      />
      <LongList
        title={t`Leaving a class`}
        hint={partOf(plan.withdrawals.length, plan.withdrawn.enrollments)}
        rows={plan.withdrawals.map(({ studentName, className }, at) => (
          <Row key={at} title={studentName} detail={className} />
        ))}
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
