import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { note } from '../../testing/announcements';
import { aClass, aPerson, join, noticesOf } from '../../testing/people';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';

const server = useServer();
// Still the 1st in the school's New York.
beforeEach(() => server.clock.set('2028-05-02T02:00:00Z'));

const notesOf = async ({ api }, query = {}) => (await api('GET /api/attendance-notes', { query })).items;
const kindsOf = async (person) => (await noticesOf(server, person)).filter((kind) => kind.startsWith('attendance'));

test("a note lands in the office's list for the school's day, the child's teacher sees it, and the parent hears back", async () => {
  const room = await aClass(server);
  const { parent, teacher, schoolId } = room;
  const [office, otherRoom] = [
    await aPerson(server, { role: 'office', schoolId }),
    await aClass(server, { school: room }),
  ];
  const otherGuardian = await join(await aPerson(server), room, { studentId: parent.studentId });
  const id = randomUUID();
  for (const _retry of [1, 2])
    await note(parent, '2028-05-01', { id, kind: 'pickup', time: '13:30', pickupBy: 'Aunt Eva' });
  await note(parent, '2028-05-02', { reason: 'sick' });

  const pickup = {
    id,
    kind: 'pickup',
    time: '13:30',
    pickupBy: 'Aunt Eva',
    authorName: parent.name,
    confirmedBy: null,
  };
  expect(await notesOf(office)).toMatchObject([{ ...pickup, can: { confirm: true } }]);
  expect(await notesOf(teacher)).toMatchObject([{ ...pickup, can: { confirm: false } }]);
  expect(await notesOf(office, { day: '2028-05-02' })).toMatchObject([{ kind: 'absent', reason: 'sick' }]);
  expect(await notesOf(parent)).toHaveLength(2);
  for (const other of [otherRoom.teacher, otherGuardian])
    expect([await notesOf(other), await kindsOf(other)]).toEqual([[], []]);
  expect(await kindsOf(teacher)).toHaveLength(2);

  for (const _twice of [1, 2])
    await office.api('PUT /api/attendance-notes/:noteId/confirmation', { params: { noteId: id } });
  expect(await kindsOf(parent)).toEqual(['attendance_note_confirmed']);
  await parent.api('DELETE /api/attendance-notes/:noteId', { params: { noteId: id } });
  expect(await notesOf(office)).toMatchObject([{ id, withdrawn: true, confirmedBy: office.name }]);
  expect(await notesOf(parent)).toHaveLength(1);
});

test('a second note of the same kind replaces the first, and a day out of range is refused', async () => {
  const { parent, teacher } = await aClass(server);
  for (const time of ['09:00', '10:30']) await note(parent, '2028-05-01', { kind: 'late', time });
  expect(await notesOf(teacher)).toMatchObject([{ time: '10:30' }]);
  expect((await refusalOf(note(parent, '2028-04-30', { kind: 'pickup' }))).error).toBe('time_passed');
  expect((await refusalOf(note(parent, '2029-05-01'))).fields.day.problem).toBe('too_far_ahead');
});
