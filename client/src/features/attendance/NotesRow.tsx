import type { AttendanceNote } from '@classroom/contract/attendance';
import { useLingui } from '@lingui/react/macro';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';

/** Today's notes, for staff. */
export function useNotes(): AttendanceNote[] {
  const input = useMe().role === 'parent' ? null : { query: {} };
  return (
    useQuery('GET /api/attendance-notes', input, { staleOn: ['attendance'] }).data?.items.filter(
      (note) => !note.withdrawn,
    ) ?? []
  );
}

export function NotesRow() {
  const { t } = useLingui();
  const notes = useNotes();
  const waiting = notes.filter(({ can }) => can.confirm).length;
  return (
    <Row
      icon="account-clock-outline"
      title={t`Today's absence notes`}
      detail={[...new Set(notes.map(({ child }) => child.firstName))].join(', ') || t`None so far`}
      detailLines={1}
      bold={waiting > 0}
      end={waiting > 0 ? <Badge count={waiting} /> : undefined}
      href="/attendance"
    />
  );
}
