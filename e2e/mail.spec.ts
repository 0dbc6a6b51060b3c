import { Mailbox } from '../server/src/testing/mailbox';
import { button, expect, expectAccessible, School, shown, test } from './support';

const mailbox = new Mailbox();
test.beforeAll(() => mailbox.open());
test.afterAll(() => mailbox.close());

/** The link of this purpose that was mailed to an address. */
async function mailedLink(address, purpose) {
  const find = () =>
    mailbox
      .of(address)
      .flatMap(({ text }) => new RegExp(`http\\S+/${purpose}/\\S+`).exec(text) ?? [])
      .at(-1);
  await expect.poll(find).toBeDefined();
  return find();
}

test('by mail, staff are invited, an address is confirmed and a forgotten password is replaced', async ({
  startServer,
  open,
}) => {
  const server = await startServer({ env: mailbox.settings });
  const school = await School.setUp(server);
  const desk = await open(school.admin, '/staff', { size: 'desktop' });
  await button(desk, 'Invite staff').click();
  await desk.getByLabel('Their name').fill('Noor Haddad');
  await desk.getByLabel('Their email').fill('noor@school.example');
  await button(desk, 'Send invitation').click();
  const newcomer = await open(server, await mailedLink('noor@school.example', 'invite'));
  await newcomer.getByLabel('Password', { exact: true }).fill('a long test password');
  await button(newcomer, 'Create account and join').click();
  await expect(newcomer).toHaveURL('/classes');

  const parent = await school.aParent();
  const email = 'sam@home.example';
  const phone = await open(parent, '/settings');
  await button(phone, /Email address/).click();
  await phone.getByLabel('Email', { exact: true }).fill(email);
  await phone.getByLabel('Your password', { exact: true }).fill(parent.password);
  await button(phone, 'Send a link to confirm it').click();
  await phone.goto(await mailedLink(email, 'verify'));
  await expect(button(phone, 'Confirm')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Confirm').click();
  await expect(shown(phone, `${email} is confirmed`)).toBeVisible();
  await phone.goto('/notifications/settings');
  await expect(phone.getByRole('switch', { name: /Daily email/ })).toBeChecked();
  await phone.getByRole('switch', { name: /Daily email/ }).click();
  await expect.poll(async () => (await parent.api('GET /api/me/digest')).enabled).toBe(false);

  const laptop = await open(server);
  await laptop.getByLabel('Email or username').fill(email);
  await button(laptop, 'Forgot your password?').click();
  await button(laptop, 'Send a reset link').click();
  await expect(laptop.getByText(/a link is on its way/)).toBeVisible();
  await laptop.goto(await mailedLink(email, 'reset'));
  await laptop.getByLabel('New password', { exact: true }).fill('another long password');
  await button(laptop, 'Save and sign in').click();
  await expect(laptop).not.toHaveURL(/reset/);
  const { token } = await server.api('POST /api/sessions', {
    body: { identifier: email, password: 'another long password' },
  });
  expect(token).toBeTruthy();
});
