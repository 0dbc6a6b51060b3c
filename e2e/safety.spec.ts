import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  aStory,
  aThread,
  button,
  expect,
  expectAccessible,
  expectPhotos,
  send,
  shown,
  storedOnDevice,
  test,
} from './support';

const dialog = (page: Page) => page.getByRole('dialog').last();

async function openRecord(desk: Page, firstName: string) {
  await desk.getByLabel('Search students').fill(firstName);
  await button(desk, new RegExp(`^${firstName}`)).click();
}

test('the office bars an adult, sees what remains, and alone lets a new account in', async ({ school, open }) => {
  const room = await school.aClass({ parents: 0, name: 'Herons' });
  const other = await school.aClass({ parents: 0, name: 'Wrens' });
  const adult = await school.aParent('Victor Lane');
  await school.join(room, adult, 'Imogen L');
  await school.join(other, adult, 'Tobias L');
  await aStory(room, 'We visit the pond on Friday');
  await send(room.teacher, await aThread(room.teacher, adult), 'Pickup is at three');
  const phone = await open(adult);
  await expect(shown(phone, 'We visit the pond on Friday')).toBeVisible();

  const desk = await open(await school.aStaffMember('office'), '/students', { size: 'tablet' });
  await openRecord(desk, 'Imogen');
  await button(desk, /^Custody restrictions/).click();
  await button(desk, 'Bar an adult').click();
  await button(dialog(desk), /^Victor Lane/).click();
  await button(desk, 'Bar this adult').click();
  await expect(shown(desk, 'Wrens, through Tobias L.')).toBeVisible();
  await expectAccessible(desk);

  await expect(shown(phone, 'No posts yet.')).toBeVisible();
  await expect.poll(() => storedOnDevice(phone)).not.toMatch(/pond|Pickup/);
  await button(dialog(desk), 'What can this adult see?').click();
  await expect(shown(dialog(desk), 'Stories, photos and calendar, through Tobias L.')).toBeVisible();
  await expect(dialog(desk)).not.toContainText(/Herons|Messages with/);
  await expectAccessible(desk);

  await school.join(room, await school.aParent('Nora Lane'), 'Imogen L', { pending: true });
  const teacher = await open(room.teacher, `/classes/${room.classId}`);
  await button(teacher, 'Approve Nora Lane').click();
  await expect(teacher.getByRole('radio', { name: /Only the office can approve this/, disabled: true })).toHaveCount(2);
  await desk.goto(`/classes/${room.classId}`);
  await button(desk, 'Approve Nora Lane').click();
  await desk.getByRole('radio', { name: /No parent has joined/ }).click();
  await button(dialog(desk), 'Approve').click();
  await expect(shown(desk, 'Nora Lane has joined')).toBeVisible();
});

test('a guardian says no to photos, the composer says so, and the teacher takes one down', async ({ school, open }) => {
  const room = await school.aClass();
  await aStory(room, 'Planting day', ['Beans in cups', 'Ana digging']);
  const phone = await open(room.parents[0]!, '/settings');
  await phone.getByRole('switch', { name: 'Ana may appear in photos' }).click();
  await expect(phone.getByRole('switch', { name: 'Ana may appear in photos' })).not.toBeChecked();
  await phone.getByRole('link', { name: 'Home' }).click();
  await expectPhotos(phone.getByRole('article'), 2);

  const teacher = await open(room.teacher, '/stories/new');
  await expect(shown(teacher, 'Must not appear in photos')).toBeVisible();
  await expect(shown(teacher, 'Ana R.')).toBeVisible();
  await expectAccessible(teacher);
  await teacher.goto('/');
  await button(teacher, 'Ana digging').click();
  await button(teacher, 'Photo options').click();
  await button(teacher, 'Take down everywhere').click();
  await button(teacher, 'Take down').click();
  await expect(shown(teacher, 'The photo is taken down')).toBeVisible();
  await expect(button(phone, 'Ana digging')).toBeHidden();
  await expectPhotos(phone.getByRole('article'), 1);
});

test('reports reach the office, which removes a message and stops its author', async ({ school, open }) => {
  const room = await school.aClass({ parents: 0 });
  const parent = await school.join(room, await school.aParent('Gil Marsh'), 'Otto M');
  const { id: storyId } = await aStory(room, 'Sports day', ['The relay']);
  await parent.api('POST /api/stories/:storyId/comments', {
    params: { storyId },
    body: { id: randomUUID(), text: 'A waste of time' },
  });
  const threadId = await aThread(parent, room.teacher);
  await send(parent, threadId, 'You are useless');
  const desk = await open(await school.aStaffMember('office'), '/reports', { size: 'tablet' });

  async function sendReport(page: Page, reason: string) {
    await page.getByLabel('What is wrong? (optional)').fill(reason);
    await button(page, 'Send report').click();
    await expect(shown(desk, reason)).toBeVisible();
  }
  const teacher = await open(room.teacher, `/stories/${storyId}`);
  await button(teacher, 'Report the comment by Gil Marsh').click();
  await sendReport(teacher, 'Unkind');
  await button(teacher, 'Delete the comment by Gil Marsh').click();
  await button(teacher, 'Delete').click();
  await expect(shown(teacher, 'A waste of time')).toBeHidden();
  await teacher.goto(`/messages/${threadId}`);
  await button(teacher, 'Message options').click();
  await button(teacher, 'Report to the school').click();
  await sendReport(teacher, 'Abusive');
  const phone = await open(parent);
  await button(phone, 'The relay').click();
  await button(phone, 'Photo options').click();
  await button(phone, 'Report to the school').click();
  await sendReport(phone, 'Otto is crying in it');
  await expectPhotos(desk.getByRole('article').filter({ hasText: 'Otto is crying' }), 1);
  await expect(shown(desk, 'A waste of time')).toBeVisible();
  await expectAccessible(desk);

  const card = desk.getByRole('article').filter({ hasText: 'You are useless' });
  await button(card, "Author's account").click();
  await desk.getByRole('switch', { name: /^Stop this account from writing/ }).click();
  await expect(desk.getByRole('switch', { name: /^Stop this account from writing/ })).toBeChecked();
  await button(dialog(desk), 'Close').click();
  await button(card, 'Remove').click();
  await button(dialog(desk), 'Remove').click();
  await expect(shown(teacher, 'Message unsent')).toBeVisible();

  await phone.goto(`/messages/${threadId}`);
  await phone.getByRole('textbox', { name: 'Message' }).fill('And another thing');
  await button(phone, 'Send').click();
  await expect(
    phone.getByText('The school has stopped this account from writing. Call the office.').first(),
  ).toBeVisible();
});
