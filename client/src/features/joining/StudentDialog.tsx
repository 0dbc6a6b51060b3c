import type { Roster, RosterStudent } from '@classroom/contract/joining';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { api } from '@/sync/api';
import { useLanguageName } from '@/sync/language';
import { AdultAvatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { toastError } from '@/ui/toast';
import { printInvitations } from '../rosterInvitations/printing';
import { nameInClass } from './matching';

type Props = { roster: Roster; student: RosterStudent; onChange: (roster: Roster) => void; onClose: () => void };

function RenameDialog({ roster, student: { id, firstName, lastInitial }, onChange, onClose }: Props) {
  const { t } = useLingui();
  const form = useForm('PATCH /api/classes/:classId/students/:studentId', {
    params: { classId: roster.id, studentId: id },
    initial: { firstName, lastInitial },
    onDone(changed) {
      onChange(changed);
      onClose();
    },
  });
  return (
    <FormDialog title={t`Correct the name`} action={t`Save`} form={form} onClose={onClose}>
      <TextField label={t`First name`} kind="name" autoFocus {...form.text('firstName')} />
      <TextField label={t`Last initial`} kind="name" {...form.text('lastInitial')} />
    </FormDialog>
  );
}

export function StudentDialog(props: Props) {
  const languageName = useLanguageName();
  const { roster, student, onChange, onClose } = props;
  const { t } = useLingui();
  const [renaming, setRenaming] = useState(false);
  const child = nameInClass(student, roster.students);
  const { can } = roster;
  if (renaming) return <RenameDialog {...props} onClose={() => setRenaming(false)} />;

  async function message(userId: string) {
    const { id } = await api('POST /api/threads', { body: { userId } });
    onClose();
    router.push(`/messages/${id}`);
  }

  async function revoke(linkId: string, name: string) {
    const question = {
      title: t`End access for ${name}?`,
      message: t`They stop seeing this class through ${child} at once.`,
      action: t`End access`,
      danger: true,
    };
    if (await confirm(question)) onChange(await api('POST /api/links/:linkId/revoke', { params: { linkId } }));
  }

  async function remove() {
    const question = {
      title: t`Remove ${child} from the class?`,
      message: t`Their parents lose access to it too.`,
      action: t`Remove`,
      danger: true,
    };
    if (await confirm(question))
      onChange(
        await api('DELETE /api/classes/:classId/students/:studentId', {
          params: { classId: roster.id, studentId: student.id },
        }),
      );
  }

  return (
    <Dialog title={child} flush onClose={onClose}>
      <Ruled>
        {student.restricted && (
          <Row
            icon="shield-account-outline"
            danger
            title={t`Custody restrictions`}
            detail={t`Ask the office before you share anything about this child.`}
          />
        )}
        {student.guardians.length === 0 && <Row icon="information-outline" title={t`No parent has joined`} />}
        {student.guardians.map(({ linkId, parent: { id, name }, identifier, language, joined }) => (
          <Row
            key={linkId}
            start={<AdultAvatar name={name} />}
            title={name}
            detail={`${joined ? identifier : t`Not joined yet`} · ${languageName(language)}`}
            actions={
              <>
                {!joined && can.manage && (
                  <IconButton
                    icon="printer-outline"
                    color="primary"
                    label={t`Print an invitation for ${name}`}
                    onPress={() => printInvitations(roster.id, roster.name, [id]).catch(toastError)}
                  />
                )}
                {can.message && joined && (
                  <IconButton
                    icon="message-outline"
                    color="primary"
                    label={t`Message ${name}`}
                    onPress={() => message(id).catch(toastError)}
                  />
                )}
                {can.endAccess && (
                  <IconButton
                    icon="link-variant-off"
                    color="error"
                    label={t`End access for ${name}`}
                    onPress={() => revoke(linkId, name).catch(toastError)}
                  />
                )}
              </>
            }
          />
        ))}
        {can.manage && <Row icon="pencil-outline" title={t`Correct the name`} onPress={() => setRenaming(true)} />}
        {can.manage && (
          <Row icon="delete-outline" danger title={t`Remove from class`} onPress={() => remove().catch(toastError)} />
        )}
      </Ruled>
    </Dialog>
  );
}
