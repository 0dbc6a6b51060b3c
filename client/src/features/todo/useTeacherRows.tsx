import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { personName } from '@/i18n/personName';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Row, RowButton } from '@/ui/Row';
import { NotesRow, useNotes } from '../attendance/NotesRow';
import { useWaitingClasses, useWaitingFamilies } from '../joining/useWaitingFamilies';
import { useUnreadMessages } from '../messages/useUnreadMessages';

function WaitingRow({ count, room }: { count: number; room?: { id: string; name: string } }) {
  const { classes } = useMe();
  return (
    <Row
      icon="account-plus-outline"
      title={plural(count, { one: '# family is waiting to join', other: '# families are waiting to join' })}
      detail={classes.length > 1 ? room?.name : undefined}
      actions={<RowButton label={t`Review`} href={room ? `/classes/${room.id}` : '/classes'} />}
    />
  );
}

/** Leads straight to the conversation, where one holds all that is unread. */
function UnreadRow({ count }: { count: number }) {
  const threads = useQuery('GET /api/threads', { query: {} }, { staleOn: ['messages', 'threads'] });
  const only = threads.data?.items.find(({ unread }) => unread === count);
  return (
    <Row
      icon="message-outline"
      title={plural(count, { one: '# message to read', other: '# messages to read' })}
      detail={only && personName(only.other.name)}
      href={only ? `/messages/${only.id}` : '/messages'}
    />
  );
}

export function useTeacherRows(): ReactNode[] {
  const { role } = useMe();
  const [waiting, rooms, unread, notes] = [useWaitingFamilies(), useWaitingClasses(), useUnreadMessages(), useNotes()];
  if (role !== 'teacher') return [];
  const elsewhere = waiting - rooms.reduce((sum, { pendingCount }) => sum + pendingCount, 0);
  return [
    notes.length > 0 && <NotesRow key="notes" />,
    unread > 0 && <UnreadRow key="unread" count={unread} />,
    ...rooms.map((room) => <WaitingRow key={room.id} count={room.pendingCount} room={room} />),
    elsewhere > 0 && <WaitingRow key="elsewhere" count={elsewhere} />,
  ].filter(Boolean);
}
