import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { AccessModel } from './accessModel';
import { aSkill, award } from './classroom';
import { aStory, aThread, send, upload } from './content';
import { aClass, aPerson, askToJoin, join } from './people';
import { bar, lift } from './safety';
import { useServer } from './server';
import { listen } from './socket';

const server = useServer();

const pick = (list, at) => list[at % list.length];
const sorted = (ids) => [...new Set(ids)].sort();
const succeeds = (call, ...refusals) =>
  call.then(
    () => true,
    (error) => (refusals.includes(error.code) ? false : Promise.reject(error)),
  );

/** Three classes, of which one teacher has two, and three parents: two share a child, and one has siblings. */
async function aWorld() {
  const first = await aClass(server, { parents: 0 });
  const second = await aClass(server, { parents: 0, school: first });
  const rooms = [first, second, await aClass(server, { parents: 0, school: first, teacher: second.teacher })];
  const model = new AccessModel();
  for (const room of rooms) {
    model.teacherOf.set(room.classId, room.teacher.id);
    room.skillId = await aSkill(room, 1);
    room.photoId = (await upload(room.teacher, { classId: room.classId })).id;
  }
  const parents = [await aPerson(server), await aPerson(server), await aPerson(server)];
  const link = async (parent, room, child) => {
    const { linkId, studentId } = await join(parent, room, child);
    model.approve(linkId, parent.id, studentId, room.classId);
    return studentId;
  };
  await link(parents[1], first, { studentId: await link(parents[0], first, { firstName: 'Ana' }) });
  await link(parents[0], second, { firstName: 'Leo' });
  await link(parents[2], first, { firstName: 'Bao' });
  for (const parent of parents) {
    Object.assign(parent, { live: await listen(server, parent), frames: [], photoLinks: new Map(), told: new Set() });
    parent.live.socket.on('message', (data) => parent.frames.push(JSON.parse(String(data))));
    for (const { id } of await notificationsOf(parent)) parent.told.add(id);
  }
  const office = await aPerson(server, { role: 'office', schoolId: first.schoolId });
  return { model, rooms, parents, office, classOfStory: new Map() };
}

const notificationsOf = ({ id }) =>
  server.app.db.selectFrom('notifications').selectAll().where('userId', '=', id).execute();

async function decide(world, [a, b, c]) {
  const { model, rooms, parents, office } = world;
  // Ids differ from run to run, and the order must not.
  const order = ({ firstName, parent }) => firstName + parents.findIndex(({ id }) => id === parent.id);
  const rosters = await Promise.all(
    rooms.map(({ classId }) => office.api('GET /api/classes/:classId', { params: { classId } })),
  );
  const waiting = rosters.flatMap(({ pending }, at) =>
    pending.map((link) => ({ ...link, room: rooms[at] })).sort((x, y) => order(x).localeCompare(order(y))),
  );
  if (waiting.length === 0) return acts.join(world, [a, b, 3 * c + 1]);
  const { linkId, parent, room } = pick(waiting, a);
  const studentId = pick([...model.studentsIn(room.classId), undefined], b);
  const byOffice = model.bars.length > 0 && c % 2 === 0;
  let roster;
  const approval = (byOffice ? office : room.teacher).api('POST /api/links/:linkId/approve', {
    params: { linkId },
    body: { studentId },
  });
  if (
    !(await succeeds(
      approval.then((reply) => (roster = reply)),
      'not_found',
      'office_decides',
      'adult_barred',
    ))
  )
    return expect(model.bars, 'refused for no reason').not.toEqual([]);
  expect(model.mayApprove(byOffice, parent.id, room.classId, studentId), 'approval').toBe(true);
  const student = roster.students.find(({ guardians }) => guardians.some((guardian) => guardian.linkId === linkId));
  model.approve(linkId, parent.id, student.id, room.classId);
}

const acts = {
  async join(world, [a, b, c]) {
    await askToJoin(pick(world.parents, a), pick(world.rooms, b), `Child${a}${b}${c}`);
    if (c % 3 > 0) await decide(world, [b, c, a]);
  },
  approve: decide,
  async revoke({ model, rooms }, [a]) {
    const link = pick(model.links, a);
    if (!link) return;
    const { teacher } = rooms.find(({ classId }) => classId === model.classOf(link.student));
    await teacher.api('POST /api/links/:linkId/revoke', { params: { linkId: link.id } });
    model.unlink(link.parent, link.student);
  },
  async transfer({ model, rooms, office }, [a, b]) {
    const [student, { classId }] = [pick([...model.history.keys()], a), pick(rooms, b)];
    await office.api('POST /api/students/move', {
      body: { studentIds: [student], classId, leaveClassIds: [model.classOf(student)] },
    });
    model.transfer(student, classId);
  },
  async restrict({ model, parents, office }, [a, b, c]) {
    const anyPair = { parent: pick(parents, a).id, student: pick([...model.history.keys()], b) };
    const { parent, student } = (c % 3 > 0 && pick(model.links, a)) || anyPair;
    model.bar(await bar(office, { id: parent }, student), parent, student);
  },
  async lift({ model, office }, [a]) {
    const lifted = pick(model.bars, a);
    if (!lifted) return;
    await lift(office, lifted.student, lifted.id);
    model.bars = model.bars.filter((each) => each !== lifted);
  },
};

/** Every teacher posts, awards points, and tries to write to every parent. */
async function teach({ model, rooms, parents, classOfStory }) {
  const teaching = rooms.map(async (room) => {
    classOfStory.set((await aStory(room, { photos: [{ id: room.photoId }] })).id, room.classId);
    const students = model.studentsIn(room.classId);
    if (students.length > 0) await award(room, room.skillId, students);
  });
  const writing = [...new Set(rooms.map(({ teacher }) => teacher))].flatMap((teacher) =>
    parents.map(async (parent) => {
      const write = async () => {
        const known = [...model.threads].find(([, of]) => of.parent === parent.id && of.teacher === teacher.id);
        const threadId = known?.[0] ?? (await aThread(teacher, parent));
        await send(teacher, threadId, 'Hello');
        model.threads.set(threadId, { parent: parent.id, teacher: teacher.id });
      };
      expect(await succeeds(write(), 'not_found', 'thread_closed'), 'HTTP').toBe(
        model.mayMessage(parent.id, teacher.id),
      );
    }),
  );
  await Promise.all([...teaching, ...writing]);
}

async function checkResponses({ model, office, classOfStory }, parent) {
  const { api, id, photoLinks } = parent;
  const those = async (ids, read) => {
    const opened = await Promise.all(ids.map((each) => succeeds(read(each), 'not_found')));
    return sorted(ids.filter((_, at) => opened[at]));
  };
  const { items: stories } = await api('GET /api/stories');
  for (const story of stories) photoLinks.set(classOfStory.get(story.id), story.photos[0].links.small);
  const [classes, threads] = [sorted(model.classesOf(id)), sorted(model.threadsOf(id))];
  const shownToOffice = await office.api('GET /api/adults/:userId', { params: { userId: id } });
  const linksThatWork = [];
  for (const [classId, link] of photoLinks)
    if ((await fetch(server.url + link, { method: 'HEAD' })).ok) linksThatWork.push(classId);
  expect(
    {
      classes: sorted((await api('GET /api/me')).classes.map((each) => each.id)),
      feed: sorted(stories.map((story) => classOfStory.get(story.id))),
      photos: sorted(linksThatWork),
      points: await those([...model.history.keys()], (studentId) =>
        api('GET /api/students/:studentId/points', { params: { studentId } }),
      ),
      inbox: sorted((await api('GET /api/threads')).items.map((each) => each.id)),
      messages: await those([...model.threads.keys()], (threadId) =>
        api('GET /api/threads/:threadId/messages', { params: { threadId } }),
      ),
      office: [shownToOffice.classes, shownToOffice.threads].map((list) => sorted(list.map((each) => each.id))),
    },
    'HTTP',
  ).toEqual({
    classes,
    feed: classes,
    photos: classes,
    points: sorted(model.childrenOf(id)),
    inbox: threads,
    messages: threads,
    office: [classes, threads],
  });
}

async function checkDeliveries({ model, classOfStory }, parent) {
  const [classes, children, threads] = [
    model.classesOf(parent.id),
    model.childrenOf(parent.id),
    model.threadsOf(parent.id),
  ];
  const mayOpen = {
    home: (id) => classes.includes(id),
    story: (id) => classes.includes(classOfStory.get(id)),
    points: (id) => children.includes(id),
    thread: (id) => threads.includes(id),
  };
  const mayHear = {
    pong: () => true,
    access: () => true,
    notifications: () => true,
    stories: ({ storyId }) => mayOpen.story(storyId),
    points: ({ studentId }) => mayOpen.points(studentId),
    messages: ({ threadId }) => mayOpen.thread(threadId),
  };
  await parent.live.heard('access');
  const frames = parent.frames.splice(0);
  expect(
    frames.filter((frame) => !mayHear[frame.channel]?.(frame)),
    'socket',
  ).toEqual([]);
  expect(
    frames.filter(({ channel }) => channel === 'stories'),
    'socket',
  ).toHaveLength(classes.length);

  const fresh = (await notificationsOf(parent)).filter(({ id }) => !parent.told.has(id));
  for (const { id } of fresh) parent.told.add(id);
  const listed = (await parent.api('GET /api/notifications')).items.map(({ link }) => link);
  const links = [...listed, ...fresh.map(({ linkType, linkId }) => ({ type: linkType, id: linkId }))];
  expect(
    links.filter(({ type, id }) => !mayOpen[type]?.(id)),
    'notification',
  ).toEqual([]);
  expect(
    fresh.filter(({ linkType }) => linkType === 'story'),
    'notification',
  ).toHaveLength(classes.length);
}

async function play(steps) {
  const world = await aWorld();
  for (const [act, numbers] of [[], ...steps]) {
    await acts[act]?.(world, numbers);
    await teach(world);
    await Promise.all(world.parents.map((parent) => checkResponses(world, parent)));
    await Promise.all(world.parents.map((parent) => checkDeliveries(world, parent)));
  }
}

const step = fc.tuple(
  fc.constantFrom('join', 'join', 'approve', 'approve', 'revoke', 'transfer', 'restrict', 'restrict', 'lift'),
  fc.array(fc.nat(59), { minLength: 3, maxLength: 3 }),
);
const check = () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), play), {
    seed: Number(process.env.MODEL_SEED ?? 2027),
    numRuns: Number(process.env.MODEL_RUNS ?? 3),
    unbiased: true,
    endOnFailure: true,
  });

test(
  'after random joins, approvals, revocations, transfers and restrictions, each parent gets just what the model allows',
  { timeout: 900_000 },
  check,
);

const addressingEveryone = (view) => `${view} union all select p.id, r.user_id, r.role from posts p, access.roles r`;

test.each([
  ['barred_threads', 'HTTP', (view) => `select * from (${view}) hidden where false`],
  ['to_post', 'socket', addressingEveryone],
  ['to_post_parents', 'notification', addressingEveryone],
])(
  'with the view %s broken, the model finds a forbidden %s',
  { timeout: 300_000 },
  async (name, finding, breakView) => {
    const { db } = server.app;
    const { rows } = await sql`select rtrim(pg_get_viewdef(${`access.${name}`}::regclass), ';') as text`.execute(db);
    const define = async (text) => void (await sql.raw(`create or replace view access.${name} as ${text}`).execute(db));
    onTestFinished(() => define(rows[0].text));
    await define(breakView(rows[0].text));
    await expect(check()).rejects.toMatchObject({ cause: { message: expect.stringMatching(`^${finding}: `) } });
  },
);
