import { aStory, aThread, button, expect, expectAccessible, send, shown, storedOnDevice, test } from './support';
import { downloadedBy } from './support/downloads';

test('a parent reads the privacy page before signing in, then downloads her data and signs a device out', async ({
  school,
  open,
}) => {
  const { teacher, parents } = await school.aClass();
  const parent = parents[0]!;
  await send(parent, await aThread(parent, teacher), 'Ana will be late');
  const visitor = await open(school.server, '/welcome');
  await visitor.getByRole('link', { name: 'How your data is used' }).click();
  await expect(shown(visitor, 'No ads. No tracking. Nothing is sold.')).toBeVisible();
  await expectAccessible(visitor);
  await button(visitor, 'Back').click();
  await visitor.getByLabel('Email or username').fill(parent.identifier);
  await visitor.getByLabel('Password', { exact: true }).fill(parent.password);
  await button(visitor, 'Sign in').click();
  await expect(shown(visitor, 'No posts yet.')).toBeVisible();

  const page = await open(parent, '/settings');
  await page.getByRole('link', { name: 'My data and devices' }).click();
  const { text } = await downloadedBy(page, button(page, /^Download my data/));
  expect(text).toContain(parent.identifier);
  expect(text).toContain('Ana will be late');
  await expectAccessible(page);

  await button(page, /^Sign out .*Linux$/).click();
  await expect(visitor).toHaveURL(/\/welcome/);
  await button(page, 'Sign out all other devices').click();
  await expect(button(page, /^Sign out/)).toHaveCount(0);
  await expect(shown(page, 'This device')).toBeVisible();
});

test('a teacher deletes her account, and a family keeps her story under "Former member"', async ({ school, open }) => {
  const room = await school.aClass();
  const { teacher, parents } = room;
  await aStory(room, 'We planted beans', ['Seedlings']);
  const threadId = await aThread(teacher, parents[0]!);
  await send(teacher, threadId, 'Ana had a hard morning');
  await send(parents[0]!, threadId, 'Thank you for telling me');
  const family = await open(parents[0]!, `/messages/${threadId}`);
  await expect(shown(family, 'Ana had a hard morning')).toBeVisible();

  const page = await open(teacher, '/settings');
  await page.getByRole('link', { name: 'Delete account' }).click();
  await expect(page.getByText(/does not cancel a subscription/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete account').click();
  await page.getByLabel('Your password').fill('not her password');
  await button(page, 'Delete for good').click();
  await expect(shown(page, "That isn't your current password.")).toBeVisible();
  await page.getByLabel('Your password').fill(teacher.password);
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();
  await expect(page).toHaveURL(/\/welcome$/);
  await expect.poll(() => storedOnDevice(page)).not.toContain(teacher.name);

  await expect(shown(family, 'Ana had a hard morning')).toHaveCount(0);
  await expect(shown(family, 'Thank you for telling me')).toBeVisible();
  await family.goto('/');
  await expect(family.getByRole('article')).toContainText(/Former member.*We planted beans/s);
  await expect(family.getByRole('article').locator('img')).toHaveCount(0);
});
