import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { root } from '../scripts/run';
import { expect, expectAccessible, type Person, School, test } from './support';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const title = (page: Page) => page.getByRole('heading', { level: 1 });

async function signIn(page: Page, { identifier, password }: Pick<Person, 'identifier' | 'password'>) {
  await field(page, 'Email or username').fill(identifier);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

test('a lone teacher sets up from the printed link and lands on their class', async ({ open, startServer }) => {
  const server = await startServer();
  const page = await open(server);
  await expect(page.getByText("This server isn't set up yet")).toBeVisible();
  await expectAccessible(page);

  const setupLink = await server.setupLink();
  await page.goto(setupLink);
  await field(page, 'Your name').fill('Priya Shah');
  await field(page, 'Email or username').fill('priya@school.example');
  await field(page, 'Password').fill('chalk and cheese');
  await field(page, 'School name').fill('Maple Elementary');
  await button(page, 'Time zone: Chicago').click();
  await page.getByRole('searchbox').fill('los ang');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Los Angeles' }).click();
  await page.getByRole('checkbox', { name: 'I also teach a class' }).press('Space');
  await button(page, 'Finish set-up').click();
  await expect(field(page, 'Class name')).toHaveAccessibleDescription('Fill this in.');
  await expectAccessible(page);
  await field(page, 'Class name').fill('Room 12');
  await button(page, 'Finish set-up').click();
  await expect(page).toHaveURL(/\/classes\/[\w-]+$/);
  const me = await (await page.request.get('/api/me')).json();
  expect(me.classes).toMatchObject([{ name: 'Room 12', timeZone: 'America/Los_Angeles' }]);
  expect(await (await page.request.get('/api/server')).json()).toMatchObject({ districtName: 'Maple Elementary' });

  await page.goto('/settings');
  await button(page, 'Switch role Teacher').click();
  await page.getByRole('radio', { name: 'District admin' }).click();
  await expect(page).toHaveURL('/admin');
  await expect(link(page, 'Staff')).toBeVisible();

  await page.goto(setupLink);
  await expect(title(page)).toHaveText('This link no longer works');
  await expectAccessible(page);
});

test('sign-up shows errors beside their fields, keeps the draft and returns to the link', async ({ open, school }) => {
  const page = await open(school.server, '/settings', { size: 'small' });
  await link(page, 'Create a parent account').click();
  await expect(page).toHaveTitle('Create your account · Classroom');
  await field(page, 'Email or username').fill('two words');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(field(page, 'Your name')).toBeFocused();
  await expect(field(page, 'Email or username')).toHaveAccessibleDescription(/with no spaces/);
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 10 characters.');
  await expectAccessible(page);

  await field(page, 'Your name').fill('Rosa Reyes');
  await field(page, 'Email or username').fill(school.admin.identifier);
  await field(page, 'Password').fill('a long test password');
  await button(page, 'Create account').click();
  await expect(field(page, 'Email or username')).toHaveAccessibleDescription(/already uses this/);
  await field(page, 'Email or username').fill(`rosa-${crypto.randomUUID()}`);
  await button(page, 'Create account').click();
  await expect(page).toHaveURL('/settings');
  await expect(button(page, /^Rosa Reyes .* edit profile$/)).toBeVisible();
});

test('sign-in tells a wrong password from an unreachable server', async ({ open, school }) => {
  const parent = await school.aParent();
  const page = await open(school.server, '/settings');
  await signIn(page, { ...parent, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText("isn't right");

  await page.context().setOffline(true);
  await signIn(page, parent);
  await expect(page.getByRole('alert')).toContainText("Can't sign in right now");
  await expectAccessible(page);

  await page.context().setOffline(false);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/settings');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/welcome');
  await page.reload();
  await expect(title(page)).toHaveText('Welcome to class');
});

test('settings change the name, language, dark mode and password, and last', async ({ open, school }) => {
  const parent = await school.aParent();
  const page = await open(parent, '/settings');
  await button(page, /edit profile$/).click();
  await expect(field(page, 'Your name')).toBeFocused();
  await field(page, 'Your name').fill('Sam Ortiz-Lee');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard what you entered?' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Sam Ortiz-Lee /)).toBeFocused();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('another long password');
  await button(page, 'Save').click();
  await expect(field(page, 'Current password')).toHaveAccessibleDescription("That isn't your current password.");
  await expectAccessible(page);
  await field(page, 'Current password').fill(parent.password);
  await button(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('Password changed');
  await expect(parent.api('GET /api/me')).rejects.toThrow('signed_out');

  await button(page, 'Language English').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(button(page, 'Idioma Español')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(button(page, /^Sam Ortiz-Lee /)).toBeVisible();
  await expect(button(page, 'Idioma Español')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 24, 22)');
  await expectAccessible(page);
});

test('the link from reset-password sets a new password, once', async ({ open, startServer }) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'classroom-reset-'));
  const server = await startServer({ env: { DATA_DIR } });
  const { admin } = await School.setUp(server);
  const printed = execFileSync(
    process.execPath,
    [join(root, 'dist/classroom.js'), 'reset-password', admin.identifier],
    {
      cwd: DATA_DIR,
      env: { DATA_DIR },
    },
  );
  const path = /\/reset\/[\w-]+/.exec(String(printed))![0];

  const page = await open(server, path);
  await field(page, 'New password').fill('another long password');
  await expectAccessible(page);
  await button(page, 'Save and sign in').click();
  await expect(page).toHaveURL('/admin');
  await server.api('POST /api/sessions', { body: { identifier: admin.identifier, password: 'another long password' } });
  await page.goto(path);
  await expect(title(page)).toHaveText('This link no longer works');
  await server.stop();
  rmSync(DATA_DIR, { recursive: true });
});

test('an admin invites by link, finds the newcomer and withdraws another invitation', async ({ open, school }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(school.admin, '/staff', { size: 'desktop', permissions });
  async function invite(name: string) {
    await button(page, 'Invite staff').click();
    await field(page, 'Their name').fill(name);
    await button(page, 'Create link').click();
    await button(page, 'Copy link').click();
    await expect(page.getByText('Copied')).toBeVisible();
    await button(page, 'Close').click();
    return page.evaluate(() => navigator.clipboard.readText());
  }

  const newcomer = await open(school.server, await invite('Noor Haddad'));
  await expect(field(newcomer, 'Your name')).toHaveValue('Noor Haddad');
  await expectAccessible(newcomer);
  await field(newcomer, 'Email or username').fill(`noor-${crypto.randomUUID()}`);
  await field(newcomer, 'Password').fill('a long test password');
  await button(newcomer, 'Create account and join').click();
  await expect(newcomer).toHaveURL('/classes');

  const withdrawn = await invite('Lee Park');
  await expect(button(page, 'Withdraw the invitation for Lee Park')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Withdraw the invitation for Lee Park').click();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('Invitation withdrawn')).toBeVisible();
  await newcomer.goto(withdrawn);
  await expect(title(newcomer)).toHaveText('This link no longer works');

  await page.getByRole('searchbox', { name: 'Search staff' }).fill('haddad');
  await expect(page.getByRole('row')).toHaveText([/Name/, /Noor Haddad.*Teacher.*Maple Elementary/]);
});

test('a parent adds an invited role to the account they have', async ({ open, school }) => {
  const parent = await school.aParent();
  const body = { name: parent.name, role: 'teacher', schoolId: school.schoolId } as const;
  const invitation = await school.admin.api('POST /api/staff/invitations', { body });
  const page = await open(school.server, invitation.link);
  await link(page, 'I already have an account').click();
  await expect(title(page)).toHaveText('Welcome to class');
  await signIn(page, parent);
  await button(page, 'Accept invitation').click();
  await expect(page).toHaveURL('/classes');
  expect((await parent.api('GET /api/me')).roles).toEqual(['teacher', 'parent']);
});

test('the demo signs in with one tap, and Back, reload and unknown addresses work', async ({ open, demo }) => {
  const page = await open(demo, '/', { size: 'tablet' });
  await expect(button(page, 'Principal')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Principal').click();
  await expect(page).toHaveURL('/messages');
  for (const name of ['Staff', 'Settings', 'Staff']) {
    await link(page, name).click();
    await expect(page).toHaveTitle(`${name} · Classroom`);
    await expect(link(page, name)).toHaveAttribute('aria-current', 'page');
  }
  await page.goBack();
  await expect(title(page)).toHaveText('Settings');
  await page.goBack();
  await expect(page.getByRole('table', { name: 'Staff' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('table', { name: 'Staff' })).toBeVisible();

  await page.goto('/no/such/page');
  await expect(title(page)).toHaveText('Page not found');
  await expectAccessible(page);
});

test("the demo's student signs in with one tap, more than once", async ({ open, demo }) => {
  for (const size of ['phone', 'tablet'] as const) {
    const page = await open(demo, '/', { size });
    await button(page, 'Student').click();
    await expect(page.getByText('Hi, Ana!')).toBeVisible();
  }
});
