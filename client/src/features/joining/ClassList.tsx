import type { ClassSummary } from '@classroom/contract/joining';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { formatNumber } from '@/i18n/format';
import { refreshMe, useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Loaded } from '@/ui/Loaded';
import { Column, Inline } from '@/ui/layout';
import { Pager } from '@/ui/Pager';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { Segmented } from '@/ui/Segmented';
import { Select } from '@/ui/Select';
import { Section } from '@/ui/Sheet';
import { Table, useFitsTable } from '@/ui/Table';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme/metrics';
import { useTableSearch } from '@/ui/useTableSearch';

function NewClassDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const { schools } = useMe();
  const form = useForm('POST /api/classes', {
    initial: { name: '', schoolId: schools[0]?.id ?? '' },
    async onDone({ id }) {
      onClose();
      await refreshMe();
      router.push(`/classes/${id}`);
    },
  });
  return (
    <FormDialog title={t`New class`} action={t`Create class`} form={form} onClose={onClose}>
      <TextField label={t`Class name`} kind="name" autoFocus {...form.text('name')} />
      {schools.length > 1 && (
        <Select
          label={t`School`}
          options={schools.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field('schoolId')}
        />
      )}
    </FormDialog>
  );
}

function Waiting({ count }: { count: number }) {
  return count > 0 ? <Tag tone="waiting" label={plural(count, { one: '# waiting', other: '# waiting' })} /> : null;
}

function Classes({ items, openId }: { items: ClassSummary[]; openId?: string }) {
  const { t } = useLingui();
  const { role, schools } = useMe();
  const teaches = role === 'teacher';
  const manySchools = role === 'district_admin' || schools.length > 1;
  if (useFitsTable()) {
    return (
      <Table
        label={t`Classes`}
        rows={items}
        keyOf={({ id }) => id}
        onRowPress={({ id }) => router.push(`/classes/${id}`)}
        columns={[
          {
            title: t`Class`,
            flex: 2,
            cell: ({ id, name }) => (
              <Button
                label={name}
                variant="text"
                compact
                alignStart
                href={`/classes/${id}`}
                style={{ alignSelf: 'flex-start', marginStart: -space.m, marginVertical: -space.s }}
              />
            ),
          },
          { title: t`School`, flex: 2, cell: ({ schoolName }) => (manySchools ? schoolName : '') },
          { title: t`Teachers`, flex: 2, cell: ({ teacherNames }) => teacherNames.join(', ') },
          { title: t`Students`, flex: 1.3, cell: ({ studentCount }) => formatNumber(studentCount) },
          {
            title: t`Requests`,
            flex: 1.4,
            cell: ({ pendingCount }) =>
              pendingCount === 0 ? (
                ''
              ) : (
                <Inline>
                  <Waiting count={pendingCount} />
                </Inline>
              ),
          },
        ]}
      />
    );
  }
  return (
    <Section>
      {items.map(({ id, name, schoolName, studentCount, teacherNames, pendingCount }) => (
        <Row
          key={id}
          title={name}
          detail={[
            plural(studentCount, { one: '# student', other: '# students' }),
            ...(teaches ? [] : teacherNames),
            ...(manySchools ? [schoolName] : []),
          ].join(' · ')}
          end={pendingCount > 0 ? <Waiting count={pendingCount} /> : undefined}
          href={`/classes/${id}`}
          current={id === openId}
        />
      ))}
    </Section>
  );
}

export function ClassList({ openId }: { openId?: string }) {
  const { t } = useLingui();
  const { can, role, classes } = useMe();
  const { query, search, pager } = useTableSearch();
  const [year, setYear] = useState<'current' | 'past'>('current');
  const [creating, setCreating] = useState(Boolean(useLocalSearchParams().new) && can.createClass);
  const list = useQuery('GET /api/classes', { query: { ...query, year } }, { staleOn: ['roster'], keepPrevious: true });
  const searchable = role !== 'teacher' || classes.length > 8;

  function stopCreating() {
    setCreating(false);
    router.setParams({ new: undefined });
  }

  return (
    <Screen
      title={t`Classes`}
      wide
      toolbar={searchable && <SearchBar label={t`Search classes`} {...search} />}
      mainAction={can.createClass ? { label: t`New class`, icon: 'plus', onPress: () => setCreating(true) } : undefined}
    >
      <Loaded query={list}>
        {({ items, total, hasPast }) => (
          <>
            {hasPast && (
              <Column padded>
                <Segmented
                  label={t`Show`}
                  options={[
                    { value: 'current', label: t`This year` },
                    { value: 'past', label: t`Past years` },
                  ]}
                  value={year}
                  onChange={(chosen) => {
                    setYear(chosen);
                    pager.onChange(0);
                  }}
                />
              </Column>
            )}
            {items.length > 0 && <Classes {...{ items, openId }} />}
            {items.length === 0 && query.search !== '' && (
              <EmptyState
                doodle="magnifier"
                title={t`No class found`}
                text={t`Try part of a class's or a teacher's name.`}
              />
            )}
            {items.length === 0 && query.search === '' && (
              <EmptyState
                doodle="school"
                title={t`No classes yet`}
                text={
                  can.createClass
                    ? t`Create one, and you get a code to give to families.`
                    : t`Invite a teacher under Staff. Their classes appear here.`
                }
              />
            )}
            <Pager {...pager} total={total} />
          </>
        )}
      </Loaded>
      {creating && <NewClassDialog onClose={stopCreating} />}
    </Screen>
  );
}
