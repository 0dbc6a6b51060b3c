import { useLingui } from '@lingui/react/macro';
import { api } from '@/sync/api';
import { refreshMe, useMe } from '@/sync/session';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { useIsFlush } from '@/ui/Sheet';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';

/** For the top of Home: a parent's own requests. */
export function JoinStatus() {
  const { t } = useLingui();
  const { requests } = useMe();
  const flush = useIsFlush();
  if (requests.length === 0) return null;

  async function dismiss(linkId: string, isPending: boolean) {
    const question = {
      title: t`Withdraw your request?`,
      message: t`To ask again, you need the class code.`,
      action: t`Withdraw`,
      danger: true,
    };
    if (isPending && !(await confirm(question))) return;
    await api('DELETE /api/links/:linkId', { params: { linkId } });
    await refreshMe();
  }

  return (
    <Column gap="s" style={flush ? { padding: space.m } : { paddingBottom: space.m }}>
      {requests.map(({ id, className, childName, status }) => (
        <Note
          key={id}
          icon={status === 'pending' ? 'clock-outline' : 'information-outline'}
          tone={status === 'pending' ? 'waiting' : 'neutral'}
          title={className}
          text={
            status === 'pending'
              ? t`Waiting for the teacher to approve you as the parent of ${childName}`
              : t`The teacher didn't approve this request. If that is a mistake, ask at school.`
          }
        >
          <Button
            label={status === 'pending' ? t`Withdraw request` : t`Dismiss`}
            variant="outlined"
            compact
            onPress={() => dismiss(id, status === 'pending').catch(toastError)}
          />
        </Note>
      ))}
    </Column>
  );
}

/** Home for someone who is in no class yet. */
export function FirstStep() {
  const { t } = useLingui();
  const { can, requests } = useMe();
  if (requests.some(({ status }) => status === 'pending')) {
    return (
      <EmptyState
        doodle="plane"
        title={t`Your request is on its way`}
        text={t`Class stories appear here as soon as the teacher approves it.`}
      />
    );
  }
  return can.createClass ? (
    <EmptyState
      doodle="school"
      title={t`Start with your class`}
      text={t`Create it, and you get a code to give to families.`}
    >
      <Button label={t`Create a class`} icon="plus" href="/classes?new=1" />
    </EmptyState>
  ) : (
    <EmptyState doodle="kite" title={t`Join your child's class`} text={t`You need the code that the teacher gave you.`}>
      {can.joinClass && <Button label={t`I have a code`} icon="qrcode" href="/join" />}
    </EmptyState>
  );
}
