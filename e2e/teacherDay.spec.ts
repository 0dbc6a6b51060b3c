import type { Locator, Page } from '@playwright/test';
import { aStory, aThread, button, expect, expectAccessible, expectPhotos, send, shown, test } from './support';
import { press, tabTo } from './support/keyboard';

const link = (within: Page | Locator, name: string | RegExp) => within.getByRole('link', { name });
const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });

test('by keyboard alone, the checklist leads a new teacher to a first story, and is then gone', async ({
  school,
  open,
}) => {
  const page = await open(await school.aStaffMember('teacher'), '/', { size: 'small' });
  const checklist = page.getByRole('region', { name: 'Get your class started' });
  await expect(shown(checklist, '0 of 4 done')).toBeVisible();
  await expect(checklist.getByRole('link')).toHaveCount(1);
  await expectAccessible(page);
  await press(link(checklist, 'Create a class'));
  await expect(page.getByRole('textbox', { name: 'Class name' })).toBeFocused();
  await page.keyboard.type('Owls\n');
  await expect(title(page, 'Owls')).toBeFocused();

  await press(link(page, 'Home'));
  await press(link(checklist, 'Invite families'));
  await expect(title(page, 'Invite families')).toBeFocused();
  const code = await page.getByTestId('class-code').filter({ visible: true }).innerText();
  await page.goBack();
  await expect(link(checklist, 'Invite families')).toBeFocused();

  await school.join({ code }, await school.aParent('Rosa Reyes'), 'Ana R', { pending: true });
  await press(link(checklist, 'Approve the first family'));
  await press(button(page, 'Approve Rosa Reyes'));
  await press(button(page, 'Approve'));
  await expect(shown(page, 'Rosa Reyes has joined')).toBeVisible();
  await page.goBack();
  await expect(shown(checklist, '3 of 4 done')).toBeVisible();
  await expectAccessible(page);

  await press(link(checklist, 'Post your first story'));
  await tabTo(page.getByRole('textbox'));
  await page.keyboard.type('Welcome to Owls');
  await press(button(page, 'Post'));
  await expect(page.getByRole('article')).toContainText('Welcome to Owls');
  await expect(checklist).toHaveCount(0);
});

test('a hidden checklist gives way to the empty screen, and the server remembers it', async ({ school, open }) => {
  const teacher = await school.aStaffMember('teacher');
  const page = await open(teacher);
  await button(page, 'Hide this checklist').click();
  await expect(shown(page, 'Start with your class')).toBeVisible();
  await expect.poll(() => teacher.api('GET /api/first-steps')).toEqual({ steps: null });
});

test('from Home, a teacher of many classes is one tap from a request, a message and the camera', async ({
  school,
  open,
}) => {
  const room = await school.aClass({ name: 'Violins' });
  const { teacher, parents } = room;
  for (let at = 1; at < 7; at += 1) await school.aClass({ name: `Music ${at}`, parents: 0, teacher });
  await aStory(room, 'Scales');
  await school.join(room, await school.aParent('Pat Doe'), 'Max D', { pending: true });
  await send(parents[0]!, await aThread(parents[0]!, teacher), 'Is there a lesson today?');
  const page = await open(teacher, '/', { size: 'desktop' });

  const middleOf = (each: Locator) => each.boundingBox().then((box) => Math.round(box!.x + box!.width / 2));
  await expect(page.getByRole('article')).toBeVisible();
  expect(await middleOf(page.getByRole('article'))).toBe(await middleOf(page.getByRole('main')));

  await link(page, 'Review').click();
  await expect(button(page, 'Approve Pat Doe')).toBeVisible();
  await page.goBack();
  await link(page, /1 message to read.*Rosa Reyes/).click();
  await expect(title(page, 'Rosa Reyes')).toBeVisible();
  await page.goBack();

  await link(page, 'Post a photo').click();
  await button(page, 'Take photo').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, /^Post to/).click();
  await page.getByRole('checkbox', { name: 'All my classes' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Post').click();
  await expectPhotos(page.getByRole('article').filter({ hasText: '7 classes' }), 1);

  await page.goto('/messages/new');
  await page.getByRole('switch', { name: 'Write to several families' }).click();
  await page.getByRole('checkbox', { name: 'All my classes' }).click();
  await expect(page.getByRole('checkbox', { name: /^Everyone in/, checked: true })).toHaveCount(7);
});

test("an award's toast hides nothing below the title, and its Undo goes after ten minutes", async ({
  school,
  open,
}) => {
  const { teacher } = await school.aClass();
  const page = await open(teacher, '/points', { prepare: (tab) => tab.clock.install() });
  await button(page, 'Ana R., 0 points').click();
  await button(page, 'Being kind +2').click();
  await expect(button(page, 'Undo')).toBeInViewport({ ratio: 1 });
  const [toast, content] = [
    await page.getByTestId('toast').boundingBox(),
    await button(page, 'Whole class').boundingBox(),
  ];
  expect(toast!.y + toast!.height).toBeLessThan(content!.y);
  expect(toast!.x).toBeLessThan((await title(page, 'Points').boundingBox())!.x);

  const undo = button(page, 'Undo Being kind for Ana R.');
  await expect(undo).toBeVisible();
  // No answer from the server may take the button away, or set its time anew.
  await page.context().setOffline(true);
  await page.clock.fastForward('09:00');
  await expect(undo).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(undo).toHaveCount(0);
  await expect(page.getByText(/^Being kind · /)).toBeVisible();
});

test('an abandoned event waits as a draft until it is discarded', async ({ school, open }) => {
  const page = await open((await school.aClass({ parents: 0 })).teacher, '/calendar');
  const name = page.getByRole('textbox', { name: 'Title' });
  await link(page, 'New event').click();
  await name.fill('Book fair');
  await button(page, 'Back').click();
  await link(page, 'New event').click();
  await expect(name).toHaveValue('Book fair');
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await link(page, 'New event').click();
  await expect(name).toHaveValue('');
});
