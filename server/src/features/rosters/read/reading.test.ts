import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { zipOf } from '../../../testing/rosters';
import { jsonReport } from '../report';
import { filesInUpload } from './files';
import { readRoster } from './readRoster';

async function read(content, options = {}) {
  const bytes = Buffer.from(typeof content === 'string' || content instanceof Uint8Array ? content : zipOf(content));
  const roster = await readRoster(await filesInUpload('roster.csv', bytes), { asOf: '2027-01-15', ...options });
  return JSON.parse(jsonReport(roster, null, false));
}
const refusalOf = (content, options) =>
  read(content, options).then(
    () => 'read',
    (error) => error.refusal ?? error,
  );
const causes = ({ problems }) => problems.map(({ file, row, cause }) => `${file}:${row} ${cause}`);

describe('a plain sheet', () => {
  const rows = [
    [
      'School',
      'Class',
      'Teacher',
      'Student ID',
      'First name',
      'Last name',
      'Grade',
      'Guardian name',
      'Guardian email',
      'Guardian language',
    ],
    ['Maple', 'Owls', 'Dana Cole', '00123', 'José', 'Núñez', '2', 'Rosa Núñez', 'rosa@home.example', 'Spanish'],
    ['Maple', 'Owls', 'Dana Cole', '00124', '=Ana', '<script>', '2', 'Minh Tran', 'minh@home.example', 'vi'],
  ];
  const joined = (separator = ',', lineEnd = '\n', lines = rows) =>
    lines.map((cells) => cells.join(separator)).join(lineEnd);

  test('keeps ids and names exactly, and only the initial of a last name', async () => {
    const { counts, records, problems } = await read(joined());
    expect([counts, problems]).toEqual([
      { schools: 1, classes: 1, teachers: 1, students: 2, guardians: 2, enrollments: 2 },
      [],
    ]);
    expect(records.students).toMatchObject([
      { firstName: 'José', lastInitial: 'N', sisId: '00123' },
      { firstName: '=Ana' },
    ]);
    expect(records.guardians.map(({ language }) => language)).toEqual(['es', 'vi']);
    expect(JSON.stringify(records.students)).not.toContain('Núñez');
  });

  test.each([
    ['a byte-order mark and CRLF', () => `\ufeff${joined(',', '\r\n')}\r\n`],
    ['bare CR', () => joined(',', '\r')],
    ['semicolons', () => joined(';')],
    ["Excel's separator line", () => `sep=;\r\n${joined(';')}`],
    ['UTF-16 with tabs', () => Buffer.from(`\ufeff${joined('\t')}`, 'utf16le')],
    ['Windows-1252', () => Buffer.from(joined(), 'latin1')],
    ['decomposed accents', () => joined().normalize('NFD')],
    ['a title and empty rows', () => `Maple Elementary class lists\n\n${joined(',', '\n,,,\n\n')}`],
    [
      'other letter case',
      () => joined(',', '\n', [rows[0].map((cell) => cell.toUpperCase().replace(' ', '_')), ...rows.slice(1)]),
    ],
    [
      'quotes and spaces',
      () =>
        joined(
          ', ',
          '\n',
          rows.map((cells) => cells.map((cell) => `"${cell} "`)),
        ),
    ],
    ['a class named once', () => joined(',', '\n', [rows[0], rows[1], ['', '', '', ...rows[2].slice(3)]])],
    [
      'a stray stop and full-width letters',
      () => joined(',', '\n', [rows[0], rows[1], ['Maple.', 'Ｏｗｌｓ', ...rows[2].slice(2)]]),
    ],
    ['a zip', () => zipOf({ 'lists/class.csv': joined(), '__MACOSX/lists/._class.csv': 'junk' })],
    [
      'a workbook',
      () =>
        writeWorkbook([
          [{ value: 'Class lists' }],
          ...rows.map((cells) => cells.map((value) => ({ value }))),
        ]).toBuffer(),
    ],
  ])('reads the same with %s', async (_name, variant) => {
    expect(await read(await variant())).toEqual(await read(joined()));
  });

  test('one name column is enough, in either order', async () => {
    const { records } = await read('Student\nAna Reyes\n"Tran, Bao"');
    expect(records.students).toMatchObject([
      { firstName: 'Ana', lastInitial: 'R' },
      { firstName: 'Bao', lastInitial: 'T' },
    ]);
  });

  test('a number is the same id, grade or room however a spreadsheet formats it', async () => {
    const sheet = (...numbers) => read(`ID;Grade;Room;Student\n${numbers.join(';')};Ana Reyes`);
    const plain = await sheet('1204551', '2', '101');
    expect(plain.records.students).toMatchObject([{ sisId: '1204551', grade: '2' }]);
    expect(await sheet('1204551.0', '2.0', '101.0')).toEqual(plain);
    expect(await sheet('1,204,551.00', '２', '101')).toEqual(plain);
  });

  test('an id that a spreadsheet rounded is refused by its row', async () => {
    expect(await refusalOf('ID,Student\n12E4,Bao Tran\n1.20455E+11,Ana Reyes')).toMatchObject({
      cause: 'id_rounded',
      value: 'roster.csv:3, 1.20455E+11',
    });
  });

  test('a row of totals is not a student', async () => {
    const list = 'Student\nAna Reyes\nTotali Bao';
    expect((await read(list)).counts.students).toBe(2);
    expect(await read(`${list}\nTotal: 2 students`)).toEqual(await read(list));
  });

  test('curly apostrophes and dashes make no other student, class or teacher', async () => {
    const pairsIn = async (row) => {
      const { enrollments, teaching } = (await read(`Class,Teacher,Student\n${row}`)).records;
      return [...enrollments, ...teaching];
    };
    const straight = await pairsIn("K-1,Tom O'Berg,Ana O'Neil");
    expect(straight).toHaveLength(2);
    expect(await pairsIn('K–1,Tom O’Berg,Ana O’Neil')).toEqual(straight);
  });

  test('a faulty row is named, and the others are read', async () => {
    const result = await read('ID,First name,Last name,Parent email\n1,Ana,R,nope\n2,,T,\n1,Leo,S,\n3,Eli,C,');
    expect(causes(result)).toEqual([
      'roster.csv:2 bad_email',
      'roster.csv:3 missing_value',
      'roster.csv:4 conflicting_id',
    ]);
    expect(result.counts.students).toBe(2);
  });

  test('unknown headings are refused until the user says what they hold', async () => {
    expect(await refusalOf('Kiddo,Nest\nAna R,Owls')).toMatchObject({ cause: 'no_name_column' });
    expect((await read('Kiddo,Nest\nAna R,Owls', { columns: ['fullName', 'class'] })).counts).toMatchObject({
      students: 1,
      classes: 1,
    });
  });

  test.each([
    ['', 'not_a_roster'],
    ['%PDF-1.7', 'unsupported_format'],
    [zipOf({ 'a.csv': 'Name\nAna' }).subarray(0, 40), 'damaged_file'],
    ['Name,Class\n"Ana,Owls\nLeo,Owls', 'unclosed_quote'],
  ])('refuses what cannot be read whole (%#)', async (content, cause) => {
    expect(await refusalOf(content)).toMatchObject({ cause });
  });
});

describe('OneRoster', () => {
  const shared = {
    'orgs.csv': 'sourcedId,status,name,type\nd,,District,district\ns,,Maple,school',
    'classes.csv': 'sourcedId,status,title,schoolSourcedId\nc,,Owls,s',
    'enrollments.csv':
      'sourcedId,status,classSourcedId,userSourcedId,role,endDate\n1,,c,ana,student,2026-12-01\n2,,c,ana,student,\n3,,c,leo,student,2027-01-15\n4,,c,t,teacher,',
  };
  const people = [
    ['ana', 'student', 'Ana', 'mom,gran'],
    ['leo', 'student', 'Leo', ''],
    ['t', 'teacher', 'Dana', ''],
    ['mom', 'parent', 'Rosa', ''],
    ['dad', 'guardian', 'Luis', 'ana'],
    ['gran', 'relative', 'Inez', ''],
  ];
  const v11 = {
    ...shared,
    'users.csv': [
      'sourcedId,status,role,orgSourcedIds,givenName,familyName,agentSourcedIds,password',
      ...people.map(([id, role, name, agents]) => `${id},,${role},s,${name},Reyes,"${agents}",hunter2`),
    ].join('\n'),
  };
  const v12 = {
    ...shared,
    'manifest.csv': 'propertyName,value\noneroster.version,1.2\nfile.users,bulk',
    'users.csv': [
      'sourcedId,status,givenName,familyName,agentSourcedIds',
      ...people.map(([id, , name, agents]) => `${id},,${name},Reyes,"${agents}"`),
    ].join('\n'),
    'roles.csv': [
      'sourcedId,status,userSourcedId,role,orgSourcedId',
      ...people.map(([id, role]) => `r${id},,${id},${role},s`),
    ].join('\n'),
  };

  test.each([
    ['1.1', v11],
    ['1.2', v12],
  ])('%s skips what has ended, and links only parents and guardians', async (_version, files) => {
    const result = await read(files);
    expect(result).toMatchObject({
      counts: { schools: 1, classes: 1, teachers: 1, students: 2, guardians: 2, enrollments: 1 },
      skipped: { endedEnrollments: 1, otherContacts: 1 },
      problems: [],
    });
    expect(JSON.stringify(result)).not.toContain('hunter2');
    expect((await read(files, { asOf: '2027-01-14' })).counts.enrollments).toBe(2);
  });

  test("a student's mistyped role is named, and an administrator's place in a class is passed over", async () => {
    const enrollments = 'classSourcedId,userSourcedId,role\nc,ana,studnet\nc,t,administrator\nc,leo,aide';
    expect(causes(await read({ ...v11, 'enrollments.csv': enrollments }))).toEqual(['enrollments.csv:2 role_mismatch']);
  });

  test('a date that may be past or future is named, and one that cannot is read', async () => {
    const ending = (date) =>
      read({ ...v11, 'enrollments.csv': `classSourcedId,userSourcedId,role,endDate\nc,ana,student,${date}` });
    expect(causes(await ending('01/02/2027'))).toEqual(['enrollments.csv:2 ambiguous_date']);
    for (const date of ['6/15/2027', '15.06.2027', 'Jun 15 2027'])
      expect((await ending(date)).counts.enrollments, date).toBe(1);
  });

  test('a set with a file missing, or of another standard, is never half read', async () => {
    const { 'enrollments.csv': _, ...partial } = v11;
    expect(await refusalOf(partial)).toEqual({ cause: 'missing_file', value: 'enrollments.csv' });
    expect(await refusalOf(v11['users.csv'])).toMatchObject({ cause: 'missing_file' });
    expect(await refusalOf({ ...v12, 'relationships.csv': 'userSourcedId' })).toEqual({
      cause: 'unsupported_format',
      value: 'Microsoft School Data Sync',
    });
  });
});

test("Clever's files repeat a student for each contact, and a teacher's id may equal a student's", async () => {
  const result = await read({
    'Schools.csv': 'school_id,School_name\n1,Maple',
    'teachers.csv': 'School_id,Teacher_id,First_name,Last_name\n1,7,Dana,Cole',
    'students.csv':
      'School_id,Student_id,First_name,Last_name,Contact_relationship,Contact_type,Contact_name\n1,7,Ana,Reyes,Mother,,Rosa\n1,7,Ana,Reyes,Grandparent,Emergency,Inez\n1,7,Ana,Reyes,,Parent/Guardian,Luis',
    'sections.csv': 'School_id,Section_id,Teacher_id,Teacher_2_id,Course_name,Period\n1,c,7,7,Math,2',
    'enrollments.csv': 'School_id,Section_id,Student_id\n1,c,7\n1,c,8',
  });
  expect(result).toMatchObject({
    counts: { teachers: 1, students: 1, guardians: 2, enrollments: 1 },
    skipped: { otherContacts: 1 },
    records: { classes: [{ name: 'Math 2' }] },
  });
  expect(causes(result)).toEqual(['enrollments.csv:3 unknown_person']);
});
