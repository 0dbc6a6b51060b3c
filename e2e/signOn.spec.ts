import type { Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import { startClever, startOidc } from '../server/src/testing/providers';
import { button, expect, expectAccessible, School, shown, test } from './support';

const signedInAs = async (page: Page) => (await (await page.request.get('/api/me')).json()).name;

test('sign-on through OpenID Connect and Clever, in a browser', async ({ startServer, open }) => {
  test.slow();
  const [oidc, clever] = [await startOidc(), await startClever()];
  try {
    const server = await startServer({
      env: { ...oidc.settings(), OIDC_SCHOOL_NAME: 'District login', ...clever.settings },
    });
    oidc.allow(server.url);
    const school = await School.setUp(server);
    const { code, teacher } = await school.aClass({ parents: 0, name: 'Owls' });

    oidc.person = { sub: 'rosa', name: 'Rosa Reyes', email: 'rosa@home.example', email_verified: true };
    const phone = await open(server, `/join/${code}`);
    await phone.getByRole('link', { name: 'Create a parent account' }).click();
    await button(phone, 'Continue with District login').click();
    await expect(shown(phone, 'Who is your child in this class?')).toBeVisible();
    expect(await signedInAs(phone)).toBe('Rosa Reyes');

    // With no password, the sign-on of a moment ago is the proof.
    await phone.goto('/delete-account');
    await button(phone, 'Delete account').click();
    await button(phone, 'Delete for good').click();
    await expect(shown(phone, 'Your account is deleted.')).toBeVisible();

    oidc.person = { sub: 'priya', email: 'priya@district.example' };
    const desk = await open(teacher, '/settings');
    await button(desk, 'Link District login').click();
    await desk.getByLabel('Your password').fill(teacher.password);
    await button(desk, 'Continue').click();
    await expect(shown(desk, 'priya@district.example')).toBeVisible();
    await expectAccessible(desk);

    clever.data.schools = [{ id: 's', name: 'Birch' }];
    clever.data.users = [{ id: 'dana', name: { first: 'Dana', last: 'Cole' }, roles: { teacher: { school: 's' } } }];
    clever.data.sections = [{ id: 'x', name: 'Larks', school: 's', teachers: ['dana'], students: [] }];
    const admin = await open(school.admin, '/import');
    await button(admin, 'Read from Clever').click();
    await button(admin, 'Import').click();
    await expect(shown(admin, 'The roster is imported')).toBeVisible();

    // From Clever's portal, on a device where someone else is signed in.
    clever.person = 'dana';
    await desk.goto('/api/sign-on/clever/callback?code=unasked');
    await expect(shown(desk, 'No posts yet.')).toBeVisible();
    expect(await signedInAs(desk)).toBe('Dana Cole');
  } finally {
    oidc.stop();
    clever.stop();
  }
});

test('a district requires two-step sign-in, and a recovery code gets its principal in', async ({
  startServer,
  open,
}) => {
  test.slow();
  const school = await School.setUp(await startServer());
  const principal = await school.aStaffMember('principal');

  async function turnOn(page: Page): Promise<string[]> {
    await page.getByLabel('Your password').fill(principal.password);
    await button(page, 'Continue').click();
    const secret = (await page.getByTestId('second-factor-key').textContent())!.replaceAll(' ', '');
    await page.getByLabel('Code from your authenticator app').fill(new TOTP({ secret }).generate());
    await button(page.getByRole('dialog'), 'Turn on').click();
    const codes = (await page.getByTestId('recovery-codes').textContent())!.split('\n');
    await expectAccessible(page);
    await button(page, 'I have kept them').click();
    return codes;
  }

  const desk = await open(school.admin, '/settings');
  await desk.getByRole('switch', { name: 'Two-step sign-in' }).click();
  await turnOn(desk);
  await desk.getByRole('link', { name: 'District', exact: true }).click();
  await desk.getByRole('switch', { name: /^Require two-step/ }).click();
  await expect(desk.getByRole('switch', { name: /^Require two-step/ })).toBeChecked();

  const first = await open(principal, '/students');
  await expect(shown(first, 'Your district requires it.')).toBeVisible();
  await button(first, 'Turn on').click();
  const [recoveryCode] = await turnOn(first);
  await expect(first).toHaveURL('/messages');

  const second = await open(school.server);
  await second.getByLabel('Email or username').fill(principal.identifier);
  await second.getByLabel('Password', { exact: true }).fill(principal.password);
  await button(second, 'Sign in').click();
  await second.getByLabel('Code from your authenticator app').fill('000000');
  await button(second, 'Continue').click();
  await expect(shown(second, "That code isn't right, or was already used.")).toBeVisible();
  await second.getByLabel('Code from your authenticator app').fill(recoveryCode!);
  await button(second, 'Continue').click();
  await expect(second).toHaveURL('/messages');
});
