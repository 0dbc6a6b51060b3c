import type { School } from '@classroom/contract/schools';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatNumber } from '@/i18n/format';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Column, Inline } from '@/ui/layout';
import { Pager } from '@/ui/Pager';
import { RecordList } from '@/ui/RecordList';
import { SearchBar } from '@/ui/SearchBar';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { useTableSearch } from '@/ui/useTableSearch';
import { NewSchoolDialog, SchoolDialog } from './SchoolDialog';

const SEARCHABLE_FROM = 9;

export function Schools() {
  const { t } = useLingui();
  const { query, search, pager } = useTableSearch();
  const schools = useQuery('GET /api/schools', { query }, { keepPrevious: true, staleOn: ['imports'] });
  const [open, setOpen] = useState<School | 'new'>();
  const close = () => setOpen(undefined);
  const principalsOf = ({ principalNames }: School) => principalNames.join(', ') || t`No principal yet`;
  return (
    <Column gap="s">
      <Inline style={{ paddingHorizontal: space.l }}>
        <Text variant="heading" level={2} style={{ flex: 1 }}>{t`Schools`}</Text>
        <Button label={t`New school`} icon="plus" variant="tonal" compact onPress={() => setOpen('new')} />
      </Inline>
      {(search.value !== '' || (schools.data?.total ?? 0) >= SEARCHABLE_FROM) && (
        <SearchBar label={t`Search schools`} {...search} />
      )}
      <Loaded query={schools}>
        {({ items, total }) => (
          <>
            <RecordList
              label={t`Schools`}
              rows={items}
              nameTitle={t`School`}
              nameOf={({ name }) => name}
              detailOf={(school) => [
                principalsOf(school),
                plural(school.studentCount, { one: '# student', other: '# students' }),
              ]}
              columns={[
                { title: t`Principal`, flex: 2.5, cell: principalsOf },
                { title: t`Classes`, cell: ({ classCount }) => formatNumber(classCount) },
                { title: t`Students`, flex: 1.4, cell: ({ studentCount }) => formatNumber(studentCount) },
              ]}
              onOpen={setOpen}
            />
            <Pager {...pager} total={total} />
            {open === 'new' && <NewSchoolDialog timeZone={items[0]?.timeZone ?? 'UTC'} onClose={close} />}
          </>
        )}
      </Loaded>
      {open && open !== 'new' && <SchoolDialog school={open} onClose={close} />}
    </Column>
  );
}
