import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { DAY, HOUR } from '../../platform/clock';
import { announce, aSlip, attachPdf, note, sign } from '../../testing/announcements';
import { upload } from '../../testing/content';
import { exported, hold, liftHold, positionOf, recordOf } from '../../testing/exports';
import { aClass, aPerson, aSchool, join, noticesOf, revoke, signedIn } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { bar, report } from '../../testing/safety';
import { useServer } from '../../testing/server';
import { isOnDisk, tablesHolding } from '../../testing/stored';

const server = useServer();
const TODAY = '2028-05-01';
beforeEach(() => server.clock.set(`${TODAY}T14:00:00Z`));

const sheetOf = ({ read }, name) => parse(read(`sheets/${name}.csv`), { columns: true, bom: true });
const notesOf = async ({ api }, query = {}) => (await api('GET /api/attendance-notes', { query })).items;

async function aSchoolWithStaff() {
  const room = await aClass(server);
  const { schoolId, districtId } = room;
  return {
    ...room,
    principal: await aPerson(server, { role: 'principal', schoolId }),
    office: await aPerson(server, { role: 'office', schoolId }),
    admin: await aPerson(server, { role: 'district_admin', districtId }),
  };
}

test("a student's record has each slip as it was signed and each note, and a guardian's copy only their own", async () => {
  const room = await aSchoolWithStaff();
  const { parent: mother, teacher, principal, classId } = room;
  const father = await join(await aPerson(server), room, { studentId: mother.studentId });
  const neighbour = await join(await aPerson(server), room, { firstName: 'Bao' });
  const trip = await announce(teacher, { classIds: [classId], ask: aSlip });
  await sign(mother, trip, { replies: ['Peanuts'], signedName: 'Rosa Reyes' });
  server.clock.advance(60_000);
  await sign(father, trip, { allowed: false, signedName: 'Luis Reyes' });
  await sign(neighbour, trip, { replies: ['Shellfish'] });
  await note(mother, TODAY, { kind: 'pickup', time: '13:30', reason: 'appointment', pickupBy: 'Aunt Eva' });
  await teacher.api('DELETE /api/stories/:storyId', { params: { storyId: trip.id } });

  const signed = { Wording: 'Zoo trip\nWe leave at nine.\nAny allergies?', Student: 'Child0 R.' };
  const hers = { ...signed, Date: `${TODAY} 10:00`, Answer: 'Yes\nPeanuts', 'Signed as': 'Rosa Reyes' };
  const his = { ...signed, Answer: 'No', 'Signed as': 'Luis Reyes' };
  const pickup = {
    Date: `${TODAY} 13:30`,
    Note: 'Early pickup, Appointment',
    'Picked up by': 'Aunt Eva',
    Status: 'Waiting',
  };
  const [whole, copy, own] = [
    await recordOf(principal, mother),
    await recordOf(principal, mother, { guardianId: father.id }),
    await exported(mother, 'POST /api/me/exports'),
  ];
  expect([whole, copy, own].map((zip) => sheetOf(zip, 'slips'))).toMatchObject([[hers, his], [his], [hers]]);
  expect([whole, copy, own].map((zip) => sheetOf(zip, 'absence-notes'))).toMatchObject([[pickup], [], [pickup]]);
});

test("an announcement that is only a title is in its author's data and in their staff records", async () => {
  const { principal, admin, schoolId } = await aSchoolWithStaff();
  await announce(principal, { schoolId, title: 'No school on Monday', text: '' });
  const params = { positionId: await positionOf(admin, principal) };
  for (const zip of [
    await exported(principal, 'POST /api/me/exports'),
    await exported(admin, 'POST /api/staff/:positionId/exports', { params, body: { from: TODAY, to: TODAY } }),
  ])
    expect(sheetOf(zip, 'stories')).toMatchObject([{ Title: 'No school on Monday' }]);
});

test("a photo in a school's announcement is reported to the school, and taken down by editors alone", async () => {
  const { principal, office, teacher, parent, schoolId } = await aSchoolWithStaff();
  const [first, second] = [await upload(office, { schoolId }), await upload(office, { schoolId })];
  await announce(office, { schoolId, text: '', photos: [{ id: first.id }, { id: second.id }] });
  const takeDown = ({ api }) => api('DELETE /api/photos/:photoId', { params: { photoId: first.id } });
  for (const reader of [teacher, parent]) expect(await refusalOf(takeDown(reader))).toEqual(NOT_FOUND);
  await takeDown(principal);

  const reportId = await report(parent, 'photo', second.id);
  await principal.api('PUT /api/reports/:reportId/outcome', { params: { reportId }, body: { outcome: 'removed' } });
  expect((await parent.api('GET /api/stories')).items).toMatchObject([
    { announcement: { title: 'Zoo trip' }, photos: [] },
  ]);
  for (const photo of [first, second]) expect(await isOnDisk(server, photo)).toBe(false);
});

test("a restriction ends the adult's coming notes, answers and to-dos for that child, and not for a sibling", async () => {
  const room = await aSchoolWithStaff();
  const { parent, teacher, office, classId } = room;
  const sibling = await join(parent, room, { firstName: 'Leo' });
  const [signed, open] = [
    await announce(teacher, { classIds: [classId], ask: aSlip }),
    await announce(teacher, { classIds: [classId], ask: aSlip }),
  ];
  await sign(parent, signed, { replies: ['Peanuts'] });
  await note(parent, '2028-04-28');
  const noteId = await note(parent, TODAY, { kind: 'pickup', pickupBy: 'A friend' });
  await office.api('PUT /api/attendance-notes/:noteId/confirmation', { params: { noteId } });
  await note(parent, TODAY, { kind: 'late' });
  await note(sibling, TODAY);

  await bar(office, parent, parent.studentId);
  expect(await notesOf(office)).toMatchObject([
    { id: noteId, withdrawn: true },
    { child: { firstName: 'Leo' }, withdrawn: false },
  ]);
  expect(await notesOf(office, { day: '2028-04-28' })).toMatchObject([{ withdrawn: false }]);
  expect(await noticesOf(server, office)).toContain('attendance_note_withdrawn');
  const { counts } = await teacher.api('GET /api/stories/:storyId/answers', { params: { storyId: signed.id } });
  expect(counts).toMatchObject({ yes: 0, missing: 2 });
  const { items } = await parent.api('GET /api/todo');
  expect(items).toMatchObject([{ children: [{ firstName: 'Leo' }] }, { children: [{ firstName: 'Leo' }] }]);
  for (const attempt of [() => sign(parent, open), () => note(parent, TODAY)])
    expect(await refusalOf(attempt())).toEqual(NOT_FOUND);
  expect((await exported(parent, 'POST /api/me/exports')).text).not.toMatch(/Peanuts|A friend/);
});

test("barred staff do not read the child's notes, and a removed guardian's note is withdrawn", async () => {
  const room = await aSchoolWithStaff();
  const { parent, teacher, office, principal } = room;
  for (const barred of [office, teacher]) await bar(principal, barred, parent.studentId);
  await note(parent, TODAY, { kind: 'pickup' });
  for (const barred of [office, teacher]) {
    expect(await notesOf(barred)).toEqual([]);
    expect(await noticesOf(server, barred)).not.toContain('attendance_note');
  }
  expect(await notesOf(principal)).toHaveLength(1);
  await revoke({ ...room, teacher: principal }, parent);
  expect(await notesOf(principal)).toEqual([]);
});

test('an urgent alert and an export of answers are in the audit log, once each', async () => {
  const { principal, admin, schoolId } = await aSchoolWithStaff();
  const logged = async (kind) => (await admin.api('GET /api/audit', { query: { kind } })).items;
  const slip = await announce(principal, { schoolId, ask: aSlip });
  const { id } = await announce(principal, { schoolId, urgent: true });
  await announce(principal, { id, schoolId, urgent: true });
  await announce(admin, { wholeDistrict: true, urgent: true });
  await principal.api('GET /api/stories/:storyId/answers.csv', { params: { storyId: slip.id } });
  expect(await logged('alerts')).toMatchObject([{ actorName: admin.name }, { actorName: principal.name }]);
  expect(await logged('exports')).toMatchObject([{ action: 'answers_exported', actorName: principal.name }]);
});

test("retention takes a year's announcements, files, answers and notes, and a hold keeps its student's", async () => {
  const room = await aSchoolWithStaff();
  const { parent, teacher, principal, admin, classId, schoolId, districtId } = room;
  const held = (await aClass(server, { school: room })).parent;
  await aSchool(server, { districtId });
  const files = [await attachPdf(teacher), await attachPdf(admin), await upload(admin, { schoolId })];
  const heldFile = await attachPdf(principal);
  const [ofClass, deleted, ofDistrict, ofSchool] = [
    await announce(teacher, { classIds: [classId], title: 'numbat', ask: aSlip, attachmentIds: [files[0].id] }),
    await announce(teacher, { classIds: [classId], title: 'numbat again', ask: aSlip }),
    await announce(admin, {
      wholeDistrict: true,
      title: 'numbat',
      ask: aSlip,
      attachmentIds: [files[1].id],
      photos: [{ id: files[2].id }],
    }),
    await announce(principal, { schoolId, title: 'wombat', ask: aSlip, attachmentIds: [heldFile.id] }),
  ];
  for (const post of [ofClass, deleted, ofDistrict, ofSchool]) await sign(parent, post, { replies: ['numbat'] });
  await teacher.api('DELETE /api/stories/:storyId', { params: { storyId: deleted.id } });
  await sign(held, ofSchool, { replies: ['wombat'] });
  await note(parent, TODAY, { kind: 'pickup', pickupBy: 'numbat' });
  await note(held, TODAY, { kind: 'pickup', pickupBy: 'wombat' });
  await hold(admin, held);
  expect(await principal.api('GET /api/me/deletion')).toMatchObject({ held: true });
  await admin.api('POST /api/year-end', { body: {} });
  await admin.api('PUT /api/district/retention', { body: { years: 1 } });

  server.clock.advance(2 * DAY);
  const next = await aClass(server, { school: room, parents: 0 });
  const current = await join(parent, next, { firstName: 'Leo' });
  await sign(current, await announce(principal, { schoolId, title: 'dunnart', ask: aSlip }), { replies: ['dunnart'] });
  await note(current, '2028-05-03', { kind: 'pickup', pickupBy: 'dunnart' });

  const everywhere = ['answers', 'attendance_notes', 'posts', 'wordings'];
  server.clock.advance(361 * DAY);
  expect(await tablesHolding(server, 'numbat')).toEqual(everywhere);
  server.clock.advance(30 * DAY);
  expect(await tablesHolding(server, 'numbat')).toEqual([]);
  for (const file of files) expect(await isOnDisk(server, file)).toBe(false);
  expect(await tablesHolding(server, 'wombat')).toEqual(everywhere);
  expect(await isOnDisk(server, heldFile)).toBe(true);

  await liftHold(await signedIn(server, admin), held);
  server.clock.advance(DAY + HOUR);
  expect(await tablesHolding(server, 'wombat')).toEqual([]);
  expect(await isOnDisk(server, heldFile)).toBe(false);
  expect(await tablesHolding(server, 'dunnart')).toEqual(everywhere);
});
