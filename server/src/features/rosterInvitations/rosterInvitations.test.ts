import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aStory } from '../../testing/content';
import { useMailbox } from '../../testing/outside';
import { aClass, aPerson, aSchool, join, noticesOf, PASSWORD, revoke } from '../../testing/people';
import { aDistrict, aSheet, imported, rosterOf, tokenIn } from '../../testing/rosters';
import { useServer } from '../../testing/server';

const mailbox = useMailbox();
const server = useServer(() => mailbox.settings);

const signUp = async (token, identifier = randomUUID()) =>
  server.as(
    (
      await server.anonymous('POST /api/roster-invitations/sign-up', {
        body: { token, name: 'Rosa', identifier, password: PASSWORD },
      })
    ).token,
  );
const printed = async ({ api }, classId) =>
  (await api('POST /api/classes/:classId/invitations', { params: { classId }, body: {} })).items;
const mailedToken = (address) => /\/claim\/([\w-]+)/.exec(mailbox.of(address)[0].text)[1];
const classesOf = async (api) => (await api('GET /api/me')).classes.map(({ name }) => name);

async function anImportedClass() {
  const room = await aClass(server, { parents: 0 });
  const tag = randomUUID();
  await imported(server, room.teacher, aSheet(2, tag), { classId: room.classId });
  return { ...room, tag };
}

test('a guardian reads the class once the teacher has approved and the printed link is used, which works once', async () => {
  const room = await anImportedClass();
  const { teacher, classId } = room;
  const [first] = await printed(teacher, classId);
  const [again] = await printed(teacher, classId);
  expect(first).toMatchObject({
    name: 'Parent 0',
    language: 'es',
    childNames: ['Child0'],
    link: expect.stringMatching(/\?lang=es$/),
  });
  const api = await signUp(tokenIn(first.link));
  for (const { link } of [first, again])
    await expect(signUp(tokenIn(link))).rejects.toMatchObject({ code: 'link_invalid' });
  expect(await classesOf(api)).toEqual([]);

  expect(await teacher.api('POST /api/links/approve-from-records')).toEqual({ approved: 2 });
  await aStory(room, { text: 'Hello' });
  expect((await api('GET /api/stories')).items).toMatchObject([{ text: 'Hello' }]);
  expect((await rosterOf(teacher, '')).students.map(({ guardians }) => guardians[0].joined)).toEqual([true, false]);
  expect((await teacher.api('GET /api/contacts')).total).toBe(1);
  expect(await teacher.api('GET /api/roster-invitations', { query: { classId } })).toMatchObject({ guardians: 1 });
});

test('a mailed invitation leads to a restricted child only through the office', async () => {
  const { teacher, classId, schoolId, tag } = await anImportedClass();
  const office = await aPerson(server, { role: 'office', schoolId });
  await teacher.api('POST /api/links/approve-from-records');
  const [{ id: studentId }] = (await rosterOf(teacher, '')).students;
  await office.api('POST /api/students/:studentId/restrictions', {
    params: { studentId },
    body: { id: randomUUID(), name: 'Parent 0' },
  });
  await teacher.api('POST /api/roster-invitations/mail', { body: { classId } });
  await server.settle();

  const [guarded, classmates] = await Promise.all([0, 1].map((n) => signUp(mailedToken(`p${n}.${tag}@home.example`))));
  expect(await classesOf(guarded)).toEqual([]);
  expect(await classesOf(classmates)).toHaveLength(1);
  expect(await noticesOf(server, office)).toEqual(['link_requested']);
});

test('mail goes once, in the language of the reader and in English, and names no child', async () => {
  const { teacher, classId, tag } = await anImportedClass();
  const mail = () => teacher.api('POST /api/roster-invitations/mail', { body: { classId } });
  expect([await mail(), await mail()]).toEqual([{ sent: 2 }, { sent: 0 }]);
  await server.settle();
  const address = `p0.${tag}@home.example`;
  const [{ subject, text }] = mailbox.of(address);
  expect(subject).toBe('School le invita a Classroom / School invites you to Classroom');
  expect(text).not.toContain('Child0');
  expect(await (await signUp(mailedToken(address), address))('GET /api/me')).toMatchObject({
    email: address,
    emailVerified: true,
    language: 'es',
  });
});

test("someone who took a teacher's address before the import gains nothing, and the teacher still gets in", async () => {
  const { admin } = await aDistrict(server);
  const tag = randomUUID();
  const identifier = `dana.${tag}@school.example`;
  const squatter = server.as(
    (
      await server.anonymous('POST /api/accounts', {
        body: { name: 'Not Dana', identifier, password: 'another long password' },
      })
    ).token,
  );
  await imported(server, admin, aSheet(1, tag));
  await admin.api('POST /api/roster-invitations/mail', { body: {} });
  await server.settle();
  const token = /\/claim\/([\w-]+)/.exec(
    mailbox
      .of(identifier)
      .map(({ text }) => text)
      .join(),
  )[1];
  expect(await (await signUp(token, identifier))('GET /api/me')).toMatchObject({
    role: 'teacher',
    email: identifier,
    classes: [{ name: 'Owls' }],
  });
  expect(await squatter('GET /api/me')).toMatchObject({ roles: ['parent'], email: null, classes: [] });
});

test('an account that exists takes the invitation over, and the next import finds it', async () => {
  const room = await anImportedClass();
  const { parent } = await aClass(server, { school: room });
  await room.teacher.api('POST /api/links/approve-from-records');
  await aStory(room);
  await server.settle();
  const [{ link }] = await printed(room.teacher, room.classId);
  await parent.api('POST /api/roster-invitations/accept', { body: { token: tokenIn(link) } });
  expect(await classesOf(parent.api)).toHaveLength(2);
  const { plan } = await imported(server, room.teacher, aSheet(2, room.tag), { classId: room.classId });
  expect([plan.added.guardians, plan.changed.guardians, (await rosterOf(room.teacher, '')).pending]).toEqual([
    0,
    0,
    [],
  ]);
});

test("an invitation gets nobody round a refusal, or round approval of one's own link", async () => {
  const room = await anImportedClass();
  const { teacher, classId } = room;
  const refused = await join(await aPerson(server), room, { studentId: (await rosterOf(teacher, '')).students[0].id });
  await revoke(room, refused);
  await teacher.api('POST /api/links/approve-from-records');
  const links = await printed(teacher, classId);
  for (const [at, who] of [refused, teacher].entries()) {
    const { token } = await who.api('POST /api/roster-invitations/accept', {
      body: { token: tokenIn(links[at].link) },
    });
    expect(await classesOf(server.as(token))).toEqual([]);
  }
  expect(await teacher.api('POST /api/links/approve-from-records')).toEqual({ approved: 0 });
});

test('a link that one school printed opens no class in another', async () => {
  const { admin, principal, districtId } = await aDistrict(server);
  const other = await aSchool(server, { districtId });
  await server.app.db.updateTable('schools').set({ name: 'Birch' }).where('id', '=', other.schoolId).execute();
  await imported(
    server,
    admin,
    'School,Class,Name,Parent,Parent email\nSchool,Owls,Ana R,Rosa,r@home.example\nBirch,Larks,Leo R,Rosa,r@home.example',
  );
  for (const head of [principal, await aPerson(server, { role: 'principal', schoolId: other.schoolId })])
    await head.api('POST /api/links/approve-from-records');
  const [{ link }] = await printed(principal, (await rosterOf(principal, 'Owls')).id);
  expect(await (await signUp(tokenIn(link)))('GET /api/me')).toMatchObject({
    classes: [{ name: 'Owls' }],
    requests: [{ className: 'Larks' }],
  });
});
