import { aStory, aThread, button, expect, expectAccessible, send, shown, test } from './support';

test('check 11: a message to the office reaches the principal, whose reply notification opens the thread', async ({
  school,
  open,
}) => {
  const room = await school.aClass({ parents: 0 });
  const name = `Rosa ${room.code}`;
  const phone = await open(await school.join(room, await school.aParent(name), 'Ana R'), '/messages');
  const desk = await open(await school.aStaffMember('principal', 'Marcus Bell'), '/', { size: 'desktop' });
  await button(phone, /School office.*Maple Elementary/).click();
  await phone.getByRole('textbox', { name: 'Message' }).fill('When does the bus leave?');
  await button(phone, 'Send').click();
  await expect(phone.getByTestId('bubble')).toContainText('Sent');
  const threadUrl = phone.url();
  await phone.goto('/');
  await expect(shown(phone, 'No posts yet.')).toBeVisible();

  await desk.getByRole('link', { name: new RegExp(`${name}.*When does the bus leave`) }).click();
  await button(desk, 'Take it').click();
  await expect(button(desk, 'Assigned to Marcus Bell')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Message' }).fill('At 3:10');
  await button(desk, 'Send').click();
  await expect(shown(phone, 'New message from Marcus Bell')).toBeVisible();
  await button(phone, 'Open').click();
  await expect(phone).toHaveURL(threadUrl);
  await expect(phone.getByTestId('bubble').filter({ hasText: 'At 3:10' })).toContainText('Marcus Bell');

  await expectAccessible(desk);
  await desk.getByRole('checkbox', { name: 'Done' }).click();
  await expect(desk.getByRole('link', { name: new RegExp(name) })).toHaveCount(0);
  await desk.getByRole('radio', { name: 'Done' }).click();
  await expect(desk.getByRole('link', { name: new RegExp(name) })).toBeVisible();
});

test('a notification opens its screen from a cold start, in the right role, and Home once access is lost', async ({
  school,
  open,
}) => {
  const [own, colleagues] = [await school.aClass({ parents: 0 }), await school.aClass({ parents: 0 })];
  const { linkId } = await school.join(colleagues, own.teacher, 'Leo S');
  const { id } = await aStory(colleagues, 'Leo’s class painted');
  const page = await open(own.teacher, `/open/story/${id}`);
  await expect(shown(page, 'Leo’s class painted')).toBeVisible();
  await expect(page).toHaveURL(`/stories/${id}`);

  await page.goto('/notifications');
  const listed = page.getByRole('link', { name: /shared a new story/ });
  await expect(listed).toBeVisible();
  await expectAccessible(page);

  await colleagues.teacher.api('POST /api/links/:linkId/revoke', { params: { linkId } });
  await expect(listed).toBeHidden();
  await page.goto(`/open/story/${id}`);
  await expect(shown(page, 'That is gone, or you no longer have access to it.')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the bell counts what is new, and preferences last', async ({ school, open }) => {
  const { teacher, parents } = await school.aClass();
  await send(teacher, await aThread(teacher, parents[0]!), 'Hello');
  const page = await open(parents[0]!);
  await page.getByRole('link', { name: 'Notifications, 1 new' }).click();
  await button(page, 'Mark all as read').click();
  await expect(shown(page, 'New')).toHaveCount(0);

  await page.getByRole('link', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Stories' }).click();
  await expect
    .poll(() => parents[0]!.api('GET /api/me/notification-settings'))
    .toMatchObject({ mutedTopics: ['stories'] });
  await page.getByRole('switch', { name: /Quiet hours/ }).click();
  await expect
    .poll(() => parents[0]!.api('GET /api/me/notification-settings'))
    .toMatchObject({ mutedTopics: ['stories'], quietHours: { starts: '21:00', timeZone: 'America/Chicago' } });
  await expectAccessible(page);
});

test('the service worker shows a push while the app is closed', async ({ school, open }) => {
  const page = await open(await school.aParent(), '/', { installed: true, permissions: ['notifications'] });
  const [worker] = page.context().serviceWorkers();
  await page.goto('about:blank');
  const devtools = await page.context().newCDPSession(page);
  const registered = new Promise((resolve) =>
    devtools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations }) => registrations[0] && resolve(registrations[0]),
    ),
  );
  await devtools.send('ServiceWorker.enable');
  const alert = { title: 'New message from Priya', body: '', data: { type: 'thread', id: 't1' } };
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin: school.server.url,
    registrationId: (await registered).registrationId,
    data: JSON.stringify(alert),
  });
  await expect
    .poll(() =>
      worker!.evaluate(async () =>
        (await self.registration.getNotifications()).map(({ title, body, data }) => ({ title, body, data })),
      ),
    )
    .toEqual([alert]);
});

test('an office thread is assigned to a colleague, and a clerk who takes it too late is told', async ({
  school,
  open,
}) => {
  const room = await school.aClass();
  const clerk = await school.aStaffMember('office', `Abe ${room.code}`);
  const threadId = await aThread(clerk, room.parents[0]!);
  await send(room.parents[0]!, threadId, 'Is there lunch on Friday?');
  const path = `/messages/${threadId}`;
  const desk = await open(await school.aStaffMember('principal'), path);
  const late = await open(await school.aStaffMember('office'), path);

  const held = [];
  await late.route('**/assignee', (route) => void held.push(route));
  await button(desk, 'Assign').click();
  await button(late, 'Take it').click();
  await desk.getByRole('radio', { name: clerk.name }).click();
  await expect(button(desk, `Assigned to ${clerk.name}`)).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();

  await expect(shown(late, 'Someone else has just taken this conversation.')).toBeVisible();
  await expect(button(late, `Assigned to ${clerk.name}`)).toBeVisible();
});
