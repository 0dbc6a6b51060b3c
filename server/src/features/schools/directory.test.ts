import { beforeAll, expect, test } from 'vitest';
import { aPerson } from '../../testing/people';
import { outcome } from '../../testing/refusal';
import { aDistrict, imported } from '../../testing/rosters';
import { bar } from '../../testing/safety';
import { onPostgres, useServer } from '../../testing/server';
import { lockWaits } from '../../testing/stored';
import { grantRole } from '../accounts/users';

const server = useServer();

const SHEET = [
  'Class,Teacher,Teacher email,Student ID,First name,Last name,Guardian name',
  ...Array.from(
    { length: 60 },
    (_, n) => `Room ${n},Teacher ${n},t${n}@school.example,${9000 + n},Child${n},Reyes,Parent ${n}`,
  ),
  'Émeraude,Zoë Ávila,zoe@school.example,A_7%,Ánh Thư,Trần,Dana Wu',
  'Émeraude,Zoë Ávila,zoe@school.example,B\\7,小明,王,王芳',
  'Émeraude,Zoë Ávila,zoe@school.example,X8,أحمد,حسن,مُصْطَفَى حسن',
].join('\n');

let district: Awaited<ReturnType<typeof aDistrict>>;
beforeAll(async () => {
  // Another district's rows lie between this one's in every index.
  await imported(server, (await aDistrict(server)).admin, SHEET);
  district = await aDistrict(server);
  await imported(server, district.admin, SHEET);
});

const nameOf = ({ name, firstName }) => name ?? firstName;
const found = async ({ api }, list, search) => (await api(`GET /api/${list}`, { query: { search } })).items.map(nameOf);

test.each([
  ['students', '', 63],
  ['students', 'c', 60],
  ['students', 'child', 60],
  ['students', 'parent', 60],
  ['classes', '', 61],
  ['classes', 'teacher', 60],
  ['staff', '', 63],
  ['staff', 'teacher', 60],
])("a district admin pages through %s with '%s' as a principal does, uncounted", async (list, search, total) => {
  const { admin, principal } = district;
  const pagesOf = ({ api }) =>
    Promise.all([0, 50].map((offset) => api(`GET /api/${list}`, { query: { search, offset } })));
  const [pages, counted] = [await pagesOf(admin), await pagesOf(principal)];
  expect(pages.map((page) => [page.items.length, page.total])).toEqual([
    [50, null],
    [total - 50, total],
  ]);
  const inSchool = pages.flatMap(({ items }) => items.map(nameOf)).filter((name) => name !== admin.name);
  expect(counted.flatMap(({ items }) => items.map(nameOf))).toEqual(inSchool);
  expect(counted.map((page) => page.total)).toEqual([inSchool.length, inSchool.length]);
  const numbers = inSchool.flatMap((name) => /^(?:Child|Room |Teacher )(\d+)$/.exec(name)?.[1] ?? []);
  expect(numbers.map(Number)).toEqual([...Array(60).keys()]);
});

test.each([
  ['students', 'NH THU', ['Ánh Thư']],
  ['students', 'thư trần', ['Ánh Thư']],
  ['students', 'Thư Trần'.normalize('NFD'), ['Ánh Thư']],
  ['students', 'Trần, Ánh Thư', ['Ánh Thư']],
  ['students', 'ánh  thư  trần', ['Ánh Thư']],
  ['students', '王小明', ['小明']],
  ['students', '小明', ['小明']],
  ['students', 'احمد حسن', ['أحمد']],
  ['adults', 'مصطفي', ['مُصْطَفَى حسن']],
  ['students', 'ild17', ['Child17']],
  ['students', '017', ['Child17']],
  ['students', '明', ['小明']],
  ['students', '%', ['Ánh Thư']],
  ['students', '_7%', ['Ánh Thư']],
  ['students', 'b\\7', ['小明']],
  ['students', 'r 9017', []],
  ['students', 'wu', ['Ánh Thư']],
  ['students', '王芳', ['小明']],
  ['students', 'arent', []],
  ['adults', 'ANA W', ['Dana Wu']],
  ['adults', 'avila', ['Zoë Ávila']],
  ['adults', '芳', ['王芳']],
  ['classes', 'emer', ['Émeraude']],
  ['classes', 'zoe a', ['Émeraude']],
  ['classes', 'room 17 school', ['Room 17']],
  ['staff', 'ZOE', ['Zoë Ávila']],
  ['staff', 'teacher 17 school', ['Teacher 17']],
])("searching %s for '%s' finds %j", async (list, search, names) => {
  for (const who of [district.admin, district.principal]) expect(await found(who, list, search)).toEqual(names);
});

test("a student's adults are listed for their own school's administration alone", async () => {
  const { admin, principal } = district;
  const [{ id: studentId }] = (await admin.api('GET /api/students', { query: { search: 'anh' } })).items;
  const listedFor = async ({ api }) => (await api('GET /api/adults', { query: { studentId } })).items.map(nameOf);
  const others = await aDistrict(server);
  for (const who of [admin, principal]) expect(await listedFor(who)).toEqual(['Dana Wu']);
  for (const who of [others.admin, others.principal]) expect(await outcome(listedFor(who))).toBe('not_found');
});

test('staff are ordered and found by the name that they have now', async () => {
  const { admin, principal } = await aDistrict(server);
  await principal.api('PATCH /api/me', { body: { name: 'Ábel Cho' } });
  expect(await found(admin, 'staff', '')).toEqual(['Ábel Cho', admin.name]);
  expect(await found(admin, 'staff', 'abel')).toEqual(['Ábel Cho']);
  expect(await found(admin, 'staff', principal.identifier)).toEqual(['Ábel Cho']);
  expect(await found(admin, 'staff', principal.name)).toEqual([]);
});

test.runIf(onPostgres)('a position that is given during a change of name is found by the new name', async () => {
  const { admin, principal, schoolId } = await aDistrict(server);
  const { renaming } = await server.app.write(async (change) => {
    await grantRole(change, principal.id, { role: 'teacher', schoolId });
    let renamed = false;
    const renaming = principal.api('PATCH /api/me', { body: { name: 'Bea Lund' } }).then(() => (renamed = true));
    await expect.poll(async () => renamed || (await lockWaits(server)) > 0, { timeout: 20_000 }).toBe(true);
    return { renaming };
  });
  await renaming;
  expect(await found(admin, 'staff', 'lund')).toEqual(['Bea Lund', 'Bea Lund']);
});

test('a district admin who is barred from a child finds them in no way', async () => {
  const { admin, districtId, schoolId } = district;
  const barred = await aPerson(server, { role: 'district_admin', districtId });
  await server.app.db.insertInto('threads').values({ parentId: barred.id, schoolId }).execute();
  const [child] = (await admin.api('GET /api/students', { query: { search: 'anh' } })).items;
  await bar(admin, barred, child.id);
  for (const search of ['', 'an', 'anh', 'dana']) {
    expect(await found(admin, 'students', search)).toContain('Ánh Thư');
    expect(await found(barred, 'students', search)).not.toContain('Ánh Thư');
  }
});
