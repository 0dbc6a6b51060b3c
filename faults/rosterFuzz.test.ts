import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { filesInUpload } from '../server/src/features/rosters/read/files';
import { readRoster } from '../server/src/features/rosters/read/readRoster';
import { Refused } from '../server/src/features/rosters/read/refusal';
import { aDistrict, applied, aSheet, previewed, zipOf } from '../server/src/testing/rosters';
import { useServer } from '../server/src/testing/server';
import { full, report, seed } from './support/run';

const FILES_EACH = full ? 5_000 : 300;
/** So many of those that were read also go through the database. */
const IMPORTS_EACH = full ? 150 : 8;

const server = useServer();

const sheet = aSheet(4);
const workbook = await writeWorkbook(
  sheet.split('\n').map((row) => row.split(',').map((value) => ({ value }))),
).toBuffer();
const samples: Record<string, Record<string, string>> = {
  'a sheet': { 'roster.csv': sheet },
  'a workbook': Object.fromEntries(
    Object.entries(unzipSync(workbook)).map(([name, bytes]) => [name, strFromU8(bytes)]),
  ),
  OneRoster: {
    'manifest.csv': 'propertyName,value\noneroster.version,1.1\nfile.users,bulk',
    'orgs.csv': 'sourcedId,status,name,type\nd,,District,district\ns,,Maple,school',
    'classes.csv': 'sourcedId,status,title,schoolSourcedId,grades\nc,,Owls,s,02',
    'users.csv': [
      'sourcedId,status,role,orgSourcedIds,givenName,familyName,email,agentSourcedIds,grades',
      'ana,,student,s,Ana,Reyes,,mom,02',
      't,,teacher,s,Dana,Cole,dana@school.example,,',
      'mom,,parent,s,Rosa,Reyes,rosa@home.example,ana,',
    ].join('\n'),
    'enrollments.csv':
      'sourcedId,classSourcedId,userSourcedId,role,endDate\n1,c,ana,student,2090-06-01\n2,c,t,teacher,',
  },
  Clever: {
    'schools.csv': 'School_id,School_name\n1,Maple',
    'teachers.csv': 'School_id,Teacher_id,First_name,Last_name,Teacher_email\n1,7,Dana,Cole,dana@school.example',
    'students.csv':
      'School_id,Student_id,First_name,Last_name,Grade,Contact_relationship,Contact_name,Contact_email\n1,8,Ana,Reyes,2,Mother,Rosa,rosa@home.example',
    'sections.csv': 'School_id,Section_id,Teacher_id,Name\n1,c,7,Owls',
    'enrollments.csv': 'School_id,Section_id,Student_id\n1,c,8',
  },
};

const awkward = fc.oneof(
  fc.constantFrom('', '"', '""', ',', ';', '\t', '\n', '\r', '\0', '\ufeff', '\u200b', '\u0301', '😀', 'ß', '<', '&'),
  fc.constantFrom(
    '__proto__',
    'constructor',
    'delta',
    'tobedeleted',
    '-1',
    '1e999',
    '99999999999',
    '31/31/31',
    '0000-00-00',
  ),
  fc.constantFrom('ana', 'mom', 't', 's', 'c', '7', '8', '00001', 'dana@school.example', 'x'.repeat(9_000)),
  fc.string({ unit: 'binary', maxLength: 8 }),
);
const anywhere = fc.nat();

/** Changes words and separators in the files, and then sometimes bytes of the upload itself. */
function spoiled(files: Record<string, string>): fc.Arbitrary<Buffer> {
  const names = Object.keys(files);
  const edits = fc.array(fc.tuple(fc.constantFrom(...names), anywhere, awkward), { minLength: 1, maxLength: 4 });
  const flips = fc.oneof(fc.constant([]), fc.constant([]), fc.array(fc.tuple(anywhere, fc.nat(255)), { maxLength: 5 }));
  return fc
    .noBias(fc.tuple(edits, flips, fc.option(anywhere, { freq: 2 }), fc.nat(4)))
    .map(([edits, flips, end, luck]) => {
      const edited = { ...files };
      for (const [name, at, text] of edits) {
        const parts = edited[name].split(/([,\n<>"])/);
        edited[name] = parts.with(at % parts.length, text).join('');
      }
      const bytes = Buffer.from(names.length === 1 ? edited[names[0]] : zipOf(edited));
      for (const [at, byte] of flips) bytes[at % bytes.length] = byte;
      return end === null || luck > 0 ? bytes : bytes.subarray(0, end % bytes.length);
    });
}

test.each(Object.keys(samples))('%s, spoiled, is read or refused with a cause', async (kind) => {
  const outcomes = { read: 0, refused: 0, imported: 0 };
  for (const bytes of fc.sample(spoiled(samples[kind]), { seed, numRuns: FILES_EACH })) {
    const failure = await filesInUpload('roster.csv', bytes)
      .then((files) => readRoster(files, { asOf: '2027-01-15' }))
      .then(
        () => undefined,
        (error) => error,
      );
    if (failure && !(failure instanceof Refused))
      expect.soft(failure.stack, bytes.toString('base64').slice(0, 400)).toBe('');
    outcomes[failure ? 'refused' : 'read'] += 1;
    if (failure || outcomes.imported === IMPORTS_EACH) continue;

    outcomes.imported += 1;
    const { admin } = await aDistrict(server);
    let job = await previewed(server, admin, bytes);
    if (job.status === 'previewed') job = await applied(server, admin, job, { confirmWithdrawals: true });
    expect
      .soft(`${job.status} ${job.refusal?.cause}`, JSON.stringify(job.reading))
      .toMatch(/^applied|^refused (?!failed)/);
  }
  expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(0);
  report(`roster fuzz, ${kind}`, outcomes);
});
