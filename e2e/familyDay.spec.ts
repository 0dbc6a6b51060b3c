import { randomUUID } from 'node:crypto';
import { aParty, aSlip, aStory, aThread, button, expect, expectAccessible, shown, test } from './support';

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
  await aParty(room, 'Field trip Friday', 3);
  await aSlip(room, 'Field trip Friday', 3);
  await expect(shown(page.getByRole('region', { name: 'Pendientes' }), 'Excursión el viernes.')).toHaveCount(2);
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

test('in Arabic, a long Latin title keeps room for its ellipsis, and a short one sits at the right', async ({
  school,
  open,
}) => {
  const room = await school.aClass({ parents: 0 });
  const page = await open(await school.join(room, await school.aParent('Huda Saleh', 'ar'), 'Omar S'));
  const starts = [];
  for (const name of ['Winter concert for the whole school and all of our families and our friends', 'Picnic']) {
    await page.goto(`/calendar/${(await aParty(room, name, 3)).id}`);
    const lefts = await page.getByRole('heading', { name }).evaluate((heading) => {
      const range = document.createRange();
      range.selectNodeContents(heading);
      return [...range.getClientRects()].filter(({ width }) => width > 20).map(({ left }) => left);
    });
    starts.push(Math.max(...lefts));
  }
  // A line that is pushed to the right has its ellipsis drawn outside the box.
  expect(starts[0]).toBeLessThan(10);
  expect(starts[1]).toBeGreaterThan(250);
});

test("a busy parent's to-do list leaves a small phone room for the latest story, and says what it hides", async ({
  school,
  open,
}) => {
  const room = await school.aClass();
  for (const title of ['Picnic', 'Concert', 'Book fair', 'Open house']) await aParty(room, title, 10);
  await aSlip(room, 'Farm visit', 12);
  await aStory(room, 'We planted beans.');
  const page = await open(room.parents[0]!, '/', {
    prepare: (tab) => tab.setViewportSize({ width: 360, height: 740 }),
  });
  const todo = page.getByRole('region', { name: 'To do' });
  await expect(todo.getByRole('link')).toHaveCount(2);
  await expect(page.getByRole('article').first()).toBeInViewport();
  await button(todo, 'Show 3 more, 1 to sign, 2 to answer').click();
  await expect(todo.getByRole('link')).toHaveCount(4);
  await expect(todo).toBeFocused();
});

test('with text at twice its size, every tab shows its whole label', async ({ school, open }) => {
  const page = await open(await school.aParent('Rosa Reyes', 'es'), '/premium', { size: 'small' });
  const tabs = page.getByRole('navigation').getByRole('link');
  await expect(tabs.last()).toHaveAttribute('aria-current', 'page');
  const labels = tabs.getByText(/[a-z]/);
  const measure = (size: number) =>
    labels.evaluateAll((all, fontSize) => {
      for (const label of all) label.style.fontSize = `${fontSize}px`;
      const whole = all.filter(
        (label) => label.scrollWidth <= label.clientWidth && label.getBoundingClientRect().right <= innerWidth,
      );
      return { whole: whole.length, rows: new Set(all.map((label) => label.getBoundingClientRect().top)).size };
    }, size);
  expect(await measure(13)).toEqual({ whole: 5, rows: 1 });
  expect(await measure(26)).toEqual({ whole: 5, rows: 2 });
});

test('one button translates a wishlist, and the button of an event its jobs', async ({ school, open }) => {
  const room = await school.aClass({ parents: 0 });
  const parent = await school.join(room, await school.aParent('Rosa Reyes', 'es'), 'Ana R');
  await school.admin.api('PUT /api/district/sponsorship', { body: { sponsorship: 'everyone' } });
  const [written, translated] = ['Please bring a snack', 'Por favor envíe un refrigerio.'];
  await room.teacher.api('PUT /api/wishlist/:itemId', {
    params: { itemId: randomUUID() },
    body: { classId: room.classId, name: written, qtyNeeded: 2, photoId: null },
  });
  const party = await aParty(room, 'Class party', 3, [{ id: randomUUID(), label: written, capacity: 1 }]);
  for (const path of ['/signups/wishlist', `/calendar/${party.id}`]) {
    const page = await open(parent, path);
    await button(page, 'Ver traducción').click();
    await expect(shown(page, translated)).toBeVisible();
    await button(page, 'Ver original').click();
    await expect(shown(page, written)).toBeVisible();
  }
});
