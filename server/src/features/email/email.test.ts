import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../platform/clock';
import { aThread, send } from '../../testing/content';
import { useMailbox } from '../../testing/outside';
import { aClass, aPerson, aSchool, PASSWORD } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';

const mailbox = useMailbox();
const server = useServer(() => mailbox.settings);

const anAddress = () => `${randomUUID()}@home.example`;
const signIn = async (identifier, password) =>
  server.as((await server.anonymous('POST /api/sessions', { body: { identifier, password } })).token);
const signUp = async (identifier, password = PASSWORD) =>
  server.as((await server.anonymous('POST /api/accounts', { body: { name: 'Dana', identifier, password } })).token);

async function mailOf(address) {
  await server.settle();
  return mailbox.of(address);
}

const tokenFor = async (address, purpose) =>
  new RegExp(`/${purpose}/(\\S+)`).exec((await mailOf(address)).at(-1).text)[1];

async function verify({ api }, email) {
  await api('POST /api/me/email', { body: { email, password: PASSWORD } });
  await api('POST /api/me/email/confirm', { body: { token: await tokenFor(email, 'verify') } });
}

test('signing up mails a link, which proves the address for that account alone', async () => {
  const email = anAddress();
  const api = await signUp(email);
  const token = await tokenFor(email, 'verify');
  expect(await refusalOf((await aPerson(server)).api('POST /api/me/email/confirm', { body: { token } }))).toEqual(
    NOT_FOUND,
  );
  expect((await api('GET /api/me')).emailVerified).toBe(false);
  await api('POST /api/me/email/confirm', { body: { token } });
  expect((await api('GET /api/me')).emailVerified).toBe(true);
});

test('proving an address takes it from an unverified holder, who can still sign in, but not from a verified one', async () => {
  const email = anAddress();
  await signUp(email, 'the squatter’s own');
  const owner = await aPerson(server);
  await verify(owner, email);
  expect(await (await signIn(email, PASSWORD))('GET /api/me')).toMatchObject({ id: owner.id, email });
  expect(await (await signIn(email, 'the squatter’s own'))('GET /api/me')).toMatchObject({ name: 'Dana', email: null });
  expect((await refusalOf(verify(await aPerson(server), email))).error).toBe('identifier_taken');
});

test('a reset goes to a verified address only, and the answer does not say which that is', async () => {
  const [proved, unproved] = [await aPerson(server), await aPerson(server)];
  await verify(proved, proved.identifier);
  for (const email of [proved.identifier.toUpperCase(), unproved.identifier, anAddress()])
    await server.anonymous('POST /api/password-resets', { body: { email } });
  expect(await mailOf(unproved.identifier)).toEqual([]);

  await server.anonymous('POST /api/password-resets/complete', {
    body: { token: await tokenFor(proved.identifier, 'reset'), password: 'remembered now' },
  });
  await signIn(proved.identifier, 'remembered now');
});

test('a mailed invitation gets a teacher in though someone signed up with her address, and names stay text', async () => {
  const { schoolId } = await aSchool(server);
  const principal = await aPerson(server, { role: 'principal', schoolId });
  await principal.api('PATCH /api/me', { body: { name: '<script>x</script>\r\nBcc: spy@home.example' } });
  const email = anAddress();
  const squatter = await signUp(email, 'the squatter’s own');
  await server.settle();
  const invitation = await principal.api('POST /api/staff/invitations', {
    body: { name: 'Lee', role: 'teacher', schoolId, email },
  });
  expect(invitation.link).toBeNull();

  const mail = (await mailOf(email)).at(-1);
  expect(mail).toMatchObject({ html: false, subject: expect.stringContaining('<script>x</script>') });
  expect(mail.bcc).toBeUndefined();
  const body = { token: await tokenFor(email, 'invite'), name: 'Lee', identifier: email, password: PASSWORD };
  const { token } = await server.anonymous('POST /api/invitations/sign-up', { body });
  expect(await server.as(token)('GET /api/me')).toMatchObject({ roles: ['teacher'], email, emailVerified: true });
  expect(await squatter('GET /api/me')).toMatchObject({ roles: ['parent'], email: null });
});

test('mail that the server turns away is tried again', async () => {
  const email = anAddress();
  mailbox.busy = true;
  await signUp(email);
  expect(await mailOf(email)).toEqual([]);
  mailbox.busy = false;
  // pg-boss waits by the database's clock.
  await sql`update pgboss.job set start_after = now() where state = 'retry'`.execute(server.app.db);
  expect(await mailOf(email)).toHaveLength(1);
});

test.each([
  ['form-encoded', () => new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })],
  [
    'multipart',
    () => {
      const form = new FormData();
      form.set('List-Unsubscribe', 'One-Click');
      return form;
    },
  ],
])('messages unread for an hour make one note with no text, which one %s click stops', async (_encoding, body) => {
  const { teacher, parents } = await aClass(server, { parents: 2 });
  const threadIds = [];
  for (const parent of parents) {
    await verify(parent, parent.identifier);
    // Or it would come too, whenever these hours pass the evening.
    await parent.api('PUT /api/me/digest', { body: { enabled: false, hour: 18, timeZone: 'UTC' } });
    threadIds.push(await aThread(teacher, parent));
    for (const text of ['Ana has lice', 'Call me']) await send(teacher, threadIds.at(-1), text);
  }
  await parents[1].api('PUT /api/threads/:threadId/read', { params: { threadId: threadIds[1] }, body: { seq: 2 } });
  const notesAfter = async (wait) => {
    await server.settle();
    server.clock.advance(wait);
    return (await Promise.all(parents.map(({ identifier }) => mailOf(identifier)))).flatMap((mails) => mails.slice(1));
  };

  expect(await notesAfter(45 * MINUTE)).toEqual([]);
  await notesAfter(HOUR);
  const notes = await notesAfter(HOUR);
  expect(notes).toMatchObject([
    { subject: 'You have 2 unread messages from school', text: expect.not.stringContaining('lice') },
  ]);
  const header = (key) => notes[0].headerLines.find((line) => line.key === key).line;
  expect(header('list-unsubscribe-post')).toBe('List-Unsubscribe-Post: List-Unsubscribe=One-Click');

  const url = server.url + new URL(/<(.+)>/.exec(header('list-unsubscribe'))[1]).pathname;
  await fetch(url);
  expect((await fetch(`${url}x`, { method: 'POST', body: body() })).status).toBe(404);
  expect((await parents[0].api('GET /api/me/notification-settings')).unreadMail).toBe(true);
  expect((await fetch(url, { method: 'POST', body: body(), redirect: 'manual' })).status).toBe(204);
  await send(teacher, threadIds[0], 'Again');
  expect(await notesAfter(2 * HOUR)).toHaveLength(1);
});
