import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { fill, openApp, press, restartApp, screen, waitFor } from './support/app';
import { phone } from './support/native';
import { aTap, setAppState, setConnected, tapNotification } from './support/owner';
import { aClass, send } from './support/school';

let room: Awaited<ReturnType<typeof aClass>>;
beforeAll(async () => {
  room = await aClass();
});

const LOCKED = 'Classroom is locked';
const toggle = () => screen.getByRole('switch', { name: /Biometric lock/ });
const unread = async () => (await room.parent('GET /api/unread')).messages;

let skipped = 0;
const realNow = Date.now;
beforeEach(() => {
  skipped = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + skipped);
});

/** The wall clock stands still meanwhile, so that the time away is exact on a slow machine too. */
async function leaveFor(seconds: number, meanwhile?: () => Promise<void>) {
  const leftAt = Date.now();
  jest.mocked(Date.now).mockReturnValue(leftAt);
  await setAppState('inactive', 'background');
  await meanwhile?.();
  jest.mocked(Date.now).mockReturnValue(leftAt + seconds * 1000);
  await setAppState('active');
  skipped += seconds * 1000;
  jest.mocked(Date.now).mockImplementation(() => realNow() + skipped);
}

/** iOS turns the app inactive for its prompt. Android's passcode screen puts it in the background. */
async function answerPrompt(count: number, success: boolean) {
  await waitFor(() => expect(phone.prompts).toHaveLength(count));
  await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  await act(async () => phone.prompts.at(-1).answer(success ? { success } : { success, error: 'user_cancel' }));
  await setAppState('active');
  expect(phone.prompts).toHaveLength(count);
}

async function openWithLock() {
  await openApp('/settings', room.parentLogin);
  await press('switch', /Biometric lock/);
  await answerPrompt(1, true);
  expect(toggle()).toBeChecked();
  phone.prompts = [];
}

test('the toggle is disabled until something is enrolled, and takes a passed prompt either way', async () => {
  phone.enrolled = false;
  await openApp('/settings', room.parentLogin);
  await screen.findByText(/First set up face or fingerprint/);
  expect(toggle()).toBeDisabled();
  phone.enrolled = true;
  await leaveFor(600);

  for (const [count, passes, on] of [
    [1, false, false],
    [2, true, true],
    [3, false, true],
    [4, true, false],
  ] as const) {
    await press('switch', /Biometric lock/);
    await answerPrompt(count, passes);
    expect(toggle().props.accessibilityState.checked).toBe(on);
    expect(phone.secureWindow).toBe(on && Platform.OS === 'android');
  }
});

test('the switcher shows only a cover; 4:59 away brings no prompt and 5:00 one; a draft outlasts the lock', async () => {
  await openWithLock();
  await act(async () => router.push(`/messages/${room.threadId}`));
  await fill('Message', 'Half a thought');

  await setAppState('inactive');
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['Classroom']);
  await leaveFor(299);
  expect(phone.prompts).toHaveLength(0);
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();

  await leaveFor(300);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Half a thought')).toBeNull();
  await send(room.teacher, room.threadId, 'For your eyes');
  await screen.findByText('For your eyes', { includeHiddenElements: true });
  expect(await unread()).toBe(1);

  await answerPrompt(1, true);
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  await waitFor(async () => expect(await unread()).toBe(0));

  await leaveFor(-3600);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});

test('it locks at launch, offline too, and stays locked when the passcode is cancelled', async () => {
  await openWithLock();
  await setConnected(false);
  await restartApp('/settings');
  await answerPrompt(1, false);
  expect(phone.prompts[0].options).toMatchObject({ disableDeviceFallback: false });
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText('Rosa Reyes', { includeHiddenElements: true })).toBeNull();

  await press('button', 'Unlock');
  await answerPrompt(2, true);
  await screen.findByText('Rosa Reyes');
  expect(screen).toHavePathname('/settings');
});

test('someone who cannot unlock can sign out, and finds nothing behind the lock', async () => {
  await openWithLock();
  await restartApp('/settings');
  await answerPrompt(1, false);
  await press('button', 'Sign out');
  await screen.findByText('Welcome to class');
  expect(screen.queryByText(/Rosa Reyes/, { includeHiddenElements: true })).toBeNull();
});

test('a notification tapped with the app closed and locked: unlock, the thread once, and Home next time', async () => {
  await openWithLock();
  const tap = aTap({ type: 'thread', id: room.threadId });
  await restartApp('/', async () => {
    await room.parent('POST /api/notifications/read');
    await send(room.teacher, room.threadId, 'The bus is late');
    await waitFor(async () => expect((await room.parent('GET /api/notifications')).unread).toBe(1));
    phone.lastTap = tap;
  });
  await screen.findByText(LOCKED);
  // The system may also hand the same tap to the listeners.
  await tapNotification(tap);
  await waitFor(() => expect(phone.badge).toBe(1));
  expect(screen).toHavePathname(`/open/thread/${room.threadId}`);
  expect(screen.queryByText(/The bus is late/, { includeHiddenElements: true })).toBeNull();

  await answerPrompt(1, true);
  await screen.findByText('The bus is late');
  expect(screen).toHavePathname(`/messages/${room.threadId}`);
  await waitFor(() => expect(phone.badge).toBe(0));
  await act(async () => router.back());
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);

  expect(phone.lastTap).toBeNull();
  await restartApp('/');
  await answerPrompt(2, true);
  await screen.findByText('No posts yet.');
  expect(screen).toHavePathname('/');
});
