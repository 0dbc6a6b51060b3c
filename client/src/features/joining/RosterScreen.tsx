import type { Roster, RosterStudent } from '@classroom/contract/joining';
import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { useLanguageName } from '@/sync/language';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Icon } from '@/ui/icons/Icon';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { NoPhotosNote } from '../photoConsent/NoPhotosNote';
import { NotJoined } from '../rosterInvitations/NotJoined';
import { AddStudentsDialog } from './AddStudentsDialog';
import { CodeSlate } from './CodeSlate';
import { FromRecords } from './FromRecords';
import { nameInClass } from './matching';
import { Requests } from './Requests';
import { StudentDialog } from './StudentDialog';
import { Teachers } from './Teachers';

type Props = { roster: Roster; onChange: (roster: Roster) => void };

function RenameClassDialog({ roster, onChange, onClose }: Props & { onClose: () => void }) {
  const form = useForm('PATCH /api/classes/:classId', {
    params: { classId: roster.id },
    initial: { name: roster.name },
    onDone(changed) {
      onChange(changed);
      onClose();
    },
  });
  return (
    <FormDialog title={t`Rename class`} action={t`Save`} form={form} onClose={onClose}>
      <TextField label={t`Class name`} kind="name" autoFocus {...form.text('name')} />
    </FormDialog>
  );
}

function parentsOf({ guardians }: RosterStudent, languageName: (tag: string) => string): string {
  return guardians
    .map(({ parent, language, joined }) => `${parent.name} · ${joined ? languageName(language) : t`Not joined yet`}`)
    .join('\n');
}

const hasJoined = ({ guardians }: RosterStudent): boolean => guardians.some(({ joined }) => joined);

function Students({ roster, onChange }: Props) {
  const languageName = useLanguageName();
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const { students, can } = roster;
  const open = students.find(({ id }) => id === openId);
  const add = can.manage && (
    <Button label={t`Add students`} icon="plus" variant="tonal" compact onPress={() => setAdding(true)} />
  );
  return (
    <>
      {students.length === 0 ? (
        <EmptyState
          doodle="pencil"
          title={t`No students yet`}
          text={t`Paste your class list, or let students appear as you approve their parents.`}
        >
          {add}
        </EmptyState>
      ) : (
        <Section title={plural(students.length, { one: '# student', other: '# students' })} action={add}>
          {students.map((student) => (
            <Row
              key={student.id}
              start={<ChildAvatar id={student.id} />}
              title={nameInClass(student, students)}
              detail={parentsOf(student, languageName) || t`No parent has joined`}
              end={
                <Icon
                  name={hasJoined(student) ? 'check' : 'chevron-right'}
                  color={hasJoined(student) ? 'primary' : undefined}
                />
              }
              onPress={() => setOpenId(student.id)}
            />
          ))}
        </Section>
      )}
      {adding && <AddStudentsDialog {...{ roster, onChange }} onClose={() => setAdding(false)} />}
      {open && <StudentDialog {...{ roster, onChange }} student={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

export function RosterScreen({ classId }: { classId: string }) {
  const query = useQuery('GET /api/classes/:classId', { params: { classId } }, { staleOn: ['roster'] });
  const [renaming, setRenaming] = useState(false);
  const onChange = query.set;
  return (
    <Screen
      title={query.data?.name ?? t`Class`}
      subtitle={query.data?.teachers.map(({ name }) => name).join(', ')}
      back="/classes"
      actions={
        query.data?.can.manage && (
          <IconButton icon="pencil-outline" label={t`Rename class`} onPress={() => setRenaming(true)} />
        )
      }
    >
      <Loaded query={query}>
        {(roster) => (
          <>
            {roster.archived && (
              <Column padded>
                <Note
                  icon="archive-outline"
                  tone="neutral"
                  text={t`This class's year is over, so it can only be read.`}
                />
              </Column>
            )}
            <Requests {...{ roster, onChange }} />
            <FromRecords {...{ roster, onChange }} />
            {!roster.archived && <NotJoined inClass={roster} />}
            {roster.code && (
              <CodeSlate code={roster.code}>
                <Button label={t`Invite families`} icon="qrcode" compact href={`/classes/${classId}/invite`} />
              </CodeSlate>
            )}
            <NoPhotosNote inset classIds={[classId]} />
            <Students {...{ roster, onChange }} />
            {roster.can.manage && roster.students.length > 0 && (
              <Section>
                <Row
                  icon="key-outline"
                  title={t`Student codes`}
                  detail={t`Let students sign in on a classroom device`}
                  href={`/classes/${classId}/student-codes`}
                />
              </Section>
            )}
            {roster.can.import && (
              <Section>
                <Row
                  icon="file-upload-outline"
                  title={t`Import a roster`}
                  detail={t`Students and their guardians, from a spreadsheet`}
                  href={`/import?classId=${classId}`}
                />
              </Section>
            )}
            {roster.can.manage && <Teachers roster={roster} />}
            {renaming && <RenameClassDialog {...{ roster, onChange }} onClose={() => setRenaming(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
