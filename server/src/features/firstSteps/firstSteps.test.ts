import { expect, test } from 'vitest';
import { aStory } from '../../testing/content';
import { aClass, aPerson, aSchool, askToJoin, join, type Person, revoke } from '../../testing/people';
import { useServer } from '../../testing/server';

const server = useServer();

async function doneBy({ api }: Person): Promise<string[] | null> {
  const { steps } = await api('GET /api/first-steps');
  return (
    steps &&
    Object.entries(steps)
      .flatMap(([step, done]) => (done ? [step] : []))
      .sort()
  );
}

test("each step is ticked by the teacher's own class, and the list stays gone once all are", async () => {
  const school = await aSchool(server);
  await aStory(await aClass(server, { school }));
  const teacher = await aPerson(server, { role: 'teacher', schoolId: school.schoolId });
  expect(await doneBy(teacher)).toEqual([]);

  const room = await aClass(server, { school, teacher, parents: 0 });
  expect(await doneBy(teacher)).toEqual(['hasClass']);
  const linkId = await askToJoin(await aPerson(server), room);
  expect(await doneBy(teacher)).toEqual(['hasClass', 'invited']);
  await teacher.api('POST /api/links/:linkId/reject', { params: { linkId } });
  expect(await doneBy(teacher)).toEqual(['hasClass', 'invited']);
  const parent = await join(await aPerson(server), room);
  expect(await doneBy(teacher)).toEqual(['approved', 'hasClass', 'invited']);
  await aStory(room);
  expect(await doneBy(teacher)).toBeNull();

  await revoke(room, parent);
  expect(await doneBy(teacher)).toBeNull();
});

test('hiding the list hides it for that teacher alone', async () => {
  const [one, other] = [await aClass(server, { parents: 0 }), await aClass(server, { parents: 0 })];
  await one.teacher.api('DELETE /api/first-steps');
  expect([await doneBy(one.teacher), await doneBy(other.teacher)]).toEqual([null, ['hasClass']]);
});
