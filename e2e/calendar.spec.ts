import { randomUUID } from 'node:crypto';
import { addDays } from '@classroom/contract/days';
import ICAL from 'ical.js';
import { button, demoPerson, expect, expectAccessible, shown, test } from './support';

const nextWeek = addDays(new Date().toISOString().slice(0, 10), 7);

function anEvent({ teacher, classId }, event) {
  const blank = {
    type: 'volunteer',
    location: '',
    notes: '',
    startDay: nextWeek,
    endDay: nextWeek,
    hours: null,
    reminderMinutes: null,
    jobs: [],
    slotMinutes: null,
  };
  return teacher.api('POST /api/events', { body: { ...blank, id: randomUUID(), classIds: [classId], ...event } });
}

const job = (label, capacity) => ({ id: randomUUID(), label, capacity });

test('check 7: a second parent who taps a full slot sees "Slot just filled."', async ({ school, open }) => {
  const { teacher, parents } = await school.aClass({ parents: 2 });
  const desk = await open(teacher, '/signups');
  await desk.getByRole('link', { name: 'Ask for volunteers' }).click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Book fair');
  await desk.getByRole('textbox', { name: 'Job' }).fill('Cashier');
  await button(desk, 'People needed: fewer').click();
  await expectAccessible(desk);
  await button(desk, 'Create event').click();
  await expect(shown(desk, '0 of 1 taken')).toBeVisible();

  const [first, second] = [await open(parents[0]!, desk.url()), await open(parents[1]!, desk.url())];
  await button(first, 'Sign up for Cashier').click();
  await expect(shown(second, '1 of 1 taken')).toBeVisible();
  await button(second, 'Sign up for Cashier').click();
  await expect(shown(second, 'Slot just filled.')).toBeVisible();
  await expect(second.getByText('Rosa')).toHaveCount(0);
  await expectAccessible(second);

  await expect(shown(desk, 'Rosa Reyes')).toBeVisible();
  await button(desk, 'Print').click();
  await expect(desk.frameLocator('iframe').getByRole('row')).toHaveText([/Job.*Name/, /Cashier.*Rosa Reyes/]);
  await button(first, 'Withdraw from Cashier').click();
  await expect(shown(second, '0 of 1 taken')).toBeVisible();
});

test("check 8: the volunteer list holds the events of both children's classes", async ({ school, open }) => {
  const [otters, owls] = [await school.aClass({ name: 'Otters' }), await school.aClass({ name: 'Owls', parents: 0 })];
  const parent = await school.join(owls, otters.parents[0]!, 'Leo R');
  await anEvent(otters, { title: 'Garden morning', jobs: [job('Dig', 3)] });
  await anEvent(owls, { title: 'Mystery readers', jobs: [job('Read', 2)] });
  const page = await open(parent);
  await page.getByRole('link', { name: /More/ }).click();
  await page.getByRole('link', { name: 'Sign-ups' }).click();
  await expect(page.getByRole('link', { name: /Garden morning.*Ana · Otters/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Mystery readers.*Leo · Owls/ })).toBeVisible();
  await expectAccessible(page);
});

for (const [made, read] of [
  ['Pacific/Auckland', 'Pacific/Honolulu'],
  ['Pacific/Honolulu', 'Pacific/Auckland'],
]) {
  test(`check 12: an all-day event made for 12 May in ${made} syncs to 12 May in ${read}`, async ({ school, open }) => {
    const { teacher, parents } = await school.aClass();
    const desk = await open(teacher, '/calendar/new', { timezoneId: made });
    await desk.getByRole('textbox', { name: 'Title' }).fill('Zoo');
    await desk.getByRole('checkbox', { name: 'All day' }).click();
    await button(desk, /First day/).click();
    await expectAccessible(desk);
    do await button(desk, 'Next month').click();
    while (!(await desk.getByRole('heading', { name: /^May \d{4}$/ }).isVisible()));
    await desk.getByRole('radio', { name: /May 12,/ }).click();
    await button(desk, 'Create event').click();
    await expect(shown(desk, /May 12 · All day$/)).toBeVisible();

    const phone = await open(parents[0]!, '/calendar', { timezoneId: read });
    await expect(phone.getByRole('link', { name: /May\s*12\s*Zoo/ })).toBeVisible();
    await phone.getByRole('switch', { name: 'Sync to device calendar' }).click();
    const url = await phone.getByRole('textbox', { name: 'Your private calendar address' }).inputValue();
    await expectAccessible(phone);
    const entries = ICAL.Component.fromString(await (await fetch(url)).text())
      .getAllSubcomponents('vevent')
      .map((entry) => new ICAL.Event(entry));
    expect(entries.map(({ startDate, endDate }) => `${startDate} ${endDate}`)).toEqual([
      expect.stringMatching(/^\d{4}-05-12 \d{4}-05-13$/),
    ]);

    await phone.getByRole('switch', { name: 'Sync to device calendar' }).click();
    await expect.poll(async () => (await fetch(url)).status).toBe(404);
  });
}

test('without premium, the sync switch leads to the paywall', async ({ demo, open }) => {
  const page = await open(await demoPerson(demo, 'parent'), '/calendar');
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(button(page, 'Next month')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: /Sync to device calendar/ }).click();
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a parent answers with guests; the teacher sees who, mends a bad time, moves it and cancels it', async ({
  school,
  open,
}) => {
  const room = await school.aClass();
  const { id } = await anEvent(room, { type: 'party', title: 'Picnic', hours: { starts: '14:00', ends: '15:00' } });
  const [phone, desk] = [
    await open(room.parents[0]!, `/calendar/${id}`),
    await open(room.teacher, `/calendar/${id}`, { size: 'tablet' }),
  ];
  await phone.getByRole('radio', { name: 'Yes' }).click();
  for (const _ of [1, 2]) await button(phone, 'Guests coming with you: more').click();
  await expect(shown(desk, 'With 2 guests')).toBeVisible();
  await expectAccessible(phone);

  await button(desk, 'Event options').click();
  await button(desk, 'Edit').click();
  const pickEnd = async (hour) => {
    await button(desk, /^Ends/).click();
    await desk.getByRole('radio', { name: hour }).click();
    await expectAccessible(desk);
    await desk.getByRole('radio', { name: ':30' }).click();
    await button(desk, 'Save').click();
  };
  await desk.getByRole('textbox', { name: 'Location' }).fill('Lincoln Park');
  await button(desk, /^Reminder/).click();
  await desk.getByRole('radio', { name: '2 hours before' }).click();
  await pickEnd(/^1.PM/);
  await expect(shown(desk, 'The end must come after the start.')).toBeVisible();
  await pickEnd(/^4.PM/);
  await expect(shown(phone, /2:00.PM–4:30.PM$/)).toBeVisible();
  await expect(shown(phone, 'Lincoln Park')).toBeVisible();
  const saved = await room.teacher.api('GET /api/events/:eventId', { params: { eventId: id } });
  expect(saved.reminderMinutes).toBe(120);

  await button(desk, 'Event options').click();
  await button(desk, 'Cancel event').click();
  await button(desk.getByRole('dialog', { name: 'Cancel this event?' }), 'Cancel event').click();
  await expect(shown(phone, 'This event is cancelled')).toBeVisible();
});

test('a booked conference stands on its own day of the month, and on no other', async ({ school, open }) => {
  const room = await school.aClass();
  const parent = room.parents[0]!;
  const month = addDays(`${new Date().toISOString().slice(0, 8)}01`, 31).slice(0, 8);
  const { slots } = await anEvent(room, {
    title: 'Talks',
    startDay: `${month}10`,
    endDay: `${month}16`,
    hours: { starts: '15:00', ends: '16:00' },
    slotMinutes: 30,
  });
  const page = await open(parent, '/calendar', { timezoneId: 'UTC' });
  await page.getByRole('radio', { name: 'Month' }).click();
  await button(page, 'Next month').click();
  const busyDays = page.getByRole('radio', { name: /1 event$/ });
  await expect(busyDays).toHaveCount(7);

  const { id, time } = slots[3];
  const { children } = (await parent.api('GET /api/events', { query: { from: time.day, to: time.day } })).items[0];
  await parent.api('PUT /api/slots/:slotId/signup', { params: { slotId: id }, body: { studentId: children[0].id } });
  await expect(busyDays).toHaveText([time.day.slice(8)]);
  await busyDays.click();
  await expect(page.getByRole('link', { name: /Talks.*3:30.PM–4:00.PM.*You're signed up/ })).toBeVisible();
  await expectAccessible(page);
});

test("a teacher opens conferences for two classes, and a parent is warned of a clash with a sibling's", async ({
  school,
  open,
}) => {
  const otters = await school.aClass({ name: 'Otters' });
  const owls = await school.aClass({ name: 'Owls', parents: 0 });
  await school.aClass({ name: 'Music', teacher: owls.teacher, parents: 0 });
  const parent = await school.join(owls, otters.parents[0]!, 'Leo R');
  const { slots, children } = await parent.api('GET /api/events/:eventId', {
    params: {
      eventId: (await anEvent(otters, { title: 'Talks', hours: { starts: '15:00', ends: '16:00' }, slotMinutes: 30 }))
        .id,
    },
  });
  await parent.api('PUT /api/slots/:slotId/signup', {
    params: { slotId: slots[0].id },
    body: { studentId: children[0].id },
  });

  const desk = await open(owls.teacher, `/calendar/new?day=${nextWeek}`);
  await desk.getByRole('radio', { name: 'Conferences' }).click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Autumn talks');
  for (const name of ['Owls', 'Music']) await desk.getByRole('checkbox', { name }).click();
  await expect(shown(desk, 'That makes 9 times for families to book.')).toBeVisible();
  await button(desk, 'Create event').click();
  await expect(shown(desk, 'Music, Owls')).toBeVisible();

  const phone = await open(parent, desk.url());
  await button(phone, /Sign up for .*, 3:20/).click();
  await expect(phone.getByRole('heading', { name: 'This overlaps another conference of yours' })).toBeVisible();
  await phone.keyboard.press('Escape');
  await button(phone, /Sign up for .*, 3:40/).click();
  await expect(shown(desk, 'Rosa Reyes (Leo R.)')).toBeVisible();
  await expectAccessible(phone);
});

test('booked conferences cannot become a party, and the form says why', async ({ school, open }) => {
  const room = await school.aClass();
  const { api } = room.parents[0]!;
  const hours = { starts: '15:00', ends: '16:00' };
  const { id, slots } = await anEvent(room, { type: 'conference', title: 'Talks', hours, slotMinutes: 30 });
  const { children } = await api('GET /api/events/:eventId', { params: { eventId: id } });
  await api('PUT /api/slots/:slotId/signup', { params: { slotId: slots[0].id }, body: { studentId: children[0].id } });
  const page = await open(room.teacher, `/calendar/${id}/edit`);
  await page.getByRole('radio', { name: 'Party' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, /a family has booked/)).toBeVisible();
});

test('a teacher with no class is not given an event form that cannot be saved', async ({ school, open }) => {
  const page = await open(await school.aStaffMember('teacher'), '/calendar/new');
  await expect(page).toHaveURL('/calendar');
});
