import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aSkill, award } from '../../testing/classroom';
import { aClass, aPerson, aSchool, join } from '../../testing/people';
import { outcome } from '../../testing/refusal';
import { aDistrict, applied, aSheet, imported, previewed, rosterOf } from '../../testing/rosters';
import { useServer } from '../../testing/server';

const server = useServer();
const totalOf = async ({ api }, search) => (await api('GET /api/students', { query: { search } })).total;
const none = { schools: 0, classes: 0, teachers: 0, students: 0, guardians: 0, enrollments: 0 };

test('a preview changes nothing, applying does what it said, and a repeat does nothing', async () => {
  const { admin } = await aDistrict(server);
  const preview = await previewed(server, admin, aSheet(3));
  expect(preview).toMatchObject({
    status: 'previewed',
    plan: { added: { ...none, classes: 1, teachers: 1, students: 3, guardians: 3, enrollments: 3 } },
  });
  expect(await totalOf(admin)).toBe(0);
  expect(await readdir(`${server.app.config.dataDir}/files/imports`)).toEqual([]);

  expect(await applied(server, admin, preview)).toMatchObject({ status: 'applied', plan: preview.plan });
  await applied(server, admin, preview);
  expect((await imported(server, admin, aSheet(3))).plan).toMatchObject({
    added: none,
    changed: { students: 0 },
    withdrawn: { enrollments: 0 },
  });
  const roster = await rosterOf(admin, 'Owls');
  expect([roster.students.length, roster.teachers[0].name]).toEqual([3, 'Dana Cole']);
  expect(roster.pending).toEqual(
    Array(3).fill(expect.objectContaining({ fromRecords: true, joined: false, language: 'es' })),
  );
});

test('25 students and then the same 25 and one more make 26, with points and links intact', async () => {
  const room = await aClass(server, { parents: 0 });
  const { teacher, classId } = room;
  await imported(server, teacher, aSheet(25), { classId });
  const [first] = (await rosterOf(teacher, '')).students;
  const parent = await join(await aPerson(server), room, { studentId: first.id });
  await award(room, await aSkill(room, 2), [first.id]);

  expect((await imported(server, teacher, aSheet(26), { classId })).plan.added).toMatchObject({
    students: 1,
    classes: 0,
    teachers: 0,
  });
  expect((await rosterOf(teacher, '')).students).toHaveLength(26);
  expect((await parent.api('GET /api/students/:studentId/points', { params: { studentId: first.id } })).total).toBe(2);
});

test('a file that is cut short says whom it would withdraw, and needs its own confirmation', async () => {
  const { admin } = await aDistrict(server);
  await imported(server, admin, aSheet(20));
  const preview = await previewed(server, admin, aSheet(10));
  expect(preview.plan).toMatchObject({
    withdrawn: { students: 10, enrollments: 10 },
    hardHit: [{ losing: 10, of: 20 }],
  });
  expect(preview.plan.withdrawals).toContainEqual({ studentName: 'Child19 R.', className: 'Owls' });
  await expect(applied(server, admin, preview)).rejects.toMatchObject({ code: 'confirmation_needed' });
  expect(await totalOf(admin)).toBe(20);
  await applied(server, admin, preview, { confirmWithdrawals: true });
  expect(await totalOf(admin)).toBe(10);
  expect((await imported(server, admin, aSheet(20))).plan.added).toMatchObject({ students: 0, enrollments: 10 });
  expect(await totalOf(admin)).toBe(20);
});

test('a file that has lost its guardians needs the same confirmation', async () => {
  const { admin } = await aDistrict(server);
  await imported(server, admin, aSheet(6));
  const preview = await previewed(server, admin, aSheet(6).replace(/Parent \d,.*/g, ''));
  expect(preview.plan).toMatchObject({
    withdrawn: { enrollments: 0, guardians: 6 },
    hardHit: [{ what: 'guardians', losing: 6, of: 6 }],
  });
  await expect(applied(server, admin, preview)).rejects.toMatchObject({ code: 'confirmation_needed' });
  await applied(server, admin, preview, { confirmWithdrawals: true });
  expect((await rosterOf(admin, 'Owls')).pending).toEqual([]);
});

test('a family that joined with a class code follows a child whom an import moves', async () => {
  const { admin, ...school } = await aDistrict(server);
  const room = await aClass(server, { school, parents: 0 });
  const { name } = await rosterOf(room.teacher, '');
  const anaIn = (className) => `Class,ID,Name\n${className},1,Ana R\n${name},2,Bao T`;
  await imported(server, admin, anaIn(name));
  const ana = (await rosterOf(room.teacher, '')).students.find(({ firstName }) => firstName === 'Ana');
  const parent = await join(await aPerson(server), room, { studentId: ana.id });

  await imported(server, admin, anaIn('Herons'));
  expect((await parent.api('GET /api/me')).classes).toEqual([]);
  expect((await rosterOf(admin, 'Herons')).pending).toMatchObject([{ parent: { id: parent.id }, fromRecords: true }]);
});

test('an import withdraws only what it brought in, and a faulty row withdraws nobody', async () => {
  const { admin, ...school } = await aDistrict(server);
  const room = await aClass(server, { school });
  const { name } = await rosterOf(room.teacher, '');
  await imported(server, admin, aSheet(3, 'a', name));
  const { plan } = await imported(server, admin, aSheet(2, 'a', name).replace('Child1,', ','));
  expect(plan.withdrawn).toMatchObject({ enrollments: 1, teaching: 0 });
  const roster = await rosterOf(room.teacher, '');
  expect([roster.students.length, roster.teachers.length]).toEqual([3, 2]);
  expect((await room.parent.api('GET /api/me')).classes).toHaveLength(1);
});

test('a OneRoster delta changes what it names and nothing else, and a bulk set withdraws the missing', async () => {
  const { admin } = await aDistrict(server);
  const users = 'sourcedId,status,role,orgSourcedIds,givenName,familyName';
  const enrollments = 'sourcedId,status,classSourcedId,userSourcedId,role';
  const bulk = (names) => ({
    'orgs.csv': 'sourcedId,name,type\ns,Birch,school',
    'classes.csv': 'sourcedId,title,schoolSourcedId\nc,Owls,s',
    'users.csv': [users, ...names.map((name) => `${name},,student,s,${name},R`)].join('\n'),
    'enrollments.csv': [enrollments, ...names.map((name) => `e${name},,c,${name},student`)].join('\n'),
  });
  const namesNow = async () => (await rosterOf(admin, 'Owls')).students.map(({ firstName }) => firstName);
  await imported(server, admin, bulk(['Ana', 'Bao', 'Eli']));
  await imported(server, admin, {
    'manifest.csv':
      'propertyName,value\noneroster.version,1.1\nfile.orgs,absent\nfile.classes,absent\nfile.users,delta\nfile.enrollments,delta',
    'users.csv': `${users}\nAna,active,student,s,Anita,R\nBao,tobedeleted,student,s,Bao,R\nZoe,active,student,s,Zoe,R`,
    'enrollments.csv': `${enrollments}\neZoe,active,c,Zoe,student`,
  });
  expect(await namesNow()).toEqual(['Anita', 'Eli', 'Zoe']);
  await imported(server, admin, bulk(['Bao', 'Zoe']));
  expect(await namesNow()).toEqual(['Bao', 'Zoe']);
});

test('a student who changes school keeps one record', async () => {
  const { admin } = await aDistrict(server);
  const at = (school) => `School,Class,ID,Name\n${school},Owls,007,Ana Reyes`;
  await imported(server, admin, at('Birch'));
  await imported(server, admin, at('Cedar'));
  expect((await admin.api('GET /api/students')).items).toMatchObject([{ sisId: '007', schoolName: 'Cedar' }]);
});

test('a refused file cannot be applied, and Clever and mail say when they are off', async () => {
  const { admin } = await aDistrict(server);
  const refused = await previewed(server, admin, 'Colour,Shape\nred,round');
  expect(await outcome(applied(server, admin, refused))).toBe('import_not_ready');
  expect(await outcome(admin.api('POST /api/imports/clever'))).toBe('clever_off');
  expect(await outcome(admin.api('POST /api/roster-invitations/mail', { body: {} }))).toBe('mail_off');
});

test('a failure at the last step leaves nothing behind', async () => {
  const { admin } = await aDistrict(server);
  const preview = await previewed(server, admin, aSheet(3));
  await sql`alter table parent_links add constraint breaks check (not from_records) not valid`.execute(server.app.db);
  const result = await applied(server, admin, preview).finally(() =>
    sql`alter table parent_links drop constraint breaks`.execute(server.app.db),
  );
  expect([result.refusal.cause, await totalOf(admin), (await admin.api('GET /api/classes')).total]).toEqual([
    'failed',
    0,
    0,
  ]);
});

test('a sheet with no school needs one in a district of several, and a teacher imports one plain class', async () => {
  const { admin, districtId, schoolId } = await aDistrict(server);
  const { teacher, classId } = await aClass(server, { school: await aSchool(server, { districtId }) });
  expect((await previewed(server, admin, aSheet(1))).refusal.cause).toBe('school_needed');
  await imported(server, admin, aSheet(1), { schoolId });
  const [{ schoolId: landed }] = await server.app.db
    .selectFrom('classes')
    .select('schoolId')
    .where('name', '=', 'Owls')
    .where('schoolId', 'in', server.app.db.selectFrom('schools').select('id').where('districtId', '=', districtId))
    .execute();
  expect(landed).toBe(schoolId);
  expect((await previewed(server, teacher, 'Class,Name\nA,Ana\nB,Leo', { classId })).refusal.cause).toBe(
    'several_classes',
  );
  await expect(previewed(server, teacher, aSheet(1))).rejects.toMatchObject({ code: 'not_found' });
});

test('the template is a sheet whose every column is understood', async () => {
  const { admin } = await aDistrict(server);
  const { headings } = await previewed(server, admin, await (await admin.api('GET /api/roster-template')).text());
  expect(headings).toHaveLength(14);
  expect(headings.filter(({ holds }) => holds === 'ignored')).toEqual([]);
});

test('a sheet may correct a name, but an id that now names another child is refused', async () => {
  const { teacher, classId } = await aClass(server, { parents: 0 });
  await imported(server, teacher, 'ID,Name\n1,Jose Reyes\n2,Bao Tran', { classId });
  const corrected = await imported(server, teacher, 'ID,Name\n1,José Reyes\n2,Bao Le', { classId });
  expect(corrected.plan.changed.students).toBe(2);

  const renumbered = await previewed(server, teacher, 'ID,Name\n1,Ana Ruiz\n2,José Reyes\n3,Bao Le', { classId });
  expect(renumbered.refusal).toEqual({ cause: 'id_reused', value: '1: José R → Ana R' });
  expect((await rosterOf(teacher, '')).students.map(({ firstName }) => firstName)).toEqual(['Bao', 'José']);
});
