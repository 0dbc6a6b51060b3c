import type { ClassSummary } from '@classroom/contract/joining';
import type { StudentRecord } from '@classroom/contract/students';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useQuery } from '@/sync/useQuery';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { CheckboxRow } from '@/ui/toggles';
import { useTableSearch } from '@/ui/useTableSearch';
import { SearchDialog } from './SearchDialog';

type Props = { students: StudentRecord[]; onDone: () => void; onClose: () => void };

function Confirmation({
  students,
  to: { id: classId, name: className },
  onDone,
  onClose,
}: Props & { to: ClassSummary }) {
  const { t } = useLingui();
  const others = [
    ...new Map(students.flatMap(({ classes }) => classes.map(({ id, name }) => [id, name] as const))),
  ].filter(([id]) => id !== classId);
  // With one class each, a move plainly means leaving it. With several, the clerk says which.
  const leaving = students.every(({ classes }) => classes.length <= 1) ? others.map(([id]) => id) : [];
  const form = useForm('POST /api/students/move', {
    initial: { studentIds: students.map(({ id }) => id), classId, leaveClassIds: leaving },
    onDone() {
      toast(t`Moved to ${className}`);
      onDone();
    },
  });
  const { value, onChange } = form.field('leaveClassIds');
  return (
    <FormDialog title={t`Move to ${className}`} action={t`Move`} form={form} onClose={onClose}>
      <Text>{t`Their guardians see the new class once its teacher approves them.`}</Text>
      {others.map(([id, name]) => (
        <CheckboxRow
          key={id}
          title={t`Leave ${name}`}
          value={value.includes(id)}
          onChange={(on) => onChange(on ? [...value, id] : value.filter((other) => other !== id))}
        />
      ))}
    </FormDialog>
  );
}

export function MoveDialog(props: Props) {
  const { t } = useLingui();
  const { query, search } = useTableSearch();
  const classes = useQuery('GET /api/classes', { query }, { keepPrevious: true });
  const [to, setTo] = useState<ClassSummary>();
  if (to) return <Confirmation {...props} to={to} />;
  const isAMove = ({ id }: ClassSummary) =>
    props.students.some(({ classes: own }) => own.length > 1 || own[0]?.id !== id);
  return (
    <SearchDialog title={t`Move to a class`} search={search} onClose={props.onClose}>
      {classes.data?.items.filter(isAMove).map((each) => (
        <Row
          key={each.id}
          title={each.name}
          detail={[each.schoolName, ...each.teacherNames].join(' · ')}
          onPress={() => setTo(each)}
        />
      ))}
    </SearchDialog>
  );
}
