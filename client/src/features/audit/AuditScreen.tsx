import type { AuditLine } from '@classroom/contract/audit';
import { type AuditKind, auditKinds } from '@classroom/contract/auditActions';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatDate, formatPlainDay, formatTime } from '@/i18n/format';
import { personName } from '@/i18n/personName';
import { useQuery } from '@/sync/useQuery';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Pager } from '@/ui/Pager';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { Select } from '@/ui/Select';
import { Section, useIsFlush } from '@/ui/Sheet';
import { Table, useFitsTable } from '@/ui/Table';
import { space } from '@/ui/theme/metrics';
import { useTableSearch } from '@/ui/useTableSearch';
import { roleName } from '../accounts/roleNames';
import { retentionLabel } from '../records/retentionLabel';
import { actionNames, kindNames } from './words';

function aboutOf({ action, about, role, from, to, years }: AuditLine): string {
  const day = (plain: string) => formatPlainDay(plain, { dateStyle: 'medium' });
  return [
    ...about.map(personName),
    role && roleName(role),
    from && to && `${day(from)} – ${day(to)}`,
    action === 'retention_changed' && retentionLabel(years),
  ]
    .filter(Boolean)
    .join(' · ');
}

function Lines({ lines }: { lines: AuditLine[] }) {
  const { t } = useLingui();
  const when = ({ at }: AuditLine) => `${formatDate(at)}, ${formatTime(at)}`;
  const who = ({ actorName }: AuditLine) => (actorName === null ? t`The server` : personName(actorName));
  const what = ({ action }: AuditLine) => t(actionNames[action]);
  if (!useFitsTable()) {
    return (
      <Section>
        {lines.map((line) => (
          <Row
            key={line.id}
            title={what(line)}
            detail={[aboutOf(line), `${who(line)} · ${when(line)}`].filter(Boolean).join('\n')}
          />
        ))}
      </Section>
    );
  }
  return (
    <Table
      label={t`Audit log`}
      rows={lines}
      keyOf={({ id }) => String(id)}
      columns={[
        { title: t`When`, flex: 2, cell: when },
        { title: t`Who`, flex: 2, cell: who },
        { title: t`What`, flex: 3, cell: what },
        { title: t`About`, flex: 4, cell: aboutOf },
      ]}
    />
  );
}

export function AuditScreen() {
  const { t } = useLingui();
  const flush = useIsFlush();
  const { query, search, pager } = useTableSearch();
  const [kind, setKind] = useState<AuditKind | 'all'>('all');
  const log = useQuery(
    'GET /api/audit',
    { query: kind === 'all' ? query : { ...query, kind } },
    { keepPrevious: true },
  );
  return (
    <Screen title={t`Audit log`} back="/admin" wide toolbar={<SearchBar label={t`Search by name`} {...search} />}>
      <Column style={flush ? { paddingHorizontal: space.l } : { maxWidth: 320 }}>
        <Select
          label={t`Show`}
          options={[
            { value: 'all', label: t`All` },
            ...auditKinds.map((value) => ({ value, label: t(kindNames[value]) })),
          ]}
          value={kind}
          onChange={(chosen) => {
            setKind(chosen);
            pager.onChange(0);
          }}
        />
      </Column>
      <Loaded query={log}>
        {({ items, total }) => (
          <>
            {items.length > 0 ? (
              <Lines lines={items} />
            ) : (
              <EmptyState
                doodle="magnifier"
                title={t`Nothing matches that search.`}
                text={t`Try the name of a person, a student or a class.`}
              />
            )}
            <Pager {...pager} total={total} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
