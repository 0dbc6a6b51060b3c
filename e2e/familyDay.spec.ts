import { randomUUID } from 'node:crypto';
import { aStory, aThread, button, expect, expectAccessible, shown, test } from './support';

test('a parent of three sees every child in the switcher, and an event for all their classes in full', async ({
  school,
  open,
}) => {
  const [parent, teacher] = [await school.aParent(), await school.aStaffMember('teacher')];
  const classIds = [];
  for (const [name, child] of Object.entries({ Otters: 'Maximiliano', Owls: 'Guadalupe', Herons: 'Mateo' })) {
    const room = await school.aClass({ name, parents: 0, teacher });
    await school.join(room, parent, `${child} O`);
    classIds.push(room.classId);
  }
  const page = await open(parent, '/', { size: 'small' });
  const names = ['Guadalupe', 'Mateo', 'Maximiliano'];
  for (const name of names) await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
  await page.getByRole('link', { name: 'Absent, late or early pickup?' }).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(names);

  const [id, day, title] = [randomUUID(), '2040-05-12', 'Winter concert for the whole school and all of our families'];
  const blank = { location: '', notes: '', hours: null, reminderMinutes: null, jobs: [], slotMinutes: null };
  await teacher.api('POST /api/events', {
    body: { ...blank, id, classIds, type: 'other', title, startDay: day, endDay: day },
  });
  await page.goto(`/calendar/${id}`);
  await expect(shown(page, title)).toHaveCount(2);
  await button(page, /3 classes$/).click();
  await expect(page.getByRole('button', { expanded: true })).toContainText('Herons');
  await expectAccessible(page);
});

test('one tap beside a translation translates all that follows', async ({ school, open }) => {
  const room = await school.aClass({ parents: 0 });
  const parent = await school.join(room, await school.aParent('Rosa Reyes', 'es'), 'Ana R');
  await school.admin.api('PUT /api/district/sponsorship', { body: { sponsorship: 'everyone' } });
  await aStory(room, 'Thank you');
  const page = await open(parent);
  await button(page, 'Ver traducción').click();
  await button(page, 'Traducir siempre').click();
  await expect(button(page, 'Traducir siempre')).toHaveCount(0);
  await aStory(room, 'Field trip Friday');
  await expect(shown(page, 'Excursión el viernes.')).toBeVisible();
});

test("a slow network shows a screen's outline until its code has come", async ({ school, open }) => {
  let arrive = () => {};
  const arrived = new Promise<void>((resolve) => {
    arrive = resolve;
  });
  const page = await open((await school.aClass()).parents[0]!, '/', {
    prepare: (tab) => tab.route(/laterScreens/, (route) => arrived.then(() => route.continue())),
  });
  await expect(shown(page, 'No posts yet.')).toBeVisible();
  await page.getByRole('link', { name: 'Calendar' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  arrive();
  await expect(page.getByRole('heading', { name: 'Calendar', exact: true })).toBeFocused();
});

test('in Arabic, a long Latin name is cut at its end', async ({ school, open }) => {
  const name = 'Anastasia Papadopoulos-Featherstonehaugh';
  const room = await school.aClass({ parents: 0, teacher: await school.aStaffMember('teacher', name) });
  const parent = await school.join(room, await school.aParent('Huda Saleh', 'ar'), 'Omar S');
  const page = await open(parent, `/messages/${await aThread(parent, room.teacher)}`, { size: 'small' });
  const overhang = await page.getByRole('heading', { name }).evaluate((heading) => {
    const range = document.createRange();
    range.selectNodeContents(heading);
    const [text, box] = [range.getBoundingClientRect(), heading.getBoundingClientRect()];
    return { start: box.left - text.left > 1, end: text.right - box.right > 1 };
  });
  expect(overhang).toEqual({ start: false, end: true });
});

test("a busy parent's to-do list leaves a small phone room for the latest story", async ({ school, open }) => {
  const room = await school.aClass();
  const blank = { location: '', notes: '', hours: null, reminderMinutes: null, jobs: [], slotMinutes: null };
  const day = new Date(Date.now() + 10 * 86_400_000).toISOString().slice(0, 10);
  for (const title of ['Picnic', 'Concert', 'Book fair', 'Open house'])
    await room.teacher.api('POST /api/events', {
      body: { ...blank, id: randomUUID(), classIds: [room.classId], type: 'party', title, startDay: day, endDay: day },
    });
  await aStory(room, 'We planted beans.');
  const page = await open(room.parents[0]!, '/', {
    prepare: (tab) => tab.setViewportSize({ width: 360, height: 740 }),
  });
  const todo = page.getByRole('region', { name: 'To do' });
  await expect(todo.getByRole('link')).toHaveCount(2);
  await expect(page.getByRole('article')).toBeInViewport();
  await button(todo, 'Show 2 more').click();
  await expect(todo.getByRole('link')).toHaveCount(4);
  await expect(todo).toBeFocused();
});
