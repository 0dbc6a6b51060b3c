import { displayName } from '@classroom/contract/studentNames';
import type { StudentRecord } from '@classroom/contract/students';
import { useLingui } from '@lingui/react/macro';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/Row';
import { toast, toastError } from '@/ui/toast';
import { useTableSearch } from '@/ui/useTableSearch';
import { SearchDialog } from './SearchDialog';
import { factsOf } from './words';

const describe = (student: StudentRecord): string =>
  [...factsOf(student), ...student.guardians.map(({ name }) => name)].join(' · ');

export function MergeDialog({
  student,
  onDone,
  onClose,
}: {
  student: StudentRecord;
  onDone: () => void;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { query, search } = useTableSearch();
  const found = useQuery(
    'GET /api/students',
    { query: { search: query.search || student.firstName } },
    { keepPrevious: true },
  );
  const name = displayName(student);

  async function merge(duplicate: StudentRecord) {
    const both = [student, duplicate].map((each) => `${displayName(each)} · ${describe(each)}`);
    const warning = t`The guardians of both will see the one record, with all its points. This cannot be undone.`;
    if (
      !(await confirm({
        title: t`Are these the same child?`,
        message: [...both, warning].join('\n\n'),
        action: t`Merge`,
        danger: true,
      }))
    )
      return;
    await api('POST /api/students/:studentId/merge', {
      params: { studentId: student.id },
      body: { duplicateId: duplicate.id },
    });
    toast(t`The records are merged`);
    onDone();
  }

  return (
    <SearchDialog title={t`Which record repeats ${name}?`} search={search} onClose={onClose}>
      {found.data?.items
        .filter(({ id }) => id !== student.id)
        .map((each) => (
          <Row
            key={each.id}
            start={<ChildAvatar id={each.id} />}
            title={displayName(each)}
            detail={describe(each)}
            onPress={() => merge(each).catch(toastError)}
          />
        ))}
    </SearchDialog>
  );
}
