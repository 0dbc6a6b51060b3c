import { expect, signInOnScreen, storedOnDevice, test } from './support';

const welcome = (page) => page.getByRole('button', { name: 'Sign in', exact: true });

test('one account signs out offline and another signs in: nothing of the first remains', async ({ school, open }) => {
  const first = await school.aStaffMember('principal', 'Grace Okafor');
  const second = await school.aParent('Sam Ortiz');
  const page = await open(first, '/staff', { installed: true });
  await expect.poll(() => storedOnDevice(page)).toContain('GET /api/staff');
  const [cookie] = await page.context().cookies();
  expect(await storedOnDevice(page)).toContain(first.identifier);
  expect(await storedOnDevice(page)).not.toContain(cookie!.value);
  const statusOfFirstLogin = async () =>
    (await fetch(`${school.server.url}/api/me`, { headers: { authorization: `Bearer ${cookie!.value}` } })).status;

  const otherTab = await page.context().newPage();
  await otherTab.goto('/settings');
  await expect(otherTab.getByText(first.identifier).first()).toBeVisible();
  await page.goto('/settings');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(welcome(page)).toBeVisible();
  await expect(welcome(otherTab)).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Grace Okafor|GET \/api\/staff/);

  // The server has not been told, and the browser still holds the cookie.
  expect(await statusOfFirstLogin()).toBe(200);
  await page.goBack();
  await expect(welcome(page)).toBeVisible();
  await page.context().setOffline(false);
  await page.goto('/settings');
  await expect(welcome(page)).toBeVisible();
  await expect.poll(statusOfFirstLogin).toBe(401);

  await signInOnScreen(page, second);
  await expect(page.getByText(second.identifier).first()).toBeVisible();
  await expect(welcome(otherTab)).toBeHidden();
  await page.context().setOffline(true);
  await page.goto('/staff');
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByText(first.name)).toHaveCount(0);
  expect(await storedOnDevice(page)).not.toMatch(new RegExp(`${first.name}|${first.id}`));
});

test('a login that the server ends is signed out at once, and its content is wiped', async ({ school, open }) => {
  const principal = await school.aStaffMember('principal', 'Lena Fischer');
  const page = await open(principal, '/staff');
  await expect.poll(() => storedOnDevice(page)).toContain('GET /api/staff');

  const body = { currentPassword: principal.password, newPassword: 'another long password' };
  await principal.api('PUT /api/me/password', { body });
  await expect(welcome(page)).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Lena Fischer|GET \/api\/staff/);
});

test('a class that a parent loses leaves the device', async ({ school, open }) => {
  const { teacher, parents, className } = await school.aClass({ name: 'Otters' });
  const page = await open(parents[0]!, '/settings');
  await expect.poll(() => storedOnDevice(page)).toContain(className);

  await teacher.api('POST /api/links/:linkId/revoke', { params: { linkId: parents[0]!.linkId } });
  await expect.poll(() => storedOnDevice(page)).not.toContain(className);
  expect(await storedOnDevice(page)).toContain(parents[0]!.name);
});
