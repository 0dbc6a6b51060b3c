import type { Thread } from '@classroom/contract/messages';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Chip } from '@/ui/Chip';
import { Inline } from '@/ui/layout';
import { Picker } from '@/ui/Select';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';

type Props = { thread: Thread; desk: NonNullable<Thread['desk']>; onChange: (thread: Thread) => void };

/** Who in the office has a thread, and whether it is done. */
export function DeskBar({ thread, desk: { assignee, done }, onChange }: Props) {
  const { t } = useLingui();
  const me = useMe();
  const params = { threadId: thread.id };
  const [choosing, setChoosing] = useState(false);
  const staff = useQuery('GET /api/threads/:threadId/assignees', { params }).data?.items ?? [];

  const assign = (id: string) =>
    api('PUT /api/threads/:threadId/assignee', {
      params,
      body: { assigneeId: id || null, replacing: assignee?.id ?? null },
    }).then(onChange, toastError);
  const finish = () =>
    api('PUT /api/threads/:threadId/done', { params, body: { done: !done, seq: thread.lastSeq } }).then(
      onChange,
      toastError,
    );

  const name = assignee?.name;
  return (
    <Inline wrap style={{ paddingHorizontal: space.l, paddingBottom: space.m }}>
      {!assignee && <Chip label={t`Take it`} icon="account-check-outline" onPress={() => assign(me.id)} />}
      <Chip label={name ? t`Assigned to ${name}` : t`Assign`} icon="chevron-down" onPress={() => setChoosing(true)} />
      <Chip
        label={t({ message: 'Done', context: 'a conversation' })}
        icon={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
        selected={done}
        onPress={finish}
      />
      <Picker
        title={t`Assign to`}
        open={choosing}
        onClose={() => setChoosing(false)}
        options={[
          ...staff.map((person) => ({ value: person.id, label: person.name })),
          { value: '', label: t`Nobody` },
        ]}
        value={assignee?.id ?? ''}
        onChange={assign}
      />
    </Inline>
  );
}
