import { displayName } from '@classroom/contract/studentNames';
import type { StudentRecord } from '@classroom/contract/students';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { inBackground } from '@/sync/failures';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { hasMouse } from '@/ui/hasMouse';
import { Icon } from '@/ui/icons/Icon';
import { Loaded } from '@/ui/Loaded';
import { Pager } from '@/ui/Pager';
import { RecordList } from '@/ui/RecordList';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { useTableSearch } from '@/ui/useTableSearch';
import { MoveDialog } from './MoveDialog';
import { RecordDialog } from './RecordDialog';
import { classesOf, factsOf } from './words';

function NoStudents({ searched }: { searched: boolean }) {
  const { t } = useLingui();
  const imports = useMe().role === 'district_admin';
  if (searched)
    return (
      <EmptyState
        doodle="magnifier"
        title={t`Nobody found`}
        text={t`Try a first name, a student id or a guardian's name.`}
      />
    );
  return (
    <EmptyState
      doodle="pencil"
      title={t`No students yet`}
      text={t`They appear as teachers add them, or when the district imports its roster.`}
    >
      {imports && <Button label={t`Import a roster`} href="/import" />}
    </EmptyState>
  );
}

export function StudentsScreen() {
  const { t } = useLingui();
  const { query, search, pager } = useTableSearch();
  const students = useQuery('GET /api/students', { query }, { keepPrevious: true, staleOn: ['imports'] });
  const [open, setOpen] = useState<StudentRecord | 'move'>();
  /** Set while several are being picked. They stay picked through searches and pages. */
  const [picked, setPicked] = useState<StudentRecord[]>();
  const isPicked = ({ id }: StudentRecord) => picked?.some((each) => each.id === id) ?? false;
  const count = picked?.length ?? 0;
  const close = () => setOpen(undefined);

  function tap(student: StudentRecord) {
    if (picked) setPicked(isPicked(student) ? picked.filter(({ id }) => id !== student.id) : [...picked, student]);
    else setOpen(student);
  }

  function done() {
    close();
    setPicked(undefined);
    inBackground(students.refresh());
  }

  const markOf = (student: StudentRecord, size: number) =>
    picked ? (
      <Icon name={isPicked(student) ? 'checkbox-marked' : 'checkbox-blank-outline'} color="primary" />
    ) : (
      <ChildAvatar id={student.id} size={size} />
    );

  return (
    <Screen
      title={t`Students`}
      wide
      toolbar={<SearchBar label={t`Search students`} autoFocus={hasMouse()} {...search} />}
      actions={
        <Button
          label={picked ? t`Cancel` : t`Select several`}
          variant="text"
          compact
          onPress={() => setPicked(picked ? undefined : [])}
        />
      }
      mainAction={
        count > 0
          ? {
              label: plural(count, { one: 'Move # student', other: 'Move # students' }),
              icon: 'account-switch-outline',
              onPress: () => setOpen('move'),
            }
          : undefined
      }
    >
      <Loaded query={students}>
        {({ items, total }) => (
          <>
            {items.length === 0 && <NoStudents searched={query.search !== ''} />}
            {items.length > 0 && (
              <RecordList
                label={t`Students`}
                rows={items}
                nameTitle={t`Student`}
                nameOf={displayName}
                startOf={markOf}
                detailOf={factsOf}
                checked={picked && isPicked}
                columns={[
                  { title: t`Student id`, flex: 2, cell: ({ sisId }) => sisId ?? '' },
                  { title: t`Grade`, cell: ({ grade }) => grade ?? '' },
                  { title: t`Classes`, flex: 3, cell: classesOf },
                  {
                    title: t`Guardians`,
                    flex: 3,
                    cell: ({ guardians }) => guardians.map(({ name }) => name).join(', '),
                  },
                ]}
                onOpen={tap}
              />
            )}
            <Pager {...pager} total={total} />
          </>
        )}
      </Loaded>
      {open === 'move' && picked && <MoveDialog students={picked} onDone={done} onClose={close} />}
      {open && open !== 'move' && (
        <RecordDialog
          student={students.data?.items.find(({ id }) => id === open.id) ?? open}
          onDone={done}
          onClose={close}
        />
      )}
    </Screen>
  );
}
