import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { File } from 'expo-file-system';
import { act } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Linking, Platform, RefreshControl } from 'react-native';
import { cachedFiles, keptFiles } from '@/device/files';
import { server } from '@/device/server';
import { fill, openApp, press, restartApp, screen, waitFor } from './support/app';
import { setWindow } from './support/layout';
import { phone } from './support/native';
import { aPicture, setConnected } from './support/owner';
import { aClass, send } from './support/school';

let room: Awaited<ReturnType<typeof aClass>>;
beforeAll(async () => {
  room = await aClass();
});
afterEach(() => setWindow(390, 844));

const [QR, BOOK] = [256, 32];
const WORDS = "What's happening in class?";
const newestStory = async () => (await room.parent('GET /api/stories')).items[0];
const onAndroid = Platform.OS === 'android';

describe('photos', () => {
  // Android has nothing to deny, since its own camera app takes the photo.
  const fault = onAndroid ? 'missing' : 'blocked';
  const explanation = onAndroid ? 'No camera could be opened' : 'The camera is blocked';

  test(`a ${fault} camera is explained, and leaves the gallery working`, async () => {
    Object.assign(phone, { camera: fault, shots: [aPicture()], gallery: [aPicture()] });
    await openApp('/stories/new', room.teacherLogin);
    await press('button', 'Camera');
    await screen.findByText(explanation);
    if (!onAndroid) await press('button', 'Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(onAndroid ? 0 : 1);
    await press('button', 'Close');
    await press('button', 'Gallery');
    await screen.findByLabelText('Photo 1 of 1');
  });

  test(`a ${fault} camera leaves the typed code working`, async () => {
    phone.camera = fault;
    await openApp('/join');
    await press('button', 'Scan a QR code');
    await screen.findByText(explanation);
    await press('button', 'Close');
    await fill('Code', room.code);
    await press('button', 'Continue');
    await screen.findByText(/Taught by Priya Shah/);
  });

  test('what is no picture or too large is refused by name, and a HEIC that the phone cannot read is posted', async () => {
    const heic = join(__dirname, '../../server/src/testing/sideways.heic');
    phone.gallery = [
      aPicture({ fileName: 'notes.jpg', width: -1 }, __filename),
      aPicture({ fileName: 'huge.gif', fileSize: 16 * 1024 * 1024 }),
      aPicture({ fileName: 'field.heic', type: 'image/heic', width: -1 }, heic),
    ];
    await openApp('/stories/new', room.teacherLogin);
    await fill(WORDS, 'Sports day');
    await press('button', 'Gallery');
    await screen.findByText(/notes\.jpg: This file isn't a picture\.\s+huge\.gif: .*15/);
    await press('button', 'Post');
    await waitFor(async () => expect(await newestStory()).toMatchObject({ text: 'Sports day', photos: [{}] }));
  });

  test('a queued photo outlasts the clearing of caches and a restart, and can be shared once posted', async () => {
    phone.gallery = [aPicture()];
    await openApp('/stories/new', room.teacherLogin);
    await fill(WORDS, 'In the woods');
    await setConnected(false);
    await press('button', 'Gallery');
    await screen.findByLabelText('Photo 1 of 1');
    await press('button', 'Post');
    await screen.findByText(/Queued/);
    expect(new File(phone.gallery[0].uri).exists).toBe(false);

    await restartApp('/', () => cachedFiles.clear(''));
    await setConnected(true);
    await waitFor(async () => expect(await newestStory()).toMatchObject({ text: 'In the woods', photos: [{}] }));
    await waitFor(async () => expect(await keptFiles.names()).toEqual([]));

    await restartApp(`/stories/${(await newestStory()).id}`);
    await press('button', /^Photo|photo/);
    await waitFor(async () => {
      await press('button', 'Save photo');
      expect(new File(phone.shared[0]).exists).toBe(true);
    });
  });
});

describe('QR codes', () => {
  test("a class's code is read among other barcodes, and a photo with none says so", async () => {
    const book = { format: BOOK, value: '9780000000002' };
    const link = { format: QR, value: `${server.url()}/join/${room.code}` };
    phone.shots = [aPicture({ codes: [book] }), aPicture({ codes: [book, link] })];
    await openApp('/join');
    await press('button', 'Scan a QR code');
    await screen.findByText(/No code was found in that photo/);
    await press('button', 'Scan a QR code');
    await screen.findByText(/Taught by Priya Shah/);
  });

  test("a teacher prints a student's card, whose code signs the student in", async () => {
    await openApp(`/classes/${room.classId}/student-codes`, room.teacherLogin);
    await press('button', 'Make codes for everyone');
    await press('button', 'Print 1 card');
    const code = (await screen.findByTestId('student-code')).props.children;
    await waitFor(() => expect(phone.printed).toEqual([expect.stringContaining(code)]));

    await restartApp('/settings');
    await press('button', 'Sign out');
    await press('link', 'I have a code');
    phone.shots = [aPicture({ codes: [{ format: QR, value: `${server.url()}/join/${code.replace(' ', '')}` }] })];
    await press('button', 'Scan a QR code');
    await screen.findByText('Hi, Ana!');
  });
});

test("the icon's badge follows the bell until sign-out, and Android gets its channels", async () => {
  await openApp('/settings', room.parentLogin);
  await send(room.teacher, room.threadId, 'Bring boots');
  await waitFor(async () => {
    const { unread, items } = await room.parent('GET /api/notifications');
    expect(items[0].link.type).toBe('thread');
    expect(phone.badge).toBe(unread);
  });
  const channels = ['Messages', 'Stories', 'Calendar', 'Wishlist', 'Points', 'School', 'Urgent'];
  expect([...phone.channels.values()]).toEqual(onAndroid ? channels : []);
  await press('button', 'Sign out');
  await waitFor(() => expect(phone.badge).toBe(0));
});

test.each([
  ['/signups/wishlist', '/api/wishlist'],
  ['/messages', '/api/threads'],
])('pulling %s down reads it again', async (path, endpoint) => {
  await openApp(path, room.parentLogin);
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  await screen.findByText(path === '/messages' ? 'Priya Shah' : /wishlist/);
  const requests = jest.spyOn(globalThis, 'fetch').mockClear();
  act(() => control().onRefresh());
  expect(control().refreshing).toBe(true);
  await waitFor(() => expect(control().refreshing).toBe(false));
  expect(requests.mock.calls.map(([url]) => new URL(url).pathname)).toContain(endpoint);
});

test('a tablet turns and splits its screen, and keeps the open thread and its draft', async () => {
  setWindow(1180, 820);
  await openApp(`/messages/${room.threadId}`, room.parentLogin);
  await fill('Message', `Draft ${randomUUID()}`);
  const { value } = screen.getByDisplayValue(/^Draft/).props;
  for (const [width, height, sidebar] of [
    [820, 1180, true],
    [375, 820, false],
    [1180, 820, true],
  ] as const) {
    await act(async () => setWindow(width, height));
    expect(screen.queryAllByText('Albums')).toHaveLength(sidebar ? 1 : 0);
    expect(screen.getByDisplayValue(value)).toBeOnTheScreen();
  }
});

test.each([
  [false, 'default'],
  [true, 'none'],
])('with reduced motion %s, a screen opens with the animation "%s"', async (reduced, animation) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(reduced);
  await openApp('/notifications/settings', room.parentLogin);
  await screen.findByText('Stories');
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.stackAnimation).toBe(animation);
});

if (onAndroid) {
  test('Back leaves a screen, then a tab for Home, and only then the app', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const back = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await openApp('/', room.parentLogin);
    await press('link', /^Messages/);
    await press('link', /Priya Shah/);
    await screen.findAllByLabelText('Message');
    for (const path of ['/messages', '/']) {
      await back();
      expect(screen).toHavePathname(path);
    }
    expect(exit).not.toHaveBeenCalled();
    await back();
    expect(exit).toHaveBeenCalledTimes(1);
  });
}
