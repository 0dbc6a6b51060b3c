import { beforeAll, beforeEach, expect, test } from 'vitest';
import { browse } from '../../testing/providers';
import { outcome } from '../../testing/refusal';
import { aDistrict, applied, imported, settled } from '../../testing/rosters';
import { useServer } from '../../testing/server';
import { begin, signOnWith, useProviders } from '../../testing/signOn';

const providers = useProviders();
const server = useServer(() => providers.clever.settings);

const student = (first) => ({
  id: `c-${first}`,
  name: { first, last: 'Reyes' },
  roles: { student: { school: 's1', sis_id: first.toLowerCase(), grade: '2' } },
});
const tie = (first, relationship, type) => ({ student: `c-${first}`, relationship, type });
const data = {
  schools: [{ id: 's1', name: 'Birch', sis_id: '1' }],
  terms: [{ id: 'old', end_date: '2020-06-01' }],
  users: [
    {
      id: 'c-dana',
      email: 'dana@school.example',
      name: { first: 'Dana', last: 'Cole' },
      roles: { teacher: { school: 's1', sis_id: '7' }, staff: {} },
    },
    { id: 'c-clerk', email: 'dana@school.example', name: { first: 'Kim', last: 'Oh' }, roles: { staff: {} } },
    ...['Ana', 'Bao', 'Eli', 'Leo', 'Zoe'].map(student),
    {
      id: 'c-rosa',
      name: { last: 'Rosa Reyes' },
      roles: {
        contact: { student_relationships: [tie('Ana', 'Parent', 'Primary'), tie('Bao', 'Aunt/Uncle', 'Emergency')] },
      },
    },
  ],
  sections: [
    {
      id: 'x1',
      sis_id: 'owls',
      name: 'Owls',
      school: 's1',
      teachers: ['c-dana'],
      students: ['c-Ana', 'c-Bao', 'c-Eli', 'c-Leo'],
    },
    {
      id: 'x2',
      sis_id: 'past',
      name: 'Past',
      school: 's1',
      term_id: 'old',
      teacher: null,
      teachers: [],
      students: ['c-Zoe'],
    },
  ],
};

let admin;
const sync = async () => settled(server, admin, await admin.api('POST /api/imports/clever'));
beforeAll(async () => {
  ({ admin } = await aDistrict(server));
  providers.clever.data = data;
  await applied(server, admin, await sync());
});
beforeEach(() => {
  Object.assign(providers.clever, { state: 'success', faults: [], calls: [], person: 'c-dana' });
});

test('a sync follows every page, waits out a rate limit and a fault, and links only guardians', async () => {
  providers.clever.faults = [429, 503];
  expect(await sync()).toMatchObject({
    reading: {
      counts: { schools: 1, classes: 2, teachers: 1, students: 5, guardians: 1, enrollments: 4 },
      skipped: { endedEnrollments: 1, otherContacts: 1 },
      problems: [],
    },
    plan: { added: { students: 0 }, withdrawn: { enrollments: 0 } },
  });
});

test("a sync and Clever's files agree on who is who", async () => {
  const { plan } = await imported(server, admin, {
    'schools.csv': 'School_id,School_name\n1,Birch',
    'teachers.csv': 'School_id,Teacher_id,First_name,Last_name\n1,7,Dana,Cole',
    'students.csv': `School_id,Student_id,First_name,Last_name\n${['Ana', 'Bao', 'Eli', 'Leo'].map((name) => `1,${name.toLowerCase()},${name},Reyes`).join('\n')}`,
    'sections.csv': 'School_id,Section_id,Teacher_id,Name\n1,owls,7,Owls',
    'enrollments.csv': `Section_id,Student_id\n${['ana', 'bao', 'eli', 'leo'].map((id) => `owls,${id}`).join('\n')}`,
  });
  expect(Object.values(plan.added)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('a refusal is not retried, and neither it nor a paused district gives half a roster', async () => {
  providers.clever.faults = [401];
  expect([(await sync()).refusal, providers.clever.calls.length]).toEqual([
    { cause: 'clever_failed', value: 'status 401' },
    1,
  ]);
  providers.clever.state = 'paused';
  expect((await sync()).refusal.cause).toBe('clever_paused');
});

test('a teacher and a student are matched to the roster by id, and nobody by address', async () => {
  expect(await (await signOnWith(server, 'clever'))('GET /api/me')).toMatchObject({
    name: 'Dana Cole',
    role: 'teacher',
    email: null,
    classes: [{ name: 'Owls' }],
  });
  expect((await admin.api('GET /api/staff', { query: { search: 'Dana' } })).items).toMatchObject([
    { status: 'active' },
  ]);
  providers.clever.person = 'c-Ana';
  expect(await (await signOnWith(server, 'clever'))('GET /api/me')).toMatchObject({ name: 'Ana R.', role: 'student' });
  providers.clever.person = 'c-clerk';
  expect(await outcome(signOnWith(server, 'clever'))).toBe('not_on_roster');
});

test.each([{ district: 'another' }, { authorized_by: 'teacher' }])('a login with %o is refused', async (wrong) => {
  const { me } = providers.clever;
  providers.clever.me = { ...me, ...wrong };
  expect(await outcome(signOnWith(server, 'clever'))).toBe('sign_on_failed');
  providers.clever.me = me;
});

test("a login from Clever's portal drops its code and starts over, with no page between", async () => {
  const { answer, cookies, visited } = await browse(
    `${server.url}/api/sign-on/clever/callback?code=unasked&scope=read`,
  );
  expect(visited[1]).toMatch(/\/oauth\/authorize\?.*state=/);
  const headers = { cookie: cookies, 'content-type': 'application/json' };
  const { token } = await (
    await fetch(`${server.url}/api/sign-on/finish`, { method: 'POST', headers, body: JSON.stringify({ answer }) })
  ).json();
  expect((await server.as(token)('GET /api/me')).name).toBe('Dana Cole');
});

test('a callback that arrives twice still signs in', async () => {
  const { url, secret } = await begin(server, 'clever', 'app');
  const { answer } = await browse((await browse(url)).visited.at(-1));
  expect(await outcome(server.anonymous('POST /api/sign-on/finish', { body: { answer, secret } }))).toBe('allowed');
});
