import type { AttendanceNote } from '@classroom/contract/attendance';
import { api } from '@/sync/api';
import { optimistic } from '@/sync/useQuery';
import { toastError } from '@/ui/toast';

export async function confirmNotes(notes: AttendanceNote[], by: string): Promise<void> {
  const confirmed = (note: AttendanceNote): AttendanceNote =>
    notes.some(({ id }) => id === note.id) ? { ...note, confirmedBy: by, can: { ...note.can, confirm: false } } : note;
  await optimistic(
    { 'GET /api/attendance-notes': (list) => ({ ...list, items: list.items.map(confirmed) }) },
    async () => {
      for (const { id: noteId } of notes)
        await api('PUT /api/attendance-notes/:noteId/confirmation', { params: { noteId } });
    },
  ).catch(toastError);
}
