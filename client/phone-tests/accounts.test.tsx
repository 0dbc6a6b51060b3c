import { randomUUID } from 'node:crypto';
import { Directory, Paths } from 'expo-file-system';
import { act } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { Alert, Appearance } from 'react-native';
import { pickDocument } from '@/device/documents';
import { storage } from '@/device/storage';
import { enqueue } from '@/sync/outbox';
import { api, demoLogin, fill, newLogin, openApp, press, screen, waitFor } from './support/app';
import { phone } from './support/native';

test('a link waits behind sign-in, and the token is kept in secure storage until sign-out', async () => {
  const { identifier, password } = demoLogin('teacher');
  await openApp('/settings');
  await fill('Email or username', identifier);
  await fill('Password', 'not the password');
  await press('button', 'Sign in');
  await screen.findByText("That email, username or password isn't right.");

  await fill('Password', password);
  await press('button', 'Sign in');
  await screen.findByText(identifier);
  expect(screen).toHavePathname('/settings');
  expect(await getItemAsync('token.current')).toBeTruthy();

  await press('button', 'Sign out');
  await screen.findByText('Welcome to class');
  expect(screen).toHavePathnameWithParams('/welcome');
  await waitFor(async () => expect(await getItemAsync('token.current')).toBeNull());
});

test("sign-up words the contract's rules beside their fields, with plurals that Hermes lacks", async () => {
  const login = newLogin();
  await openApp('/sign-up?next=/settings');
  await fill('Email or username', login.identifier);
  await fill('Password', 'short');
  await press('button', 'Create account');
  await screen.findByText('Fill this in.');
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();

  await fill('Your name', 'Rosa Reyes');
  await fill('Password', login.password);
  await press('button', 'Create account');
  await screen.findByText(login.identifier);
  await expect(api('POST /api/sessions', { body: login })).resolves.toHaveProperty('token');
});

test('dark mode is kept on the device, and the system is told', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp('/settings', demoLogin('parent'));
  await press('radio', 'Dark');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(await storage.get('appearance')).toBe('dark');
});

test('a principal reaches Staff under More, invites a teacher and withdraws the invitation', async () => {
  const name = newLogin().identifier;
  const alert = jest.spyOn(Alert, 'alert');
  await openApp('/settings', demoLogin('principal'));
  await press('link', /^More/);
  await press('link', 'Staff');
  await press('button', 'Invite staff');
  await fill('Their name', name);
  await press('button', 'Create link');
  await screen.findByDisplayValue(/\/invite\/[\w-]+$/);
  await press('button', 'Close');

  await press('button', `Withdraw the invitation for ${name}`);
  alert.mock.lastCall[2].find(({ text }) => text === 'Withdraw').onPress();
  await waitFor(() => expect(screen.queryByText(name)).toBeNull());
});

test('signing out with something unsent asks first', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const answer = (label: string) =>
    act(async () => alert.mock.lastCall[2].find(({ text }) => text === label).onPress());
  await openApp('/settings', demoLogin('parent'));
  await screen.findByText('Sign out');
  // The server refuses a thread that it does not know, so the message stays in the outbox.
  await act(() => enqueue('message', { threadId: randomUUID(), body: 'Running late' }));

  await press('button', 'Sign out');
  expect(alert.mock.lastCall[1]).toBe("1 story, message or award hasn't been sent yet. Signing out deletes it.");
  await answer('Cancel');
  expect(screen).toHavePathname('/settings');

  await press('button', 'Sign out');
  await answer('Sign out anyway');
  await screen.findByText('Welcome to class');
});

test('a file that was picked for upload does not outlast a sign-out', async () => {
  const textsIn = (folder: Directory): string[] =>
    folder.list().flatMap((entry) => (entry instanceof Directory ? textsIn(entry) : entry.textSync()));
  await openApp('/settings', demoLogin('teacher'));
  phone.document = 'First name,Last name\nAna,Reyes';
  expect(await (await pickDocument()).file.text()).toBe(phone.document);
  expect(textsIn(Paths.cache)).toContain(phone.document);

  await press('button', 'Sign out');
  await waitFor(() => expect(textsIn(Paths.cache)).not.toContain(phone.document));
});
