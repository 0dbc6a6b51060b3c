import type { PendingLink, Roster, RosterStudent } from '@classroom/contract/joining';
import { displayName } from '@classroom/contract/studentNames';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { formatAgo } from '@/i18n/format';
import { api } from '@/sync/api';
import { AdultAvatar, ChildAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Column, Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Ruled, Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { toast, toastError } from '@/ui/toast';
import { RadioRow } from '@/ui/toggles';
import { likelyMatches, nameInClass } from './matching';

type Props = { roster: Roster; onChange: (roster: Roster) => void };

const NEW_STUDENT = 'new';

/** Likely matches come first, but the teacher always chooses: nothing merges by name alone. */
function ApproveDialog({ roster, onChange, link, onClose }: Props & { link: PendingLink; onClose: () => void }) {
  const { knownStudentId, parent } = link;
  const [parentName, childName] = [parent.name, displayName(link)];
  const likely = likelyMatches(link, roster.students);
  const comesFromElsewhere = knownStudentId && !roster.students.some(({ id }) => id === knownStudentId);
  const isForOffice = (id: string) =>
    link.leftToOffice !== null &&
    (id === NEW_STUDENT || roster.students.some((each) => each.id === id && each.restricted));
  const suggested = knownStudentId ?? (likely.length === 0 ? NEW_STUDENT : undefined);
  const [choice, setChoice] = useState(suggested && isForOffice(suggested) ? undefined : suggested);

  const form = useForm('POST /api/links/:linkId/approve', {
    params: { linkId: link.linkId },
    initial: {},
    prepare: () => (choice === NEW_STUDENT ? {} : { studentId: choice }),
    onDone(changed) {
      onChange(changed);
      onClose();
      toast(t`${parentName} has joined`);
    },
  });

  const option = (id: string, title: string, detail: string) => (
    <RadioRow
      key={id}
      title={title}
      detail={isForOffice(id) ? t`Only the office can approve this.` : detail}
      disabled={isForOffice(id)}
      {...(id === NEW_STUDENT ? { icon: 'plus' } : { start: <ChildAvatar id={id} /> })}
      value={choice === id}
      onChange={() => setChoice(id)}
    />
  );
  const onRoster = (student: RosterStudent) =>
    option(
      student.id,
      nameInClass(student, roster.students),
      student.guardians.map((guardian) => guardian.parent.name).join(', ') || t`No parent has joined`,
    );

  return (
    <Dialog
      title={t`Whose parent is ${parentName}?`}
      flush
      onClose={onClose}
      actions={
        <>
          <FormError form={form} />
          <Button label={t`Approve`} disabled={!choice} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Text variant="detail" style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
        {t`The request is for ${childName}`}
      </Text>
      {link.leftToOffice === null && roster.students.some(({ restricted }) => restricted) && (
        <Note
          icon="shield-account-outline"
          text={t`A child in this class has a custody restriction. Make sure who is asking.`}
          style={{ marginHorizontal: space.l, marginBottom: space.s }}
        />
      )}
      <View role="radiogroup" aria-label={t`Student`}>
        <Ruled>
          {likely.map(onRoster)}
          {comesFromElsewhere && option(knownStudentId, childName, t`Already in another class. Adds them to this one.`)}
          {option(NEW_STUDENT, childName, t`Add as a new student`)}
          {roster.students.filter((student) => !likely.includes(student)).map(onRoster)}
        </Ruled>
      </View>
    </Dialog>
  );
}

export async function rejectLink(
  { linkId, parent: { name } }: PendingLink,
  onChange: Props['onChange'],
): Promise<void> {
  if (!(await confirm({ title: t`Reject the request from ${name}?`, action: t`Reject`, danger: true }))) return;
  onChange(await api('POST /api/links/:linkId/reject', { params: { linkId } }));
}

function whoDecides({ can }: Roster, { leftToOffice }: PendingLink): string {
  if (leftToOffice === 'all') return t`Only the office can approve this.`;
  return can.manage
    ? t`Another teacher or the principal has to approve your own request.`
    : t`The teacher or the principal decides.`;
}

export function Requests({ roster, onChange }: Props) {
  const [approving, setApproving] = useState<PendingLink>();

  const links = roster.pending.filter(({ fromRecords, canDecide }) => !(fromRecords && canDecide));

  if (links.length === 0) return null;
  return (
    <>
      <Section
        title={t`Waiting to join`}
        hint={t`Approve only people whom you know to be the child's parent or guardian.`}
      >
        {links.map((link) => {
          const [name, child] = [link.parent.name, displayName(link)];
          return (
            <View key={link.linkId}>
              <Row
                bold
                start={<AdultAvatar name={name} />}
                title={name}
                detail={`${t`Parent of ${child}`}\n${link.identifier || t`Not joined yet`} · ${formatAgo(link.requestedAt)}`}
              />
              <Column style={{ paddingStart: 68, paddingEnd: space.l, paddingBottom: space.m }}>
                {link.canDecide ? (
                  <Inline wrap>
                    <Button
                      label={t`Approve`}
                      aria-label={t`Approve ${name}`}
                      icon="check"
                      compact
                      onPress={() => setApproving(link)}
                    />
                    <Button
                      label={t`Reject`}
                      aria-label={t`Reject ${name}`}
                      variant="outlined"
                      compact
                      onPress={() => rejectLink(link, onChange).catch(toastError)}
                    />
                  </Inline>
                ) : (
                  <Text variant="detail">{whoDecides(roster, link)}</Text>
                )}
              </Column>
            </View>
          );
        })}
      </Section>
      {approving && (
        <ApproveDialog {...{ roster, onChange }} link={approving} onClose={() => setApproving(undefined)} />
      )}
    </>
  );
}
