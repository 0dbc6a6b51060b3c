import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { errorMessage } from '@/ui/errorMessage';
import { Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { UserText } from '@/ui/Text';
import { nextMorning, SendTimeFields } from './SendLater';
import { schedule } from './schedule';

type Props = { threadId: string; body: string; onScheduled: () => void };

function LaterDialog({ threadId, body, onScheduled, onClose }: Props & { onClose: () => void }) {
  const { t } = useLingui();
  const [sendId] = useState(newId);
  const [sendAt, setSendAt] = useState(nextMorning);
  const [failure, setFailure] = useState<unknown>();

  async function submit() {
    await schedule(sendId, sendAt, { message: { threadId, body } });
    onScheduled();
    onClose();
  }

  return (
    <Dialog
      title={t`Send later`}
      onClose={onClose}
      actions={<Button label={t`Schedule`} onPress={() => submit().catch(setFailure)} />}
    >
      <UserText numberOfLines={4}>{body}</UserText>
      <SendTimeFields value={sendAt} onChange={setSendAt} />
      {failure ? <Note tone="error" text={errorMessage(failure)} /> : null}
    </Dialog>
  );
}

/** Above a member of staff's message box: what waits for this conversation, and the way to add to it. */
export function MessageLater(props: Props) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const scheduled = useQuery('GET /api/scheduled', {}, { staleOn: ['scheduled'] }).data?.items ?? [];
  const waiting = scheduled.filter(({ threadId }) => threadId === props.threadId).length;
  if (waiting === 0 && props.body === '') return null;
  return (
    <Inline wrap style={{ justifyContent: 'flex-end' }}>
      {waiting > 0 && (
        <Button
          label={plural(waiting, { one: '# scheduled', other: '# scheduled' })}
          variant="text"
          compact
          href="/scheduled"
        />
      )}
      {props.body !== '' && (
        <Button label={t`Schedule`} icon="send-clock-outline" variant="text" compact onPress={() => setOpen(true)} />
      )}
      {open && <LaterDialog {...props} onClose={() => setOpen(false)} />}
    </Inline>
  );
}
