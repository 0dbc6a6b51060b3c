import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { after, MINUTE } from '../../platform/clock';
import { aSkill, award } from '../../testing/classroom';
import { aClass, aPerson, askToJoin, join } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();
const pointsFor = (by, studentId = by.studentId) =>
  by.api('GET /api/students/:studentId/points', { params: { studentId } });
const undo = (by, awardId) => by.api('DELETE /api/awards/:awardId', { params: { awardId } });

test('a class starts with mostly positive skills, and takes none past 5', async () => {
  const room = await aClass(server);
  const { skills } = await room.teacher.api('GET /api/classes/:classId/points', { params: { classId: room.classId } });
  expect(skills.filter(({ value }) => value > 0).length).toBeGreaterThan(skills.length * 0.75);
  expect((await refusalOf(aSkill(room, 9))).fields).toEqual({ value: { problem: 'too_big', limit: 5 } });
  expect(await refusalOf(aSkill(await aClass(server), 1, skills[0].id))).toEqual(NOT_FOUND);
});

test('a starter skill keeps its key through a new value, and loses it with a new name, though not in past awards', async () => {
  const room = await aClass(server);
  const { teacher, parent, classId } = room;
  const [{ id: skillId, name }] = (await teacher.api('GET /api/classes/:classId/points', { params: { classId } }))
    .skills;
  for (const body of [
    { name, value: 3 },
    { name: 'Lending a hand', value: 3 },
  ]) {
    await teacher.api('PUT /api/classes/:classId/skills/:skillId', { params: { classId, skillId }, body });
    await award(room, skillId, [parent.studentId]);
    server.clock.advance(1_000);
  }
  expect((await pointsFor(parent)).items).toMatchObject([
    { skillName: 'Lending a hand', skillKey: null },
    { skillName: 'Helping others', skillKey: 'helping' },
  ]);
});

test('a deleted skill cannot be awarded, and comes back in its place with its key', async () => {
  const room = await aClass(server);
  const { teacher, parent, classId } = room;
  const { skills } = await teacher.api('GET /api/classes/:classId/points', { params: { classId } });
  const [{ id: skillId, name, value }, ...others] = skills;
  const params = { classId, skillId };
  expect((await teacher.api('DELETE /api/classes/:classId/skills/:skillId', { params })).skills).toEqual(others);
  expect(await refusalOf(award(room, skillId, [parent.studentId]))).toEqual(NOT_FOUND);
  const undone = await teacher.api('PUT /api/classes/:classId/skills/:skillId', { params, body: { name, value } });
  expect(undone.skills).toEqual(skills);
});

test('award +2, change the skill to +5, undo twice at 9:59: the total falls by 2. At 10:01, or by a co-teacher, it is refused', async () => {
  const room = await aClass(server);
  const { teacher, parent, classId } = room;
  const colleague = await aPerson(server, { role: 'teacher', schoolId: room.schoolId });
  await teacher.api('PUT /api/classes/:classId/teachers/:userId', { params: { classId, userId: colleague.id } });
  const skillId = await aSkill(room, 2);
  const [kept, undone] = [
    await award(room, skillId, [parent.studentId]),
    await award(room, skillId, [parent.studentId]),
  ];
  await aSkill(room, 5, skillId);
  const { items, total } = await pointsFor(parent);
  expect(total).toBe(4);
  expect(await refusalOf(undo(colleague, undone))).toEqual(NOT_FOUND);

  // Stopped, since a slow machine would use up the last second.
  const now = vi.spyOn(server.clock, 'now').mockReturnValue(after(items[0].createdAt, 10 * MINUTE - 1_000));
  onTestFinished(() => now.mockRestore());
  await Promise.all([undo(teacher, undone), undo(teacher, undone)]);
  await award(room, skillId, [parent.studentId], { id: undone });
  now.mockReturnValue(after(items[1].createdAt, 10 * MINUTE + 1_000));
  expect(await refusalOf(undo(teacher, kept))).toEqual({ error: 'undo_too_late' });
  expect(await pointsFor(parent)).toMatchObject({ total: 2, items: [{ id: kept, value: 2 }] });
});

test("a family hears only of its own child, and sees the total where a teacher sees her class's part", async () => {
  const homeroom = await aClass(server, { parents: 2 });
  const music = await aClass(server, { school: homeroom, parents: 0 });
  const { parent, parents } = homeroom;
  const linkId = await askToJoin(parent, music, 'Any', parent.studentId);
  await music.teacher.api('POST /api/links/:linkId/approve', {
    params: { linkId },
    body: { studentId: parent.studentId },
  });
  const [own, other] = [await listen(server, parent), await listen(server, parents[1])];
  await award(homeroom, await aSkill(homeroom, 3), [parent.studentId]);
  await award(music, await aSkill(music, -1), [parent.studentId]);

  expect([(await own.heard('points')).length, (await other.heard('points')).length]).toEqual([2, 0]);
  const seen = await pointsFor(parent);
  expect([seen.total, seen.weeks.length, seen.weeks.at(-1).points]).toEqual([2, 8, 2]);
  expect(await pointsFor(music.teacher, parent.studentId)).toMatchObject({ total: -1, items: [{ value: -1 }] });
});

test("the other Ana R.'s points are out of reach, and a teacher awards nothing in a colleague's class", async () => {
  const room = await aClass(server, { parents: 0 });
  const own = await aClass(server, { school: room });
  const [first, second] = [await join(await aPerson(server), room), await join(own.teacher, room)];
  expect(await refusalOf(pointsFor(first, second.studentId))).toEqual(NOT_FOUND);
  expect(await refusalOf(award({ ...room, teacher: own.teacher }, await aSkill(room, 1), [second.studentId]))).toEqual(
    NOT_FOUND,
  );
  expect(await refusalOf(award(own, await aSkill(own, 1), [own.parent.studentId, second.studentId]))).toEqual(
    NOT_FOUND,
  );
  expect((await pointsFor(own.parent)).total).toBe(0);
});

test('an award from the watch, synced twice at once, counts once and keeps its own time', async () => {
  server.clock.set('2027-01-12T15:00:00Z');
  const room = await aClass(server);
  const [skillId, studentIds] = [await aSkill(room, 2), [room.parent.studentId]];
  const waited = { id: randomUUID(), source: 'watch', secondsAgo: 3 * 3600 };
  await Promise.all([award(room, skillId, studentIds, waited), award(room, skillId, studentIds, waited)]);

  const { total, items } = await pointsFor(room.parent);
  expect(total).toBe(2);
  expect(items).toMatchObject([{ source: 'watch', createdAt: expect.stringMatching(/^2027-01-12T12:00/) }]);
  const tooOld = award(room, skillId, studentIds, { source: 'watch', secondsAgo: 31 * 86_400 });
  expect((await refusalOf(tooOld)).fields).toHaveProperty('secondsAgo');
});

test('achievements count positive points only, and an undo takes them back', async () => {
  const room = await aClass(server);
  const child = [room.parent.studentId];
  const [good, bad] = [await aSkill(room, 5), await aSkill(room, -5)];
  await award(room, bad, child);
  await award(room, good, child);
  const last = await award(room, good, child);
  expect(await pointsFor(room.parent)).toMatchObject({ total: 5, achievements: [1, 10] });
  await undo(room.teacher, last);
  expect((await pointsFor(room.parent)).achievements).toEqual([1]);
});

test('a family gets one summary after school, which waits for the last undo and calls no earlier day today', async () => {
  server.clock.set('2027-02-02T09:00:00-05:00');
  const room = await aClass(server, { parents: 2 });
  const [first, second] = room.parents.map(({ studentId }) => studentId);
  const skillId = await aSkill(room, 2);
  for (const _ of [1, 2]) await award(room, skillId, [first]);
  await undo(room.teacher, await award(room, skillId, [first, second]));
  const summariesAt = async (instant) => {
    server.clock.set(instant);
    await server.settle();
    return Promise.all(
      room.parents.map(async ({ api }) =>
        (await api('GET /api/notifications')).items.filter(({ topic }) => topic === 'points').map(({ title }) => title),
      ),
    );
  };

  expect(await summariesAt('2027-02-02T15:59:00-05:00')).toEqual([[], []]);
  const mistake = await award(room, skillId, [first, second]);
  expect(await summariesAt('2027-02-02T16:08:00-05:00')).toEqual([[], []]);
  await undo(room.teacher, mistake);
  expect(await summariesAt('2027-02-02T16:10:00-05:00')).toEqual([['Child0 earned 4 points today'], []]);
  await award(room, skillId, [second]);
  expect((await summariesAt('2027-02-03T15:59:00-05:00'))[1]).toEqual([]);
  expect((await summariesAt('2027-02-03T16:10:00-05:00'))[1]).toEqual(['Child1 has 2 new points']);
});

test("the report counts the school's own days, and its CSV keeps a name as text and a loss as a number", async () => {
  server.clock.set('2027-03-02T23:30:00-05:00');
  const room = await aClass(server, { parents: 0 });
  const params = { classId: room.classId };
  const student = { id: randomUUID(), firstName: '=1+1,"José"', lastInitial: 'R' };
  await room.teacher.api('POST /api/classes/:classId/students', { params, body: { students: [student] } });
  await award(room, await aSkill(room, -2), [student.id]);
  const csvOf = async (day) =>
    (
      await room.teacher.api('GET /api/classes/:classId/points/report.csv', { params, query: { from: day, to: day } })
    ).text();

  expect(await csvOf('2027-03-02')).toBe(`First name,Last initial,Earned,Lost,Total\r\n"'=1+1,""José""",R,0,2,-2\r\n`);
  expect(await csvOf('2027-03-03')).toContain(',R,0,0,0');
  await room.teacher.api('PATCH /api/me', { body: { language: 'es' } });
  expect(await csvOf('2027-03-03')).toMatch(/^Nombre,Inicial del apellido,Ganados,Perdidos,Total\r\n/);
  const backwards = { params, query: { from: '2027-03-03', to: '2027-03-02' } };
  expect((await refusalOf(room.teacher.api('GET /api/classes/:classId/points/report', backwards))).fields).toEqual({
    to: { problem: 'ends_before_start' },
  });
});
