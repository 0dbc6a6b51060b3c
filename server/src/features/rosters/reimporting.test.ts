import { expect, test } from 'vitest';
import { useMailbox } from '../../testing/outside';
import { aClass, aPerson } from '../../testing/people';
import { aDistrict, aSheet, imported, previewed, rosterOf, settled, tokenIn } from '../../testing/rosters';
import { useServer } from '../../testing/server';
import { apply } from './imports';

const mailbox = useMailbox();
const server = useServer(() => mailbox.settings);
const guardiansIn = async (by, className = 'Owls') =>
  (await rosterOf(by, className)).pending.map(({ parent }) => parent);
const withGuardian = (name: string, email = '') =>
  `Class,ID,Name,Guardian,Guardian email\nOwls,1,Ana Reyes,${name},${email}`;

test("without ids, a namesake in next year's class of the same name is another child, with another family", async () => {
  const { admin } = await aDistrict(server);
  const sheet = (...rows: string[]) => ['Class,Name,Guardian', ...rows].join('\n');
  await imported(server, admin, sheet('Owls,Ana Reyes,Rosa Reyes'));
  const before = await rosterOf(admin, 'Owls');
  await admin.api('POST /api/year-end', { body: {} });

  // She arrives after the class was made, and her guardian later still.
  await imported(server, admin, sheet('Owls,Bao Tran,'));
  const { plan } = await imported(server, admin, sheet('Owls,Bao Tran,', 'Owls,Ana Reyes,'));
  expect(plan.added.students).toBe(1);
  const whole = sheet('Owls,Bao Tran,', 'Owls,Ana Reyes,Rosa Reyes');
  expect((await imported(server, admin, whole)).plan.added).toMatchObject({ students: 0, guardians: 1 });
  const after = await rosterOf(admin, 'Owls');
  expect(after.students.map(({ id }) => id)).not.toContain(before.students[0].id);
  expect(after.pending).toHaveLength(1);
  expect(after.pending[0].parent.id).not.toBe(before.pending[0].parent.id);
  expect((await imported(server, admin, whole)).plan.additions).toEqual([]);
});

test.each([
  ['a misspelt last name', ['Rosa Reys', 'r@home.example'], ['Rosa Reyes', 'r@home.example']],
  ['a misspelt first name', ['Roas Reyes', 'r@home.example'], ['Rosa Reyes', 'r@home.example']],
  ['a missing name', ['', 'r@home.example'], ['Rosa Reyes', 'r@home.example']],
  ['a name with no email', ["Rosa O'Neil\\", ''], ["Rosa O'Neill-Reyes", '']],
  ['a wrong email', ['Rosa Reyes', 'r@hmoe.example'], ['Rosa Reyes', 'r@home.example']],
  ['a missing email', ['Rosa Reyes', ''], ['Rosa Reyes', 'r@home.example']],
])('correcting %s keeps the guardian', async (_what, [name, email], [rightName, rightEmail]) => {
  const { admin } = await aDistrict(server);
  await imported(server, admin, withGuardian(name, email));
  const [{ id }] = await guardiansIn(admin);
  const { plan } = await imported(server, admin, withGuardian(rightName, rightEmail));
  expect(plan).toMatchObject({ added: { guardians: 0 }, changed: { guardians: 1 }, withdrawn: { guardians: 0 } });
  expect(await guardiansIn(admin)).toMatchObject([{ id, name: rightName }]);
  expect((await previewed(server, admin, withGuardian(rightName, rightEmail))).plan.changes).toEqual([]);
});

test.each([
  ['a spouse at the same address', ['Rosa Reyes', 'r@home.example'], ['Roberto Reyes', 'r@home.example']],
  ['Mr after Mrs', ['Mrs Reyes', 'r@home.example'], ['Mr Reyes', 'r@home.example']],
  ['another name and another address', ['Rosa Reyes', 'r@home.example'], ['Rosa Diaz', 'd@home.example']],
])('%s is another guardian', async (_what, [name, email], [nextName, nextEmail]) => {
  const { admin } = await aDistrict(server);
  await imported(server, admin, withGuardian(name, email));
  const { plan } = await previewed(server, admin, withGuardian(nextName, nextEmail));
  expect(plan).toMatchObject({ added: { guardians: 1 }, changed: { guardians: 0 }, withdrawn: { guardians: 1 } });
});

test('a corrected email gets its own invitation at once, and the one mailed to the wrong address stops working', async () => {
  const { admin } = await aDistrict(server);
  async function invitationTo(email: string): Promise<string> {
    await imported(server, admin, withGuardian('Rosa Reyes', email));
    await admin.api('POST /api/roster-invitations/mail', { body: {} });
    await server.settle();
    return tokenIn(mailbox.of(email)[0].text.match(/http\S+/)[0]);
  }
  const [wrong, right] = [await invitationTo('rosa@wrong.example'), await invitationTo('rosa@right.example')];
  const open = (token) => admin.api('POST /api/roster-invitations/preview', { body: { token } });
  await expect(open(wrong)).rejects.toMatchObject({ code: 'link_invalid' });
  expect((await open(right)).name).toBe('Rosa Reyes');
});

test('a guardian who has joined keeps the class and their own name through a correction, and the preview says so', async () => {
  const { teacher, classId } = await aClass(server, { parents: 0 });
  await imported(server, teacher, withGuardian('Rosa Reyes', 'r@old.example'), { classId });
  await teacher.api('POST /api/links/approve-from-records');
  const { items } = await teacher.api('POST /api/classes/:classId/invitations', { params: { classId }, body: {} });
  const parent = await aPerson(server);
  await parent.api('POST /api/roster-invitations/accept', { body: { token: tokenIn(items[0].link) } });

  const { plan } = await imported(server, teacher, withGuardian('Rosa Reyes', 'r@new.example'), { classId });
  expect(plan.changes).toEqual([
    { kind: 'guardian', name: 'Rosa Reyes', field: 'email', was: 'r@old.example', now: 'r@new.example', joined: true },
  ]);
  expect(await parent.api('GET /api/me')).toMatchObject({ name: parent.name, classes: [{ id: classId }] });
});

test('a preview names what it would add and change', async () => {
  const { admin } = await aDistrict(server);
  const header = 'School,Class,ID,Name,Grade,Guardian';
  await imported(server, admin, `${header}\nBirch,Owls,1,Jose Reyes,2,`);
  const { plan } = await previewed(
    server,
    admin,
    `${header}\nBirch,Larks,1,José Reyes,3,\nBirch,Owls,2,Bao Tran,2,Linh Tran`,
  );
  expect(plan.additions).toEqual([
    { kind: 'class', name: 'Larks', within: 'Birch' },
    { kind: 'enrollment', name: 'Jose R.', within: 'Larks' },
    { kind: 'guardian', name: 'Linh Tran', within: 'Bao T.' },
    { kind: 'student', name: 'Bao T.', within: 'Owls' },
  ]);
  expect(plan.changes).toMatchObject([
    { kind: 'student', name: 'José R.', field: 'grade', was: '2', now: '3' },
    { field: 'name', was: 'Jose R.', now: 'José R.' },
  ]);
});

test('applying counts its own progress from nothing, step by step', async () => {
  const { admin } = await aDistrict(server);
  const { id: importId } = await previewed(server, admin, aSheet(3));
  const started = await admin.api('POST /api/imports/:importId/apply', { params: { importId }, body: {} });
  expect([started.progress, (await settled(server, admin, started)).progress]).toEqual([0, 1]);

  const steps: number[] = [];
  await apply(server.app, (await previewed(server, admin, aSheet(4))).id, false, (step) => steps.push(step));
  expect(steps).toEqual([...new Set(steps)].sort((a, b) => a - b));
  expect(new Set(steps.map((step) => Math.floor(step * 4)))).toEqual(new Set([0, 1, 2, 3]));
});
