import { randomUUID } from 'node:crypto';
import { endpoints } from '@classroom/contract/endpoints';
import { expect, test, vi } from 'vitest';
import { accessRows, callerFor } from './accessRows';
import { buildWorld, CLASS_ONLY } from './accessTable';
import { announce, aSlip, note, sign } from './announcements';
import { aJob, anEvent, anItem, aSkill, award, claim, signUp } from './classroom';
import { aStory, aThread, comment, send, upload } from './content';
import { useServerWithEveryService } from './everyService';
import { hold } from './exports';
import { aClass, aPerson, aSchool, askToJoin, join } from './people';
import { aDistrict, aSheet, imported, rosterOf } from './rosters';
import { consent, report } from './safety';

const server = useServerWithEveryService();

/** What the server sends by itself, to find and tell other servers. */
const BETWEEN_SERVERS = /pg_stat_activity|pg_notify/;

/** The number of statements behind each call. Jobs are stopped meanwhile, so that theirs are not counted. */
async function statementsBehind(calls) {
  await server.settle();
  const { driver, dispatcher } = server.app;
  await dispatcher.stop();
  const connect = driver.connect;
  let count = 0;
  vi.spyOn(driver, 'connect').mockImplementation(async () => {
    const { query, release } = await connect();
    return {
      release,
      query(text, values) {
        if (!BETWEEN_SERVERS.test(text)) count += 1;
        return query(text, values);
      },
    };
  });
  const counts = {};
  for (const [name, call] of Object.entries(calls)) {
    // A first call may also fill a cache or make a key.
    await call();
    count = 0;
    await call();
    counts[name] = count;
  }
  await server.restart();
  return counts;
}

/** Rows of the access table whose request adds to a list. */
const ADDING = [
  'POST /api/albums',
  'POST /api/staff/invitations',
  'POST /api/invitations/sign-up',
  'POST /api/imports',
  'PUT /api/scheduled/:sendId',
];

/** One more family, and one more of everything that a list can hold. */
async function grow(world) {
  const { room, teacher, classId, story } = world;
  const newcomer = await join(await aPerson(server), room, { firstName: 'Ben' });
  await askToJoin(await aPerson(server), room);
  await join(world.parent, await aClass(server, { school: await aSchool(server, room) }), { firstName: 'Max' });
  const sibling = await aClass(server, { school: room, teacher });
  await join(world.parent, sibling, { firstName: 'Eva' });

  const photos = [await upload(teacher, { classId }), await upload(teacher, { classId })].map(({ id }) => ({ id }));
  await aStory(room, { photos });
  const slip = await announce(teacher, { classIds: [classId], ask: aSlip });
  await announce(teacher, { classIds: [classId], ask: aSlip });
  const [item, job] = [await anItem(room), aJob(5)];
  await anEvent(room, { jobs: [job] });
  await send(teacher, world.threadId, 'About the library', { photoId: (await upload(teacher, { classId })).id });
  await award(room, await aSkill(room, 1), [world.parent.studentId, newcomer.studentId]);
  for (const parent of [world.parent, newcomer]) {
    await send(parent, await aThread(parent, teacher), 'Thank you');
    await comment(parent, story.id, 'Lovely');
    await sign(parent, slip);
    await claim(parent, item.id, 1);
    await signUp(parent, job.id);
    await note(parent, server.clock.now().slice(0, 10));
  }
  await report(teacher, 'comment', (await comment(newcomer, story.id, 'Rude')).id);
  await consent(newcomer, newcomer.studentId, false);
  await aPerson(server, { role: 'office', schoolId: world.schoolId });
  for (const { id: albumId } of (await teacher.api('GET /api/albums', { query: { classId } })).items)
    await teacher.api('POST /api/albums/:albumId/photos', { params: { albumId }, body: { photos } });
  await hold(world.districtAdmin, newcomer);
  await send(teacher, world.threadId, CLASS_ONLY);
  for (const [name, { allowed, input }] of accessRows.filter(([each]) => ADDING.includes(each))) {
    const caller = await callerFor(world, allowed[0]);
    await caller.api(name, await input(world, caller));
  }
}

test('no read makes more statements as classes, families and their content grow', async () => {
  const world = await buildWorld(server);
  await grow(world);
  const [calls, lengths] = [{}, {}];
  for (const [name, { allowed, input = () => ({}) }] of accessRows) {
    if (!name.startsWith('GET') || endpoints[name].fromProvider) continue;
    // One person of each role.
    for (const who of new Map(allowed.map((each) => [world.people[each]?.role, each]).reverse()).values()) {
      const caller = await callerFor(world, who);
      const request = await input(world, caller);
      calls[`${name} as ${who}`] = async () => {
        const reply = await (caller.token ? caller.api : server.anonymous)(name, request);
        if (reply instanceof Response) await reply.arrayBuffer();
        if (reply?.items) lengths[name] = Math.max(lengths[name] ?? 0, reply.items.length);
      };
    }
  }
  const before = await statementsBehind(calls);
  expect(before).toMatchObject({
    'GET /api/stories as parent': 2,
    'GET /api/threads/:threadId/messages as parent': 2,
  });

  const lengthsBefore = { ...lengths };
  for (let round = 0; round < 2; round++) await grow(world);
  expect(await statementsBehind(calls)).toEqual(before);
  const unchanged = Object.keys(lengths).filter((name) => lengths[name] === lengthsBefore[name]);
  expect(unchanged.sort(), 'lists that `grow` leaves out').toEqual([
    'GET /api/languages',
    'GET /api/me/identities',
    'GET /api/students/:studentId/restrictions',
    'GET /api/time-zones',
    'GET /api/year-end',
  ]);
}, 480_000);

test('writing to a class takes as many statements for one family and photo as for eight', async () => {
  async function writesTo(size) {
    const room = await aClass(server, { parents: size });
    const { teacher, classId, parent, parents } = room;
    const photos = [];
    for (const _ of parents) photos.push({ id: (await upload(teacher, { classId })).id });
    const threadId = await aThread(teacher, parent);
    const [story, skill] = [await aStory(room), await aSkill(room, 1)];
    return statementsBehind({
      story: () => aStory(room, { photos }),
      slip: () => announce(teacher, { classIds: [classId], photos, ask: aSlip }),
      event: () => anEvent(room, { jobs: parents.map(() => aJob(2)) }),
      award: () =>
        award(
          room,
          skill,
          parents.map(({ studentId }) => studentId),
        ),
      item: () => anItem(room, 3, randomUUID()),
      comment: () => comment(teacher, story.id, 'Thank you all'),
      message: () => send(teacher, threadId, 'Hello'),
    });
  }
  const small = await writesTo(1);
  expect(small.message).toBe(1);
  expect(await writesTo(8)).toEqual(small);
});

test('a write takes as many statements for one class, student or family as for five', async () => {
  async function writesNaming(count) {
    // Or messages that are sent together would be spread over a few statements, side by side.
    server.app.driver.width = 1;
    const school = await aSchool(server);
    const principal = await aPerson(server, { role: 'principal', schoolId: school.schoolId });
    const home = await aClass(server, { school, parents: count });
    const { teacher, parents } = home;
    const classIds = [];
    for (const _ of parents) classIds.push((await aClass(server, { school, teacher })).classId);
    const studentIds = parents.map(({ studentId }) => studentId);
    const issueCodes = () =>
      teacher.api('POST /api/classes/:classId/student-codes', {
        params: { classId: home.classId },
        body: { studentIds },
      });
    for (const { code } of (await issueCodes()).items)
      await server.anonymous('POST /api/student-sessions', { body: { code } });

    const message = (to) =>
      teacher.api('POST /api/messages', {
        body: { id: randomUUID(), body: 'Hello', userIds: [], classIds: [], ...to },
      });
    const rooms = [home.classId, (await aClass(server, { school, parents: 0 })).classId];
    const moveAcross = () => {
      const [classId, ...leaveClassIds] = rooms.reverse();
      return principal.api('POST /api/students/move', { body: { studentIds, classId, leaveClassIds } });
    };
    const skillId = await aSkill(home, 1);
    const { admin } = await aDistrict(server);
    await imported(server, admin, aSheet(count, `of${count}`));
    const { id: awaitingId } = await rosterOf(admin, 'Owls');
    return statementsBehind({
      async awardAndUndo() {
        const awardId = await award(home, skillId, studentIds);
        await teacher.api('DELETE /api/awards/:awardId', { params: { awardId } });
      },
      async invitations() {
        const input = { params: { classId: awaitingId }, body: {} };
        expect((await admin.api('POST /api/classes/:classId/invitations', input)).items).toHaveLength(count);
      },
      story: () => aStory(home, { classIds }),
      slip: () => announce(teacher, { classIds, ask: aSlip }),
      event: () => anEvent(home, { classIds }),
      messageToClasses: () => message({ classIds }),
      messageToFamilies: () => message({ userIds: parents.map(({ id }) => id) }),
      codes: issueCodes,
      move: moveAcross,
      async moveAndApprove() {
        await moveAcross();
        expect(await principal.api('POST /api/links/approve-from-records')).toEqual({ approved: count });
      },
    });
  }
  expect(await writesNaming(5)).toEqual(await writesNaming(1));
});
