import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR } from '../../platform/clock';
import { announce, withEmail } from '../../testing/announcements';
import { aStory } from '../../testing/content';
import { useMailbox, useService } from '../../testing/outside';
import { aClass, aPerson, join, noticesOf } from '../../testing/people';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';

const mailbox = useMailbox();
const expo = useService(({ body }) => ({
  status: 200,
  json: {
    data:
      JSON.parse(body).map?.(({ to }) =>
        to.includes('dead')
          ? { status: 'error', message: 'Gone', details: { error: 'DeviceNotRegistered' } }
          : { status: 'ok', id: to },
      ) ?? {},
  },
}));
const server = useServer(() => ({ ...mailbox.settings, EXPO_PUSH_URL: expo.url }));

const reachOf = ({ api }, { id }) => api('GET /api/stories/:storyId/reach', { params: { storyId: id } });
const see = ({ api }, { id }) => api('POST /api/stories/seen', { body: { ids: [id] } });
const withPhone = ({ api }, tag) =>
  api('PUT /api/push-device', { body: { kind: 'expo', address: `ExponentPushToken[${tag}${randomUUID()}]` } });

test('staff see how many families have seen a post, and why each of the others has not', async () => {
  const room = await aClass(server, { parents: 4 });
  const [reader, unopened, unreachable, failing] = room.parents;
  await join(reader, room, { firstName: 'Twin' });
  await room.teacher.api('POST /api/classes/:classId/students', {
    params: { classId: room.classId },
    body: { students: [{ id: randomUUID(), firstName: 'Zed', lastInitial: 'Q' }] },
  });
  await server.settle();
  await withPhone(unopened, 'live');
  await withPhone(failing, 'dead');
  const story = await aStory(room);
  await server.settle();
  await see(reader, story);
  await see(await aPerson(server), story);

  const reach = await reachOf(room.teacher, story);
  expect(await room.teacher.api('GET /api/stories/:storyId/seen', { params: { storyId: story.id } })).toEqual({
    seen: 1,
    families: 5,
  });
  expect(reach).toMatchObject({ seen: 1, families: 5, total: 4 });
  expect(
    Object.fromEntries(
      reach.items.map(({ reason, guardians, children }) => [reason, guardians[0] ?? children[0].firstName]),
    ),
  ).toEqual({
    not_opened: unopened.name,
    no_channel: unreachable.name,
    failed: failing.name,
    not_joined: 'Zed',
  });
});

test('a principal sees reach by class and by language, and a teacher only their own class', async () => {
  const room = await aClass(server, { parents: 2 });
  const second = await aClass(server, { school: room, parents: 0 });
  await join(await aPerson(server, { role: 'parent' }, 'es'), second);
  await join(room.parent, second, { firstName: 'Leo' });
  const principal = await aPerson(server, { role: 'principal', schoolId: room.schoolId });
  const story = await announce(principal, { schoolId: room.schoolId });
  for (const parent of room.parents) await see(parent, story);

  expect(await reachOf(principal, story)).toMatchObject({
    seen: 2,
    families: 3,
    byClass: [
      { id: second.classId, seen: 1, families: 2 },
      { id: room.classId, seen: 2, families: 2 },
    ],
    byLanguage: [
      { language: 'en', seen: 2, families: 2 },
      { language: 'es', seen: 0, families: 1 },
    ],
    items: [{ language: 'es' }],
  });
  expect(await reachOf(room.teacher, story)).toMatchObject({
    seen: 2,
    families: 2,
    items: [],
    byClass: [{ id: room.classId }],
  });
});

test('a nudge reaches only the families that have not seen it, by mail too, and once an hour', async () => {
  const room = await aClass(server, { parents: 2 });
  const [reader, missed] = room.parents;
  const partner = await join(await aPerson(server), room, { studentId: reader.studentId });
  const address = await withEmail(server, missed);
  const story = await aStory(room);
  await see(reader, story);
  const nudge = () =>
    room.teacher.api('POST /api/stories/:storyId/nudge', { params: { storyId: story.id }, body: { who: 'unseen' } });

  await nudge();
  expect(await noticesOf(server, missed)).toContain('nudged');
  for (const each of [reader, partner]) expect(await noticesOf(server, each)).not.toContain('nudged');
  expect(mailbox.of(address).map(({ text }) => text.includes(`/open/story/${story.id}`))).toEqual([true]);
  expect((await refusalOf(nudge())).error).toBe('nudged_recently');
  server.clock.advance(HOUR);
  await nudge();
});
