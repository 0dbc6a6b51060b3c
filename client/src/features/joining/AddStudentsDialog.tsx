import type { Roster } from '@classroom/contract/joining';
import { limits } from '@classroom/contract/limits';
import { pairsLookLikeTwo, parseStudentList } from '@classroom/contract/studentList';
import { displayName } from '@classroom/contract/studentNames';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { newId } from '@/device/ids';
import { Tag } from '@/ui/Badge';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme/metrics';
import { CheckboxRow } from '@/ui/toggles';

type Props = { roster: Roster; onChange: (roster: Roster) => void; onClose: () => void };

export function AddStudentsDialog({ roster, onChange, onClose }: Props) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [swapped, setSwapped] = useState(false);
  const [pairsChoice, setPairsChoice] = useState<boolean>();
  const pairsAreTwo = pairsChoice ?? pairsLookLikeTwo(text);
  // The ids last as long as the text, so that trying again after a lost reply adds nobody twice.
  const students = useMemo(
    () => parseStudentList(text, { swapped, pairsAreTwo }).map((name) => ({ ...name, id: newId() })),
    [text, swapped, pairsAreTwo],
  );
  const hasPairs = parseStudentList(text, { pairsAreTwo: !pairsAreTwo }).length !== students.length;
  const present = new Set(roster.students.map(displayName));
  const repeats = students
    .map(displayName)
    .filter((name) => present.has(name))
    .join(', ');
  const form = useForm('POST /api/classes/:classId/students', {
    params: { classId: roster.id },
    initial: { students: [] },
    prepare: () => ({ students }),
    onDone(changed) {
      onClose();
      onChange(changed);
    },
  });
  const field = form.field('students');

  function type(typed: string) {
    setText(typed);
    field.onChange([]);
  }

  const action =
    students.length === 0
      ? t`Add students`
      : plural(students.length, { one: 'Add # student', other: 'Add # students' });
  return (
    <FormDialog title={t`Add students`} action={action} form={form} onClose={onClose}>
      <TextField
        label={t`Names, one on each line`}
        hint={t`Type them, or paste from a document or a spreadsheet. Only first names and last initials are kept.`}
        kind="name"
        multiline
        autoFocus
        value={text}
        onChange={type}
        error={field.error}
      />
      {students.length > 0 && (
        <>
          <Inline wrap role="group" aria-label={t`Preview`}>
            {students.slice(0, limits.studentsPerPaste).map((student) => (
              <Tag key={student.id} tone="good" label={displayName(student)} />
            ))}
          </Inline>
          <View style={{ marginHorizontal: -space.l }}>
            {hasPairs && (
              <CheckboxRow
                title={t`A comma separates two children`}
                detail={t`Turn this off for names written as "Last, First".`}
                value={pairsAreTwo}
                onChange={setPairsChoice}
              />
            )}
            <CheckboxRow title={t`Swap first and last names`} value={swapped} onChange={setSwapped} />
          </View>
        </>
      )}
      {repeats !== '' && (
        <Note
          icon="information-outline"
          title={t`Already in this class: ${repeats}`}
          text={t`Take them off the list, unless they are other children with the same name.`}
        />
      )}
    </FormDialog>
  );
}
