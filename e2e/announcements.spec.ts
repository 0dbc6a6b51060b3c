import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, chooseFiles, expect, expectAccessible, jpeg, School, shown, test } from './support';

const printout = (page: Page) => page.frameLocator('iframe').last().locator('body');
const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });

async function attach(page: Page, name: string, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a PDF').click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(content) });
}

test('a permission slip goes from the teacher to a parent who reads Spanish, and onto the printed list', async ({
  school,
  open,
}) => {
  const room = await school.aClass({ parents: 0 });
  const parent = await school.join(room, await school.aParent('Rosa Reyes', 'es'), 'Ana R');
  await school.join(room, await school.aParent('Minh Tran', 'vi'), 'Bao T');
  const teacher = await open(room.teacher, '/', { size: 'tablet' });

  await link(teacher, 'New announcement').click();
  await teacher.getByLabel('Title').fill('Field trip Friday');
  await teacher.getByRole('textbox', { name: 'Message' }).fill('Please sign the permission slip.');
  await attach(teacher, 'map.docx', 'PK not a PDF');
  await expect(teacher.getByRole('alert')).toContainText("This file isn't a PDF.");
  await attach(teacher, 'map.pdf', '%PDF-1.4 the map');
  await expect(button(teacher, 'Remove map.pdf')).toBeVisible();
  await chooseFiles(teacher, button(teacher, 'Gallery'), [{ name: 'zoo.jpg', buffer: await jpeg() }]);
  await teacher.getByRole('radio', { name: /Permission slip/ }).click();
  await button(teacher, 'Add a question').click();
  await teacher.getByLabel('Question 1').fill('Does your child have any allergies?');
  await expectAccessible(teacher);
  await button(teacher, 'Send').click();
  await expect(link(teacher, '0 of 2 families have seen this')).toBeVisible();

  const rosa = await open(parent, '/');
  await expect(link(teacher, '1 of 2 families have seen this')).toBeVisible();
  await expectAccessible(rosa);
  const todo = rosa.getByRole('region', { name: 'Pendientes' });
  await button(todo, 'Firmar').click();
  const slip = rosa.getByRole('dialog');
  await button(slip, 'Ver traducción').click();
  await expect(slip).toContainText('Excursión el viernes.');
  const download = rosa.waitForEvent('download');
  await button(slip, 'map.pdf').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('%PDF-1.4 the map');
  await button(slip, 'Firmar').click();
  await expect(slip).toContainText('Elija sí o no.');
  await slip.getByRole('radio', { name: 'Sí' }).click();
  await slip.getByLabel(/alergia/).fill('<b>Maní</b>');
  await slip.getByLabel('Su nombre completo').fill('Rosa María Reyes');
  await expectAccessible(rosa);
  await button(slip, 'Firmar').click();
  await expect(todo).toBeHidden();
  await expect(shown(rosa, 'Usted dijo que sí para Ana')).toBeVisible();

  await link(teacher, /families have seen this/).click();
  await expect(teacher.getByRole('heading', { name: 'No way to notify (1)' })).toBeVisible();
  await expectAccessible(teacher);
  await button(teacher, 'Print copies').click();
  await expect(printout(teacher)).toContainText('Gửi gia đình của Bao T');
  await expect(printout(teacher)).toContainText('dị ứng');
  await expect(printout(teacher)).toContainText('map.pdf');
  await expect(printout(teacher).locator('img')).toHaveJSProperty('naturalWidth', 640);
  await expect(printout(teacher)).not.toContainText('Ana');
  await teacher.goBack();

  await teacher
    .getByRole('region', { name: 'To do' })
    .getByRole('link', { name: /1 answer is missing/ })
    .click();
  await teacher.getByRole('button', { name: /^Ana R/ }).click();
  await button(teacher, 'Show what was signed').click();
  await expect(teacher.getByRole('dialog')).toContainText('Excursión el viernes.');
  await button(teacher, 'Close').click();
  await expectAccessible(teacher);
  await button(teacher, 'Print the list').click();
  await expect(printout(teacher)).toContainText('Yes: 1 · No answer: 1');
  await expect(printout(teacher).getByRole('row').nth(1)).toContainText(/Ana R.*Yes.*Rosa María Reyes.*<b>Maní<\/b>/s);
  await expect(printout(teacher).getByRole('row').nth(2)).toContainText(/Bao T.*No answer/s);
});

test('an absence note takes three taps, and the office confirms it in another language', async ({ school, open }) => {
  const room = await school.aClass({ parents: 0 });
  const parent = await school.join(room, await school.aParent('Rosa Reyes', 'es'), 'Ximena R');
  const office = await open(await school.aStaffMember('office', 'Olga Front'), '/messages', { size: 'tablet' });
  const teacher = await open(room.teacher, '/');
  // In the evening the note would be for tomorrow.
  const rosa = await open(parent, '/', { prepare: (page) => page.clock.setFixedTime(new Date().setHours(7)) });

  await link(rosa, /Ausencia, retraso/).click();
  await button(rosa, 'Ausente').click();
  await button(rosa, 'Enviar').click();
  await expect(rosa.getByText('Esperando a la oficina')).toBeVisible();
  await expectAccessible(rosa);

  await expect(teacher.getByRole('region', { name: 'To do' })).toContainText('Ximena');
  await link(office, /Today's absence notes.*Ximena/).click();
  await expect(office.getByText(/^Room 12 · Rosa Reyes/)).toBeVisible();

  const other = await school.join(room, await school.aParent('Minh Tran'), 'Bao T');
  const { today: day } = await other.api('GET /api/attendance-notes', { query: {} });
  const studentId = (await other.api('GET /api/me')).classes[0]!.children[0]!.id;
  for (const details of [{ kind: 'absent' }, { kind: 'pickup', time: '13:30' }] as const)
    await other.api('POST /api/attendance-notes', {
      body: { id: randomUUID(), studentId, day, ...details },
    });
  await expect(office.getByRole('heading', { name: /^(Absent \(2\)|Early pickup \(1\))$/ })).toHaveCount(2);
  await expectAccessible(office);
  await button(office, 'Confirm all').click();
  await expect(office.getByRole('group', { name: 'Absent' })).toBeFocused();
  await expect(rosa.getByText('Confirmado por la oficina')).toBeVisible();
  await button(office, 'Confirm').click();
  await expect(office.getByText('Confirmed', { exact: true })).toHaveCount(3);
  await expect(office.getByRole('group', { name: 'Early pickup' }).getByRole('group', { name: 'Bao T' })).toBeFocused();
});

test("a principal's urgent alert is translated without premium, and its reach shows by class and language", async ({
  startServer,
  open,
}) => {
  const school = await School.setUp(await startServer());
  await school.admin.api('PUT /api/district/sponsorship', { body: { sponsorship: 'nobody' } });
  const [owls] = [await school.aClass({ name: 'Owls', parents: 0 }), await school.aClass({ name: 'Foxes' })];
  const rosa = await open(await school.join(owls, await school.aParent('Rosa Reyes', 'es'), 'Leo R'), '/');
  const principal = await open(await school.aStaffMember('principal'), '/announcements', { colorScheme: 'dark' });

  await link(principal, 'Urgent alert').click();
  await expect(principal.getByLabel('Title')).toBeFocused();
  await principal.keyboard.type('School is closed today because of the weather.');
  await expect(principal.getByRole('switch', { name: /Urgent/ })).toBeChecked();
  await button(principal, 'Send').click();
  await button(principal, 'Send alert').click();
  await expect(rosa.getByRole('article')).toContainText(/Urgente.*escuela.*Traducción automática/s);

  await expect.poll(async () => (await school.admin.api('GET /api/stories', { query: {} })).items.length).toBe(1);
  const [{ id: storyId }] = (await school.admin.api('GET /api/stories', { query: {} })).items;
  await expect
    .poll(() => school.admin.api('GET /api/stories/:storyId/seen', { params: { storyId } }))
    .toEqual({ seen: 1, families: 2 });
  await link(principal, /families have seen this/).click();
  for (const [name, percent] of [
    ['Owls', '100'],
    ['Foxes', '0'],
    ['Spanish', '100'],
    ['English', '0'],
  ])
    await expect(principal.getByRole('progressbar', { name })).toHaveAttribute('aria-valuenow', percent);
  await expectAccessible(principal);
  await button(principal, 'Remind them').click();
  await expect(shown(principal, 'Reminder sent')).toBeVisible();
});

test('a story is scheduled, a past time keeps the draft, and an RSVP is answered in the to-do list', async ({
  school,
  open,
}) => {
  const { teacher, classId, parents } = await school.aClass();
  // Three days behind, so that the morning which the form offers is long past.
  const behind = await open(teacher, '/stories/new', {
    prepare: (page) => page.clock.setFixedTime(Date.now() - 3 * 86_400_000),
  });
  const page = await open(teacher, '/stories/new');
  for (const each of [behind, page]) {
    await each.getByLabel("What's happening in class?").fill('See you on Monday');
    await each.getByRole('switch', { name: 'Send later' }).click();
    await button(each, 'Schedule').click();
  }
  await expect(behind.getByRole('alert')).toContainText('That time has already passed.');
  await expect(behind.getByLabel("What's happening in class?")).toHaveValue('See you on Monday');

  const day = new Date(Date.now() + 10 * 86_400_000).toISOString().slice(0, 10);
  const party = {
    id: randomUUID(),
    classIds: [classId],
    type: 'party',
    title: 'Class party',
    location: '',
    notes: '',
  } as const;
  const when = { startDay: day, endDay: day, hours: null, reminderMinutes: null, jobs: [], slotMinutes: null };
  await teacher.api('POST /api/events', { body: { ...party, ...when, classIds: [classId] } });
  const parent = await open(parents[0]!, '/');
  await expect(shown(parent, 'No posts yet.')).toBeVisible();
  await button(parent.getByRole('region', { name: 'To do' }), 'Yes').click();
  await expect(shown(parent, 'Your answer was sent')).toBeVisible();
  expect((await teacher.api('GET /api/events/:eventId', { params: { eventId: party.id } })).counts.yes).toBe(1);

  await link(page, '1 scheduled').click();
  await expectAccessible(page);
  await button(page, 'Options for See you on Monday').click();
  await page.getByText('Send now').click();
  await expect(parent.getByRole('article')).toContainText('See you on Monday');
});
