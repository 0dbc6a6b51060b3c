import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { closeApp, fill, openApp, press, screen, waitFor } from './support/app';
import { phone } from './support/native';
import { aClass } from './support/school';

let room: Awaited<ReturnType<typeof aClass>>;
beforeAll(async () => {
  room = await aClass();
});

function teacherSends(body: string) {
  const params = { threadId: room.threadId };
  return room.teacher('POST /api/threads/:threadId/messages', { params, body: { id: randomUUID(), body } });
}

test("a teacher posts a story with photos from the gallery, and the parent's feed shows it", async () => {
  phone.gallery = ['one.jpg', 'two.jpg'].map((fileName) => {
    const file = new File(Paths.cache, fileName);
    file.write(new Uint8Array(readFileSync(join(__dirname, 'support/photo.jpg'))));
    return { uri: file.uri, fileName };
  });
  await openApp('/', room.teacherLogin);
  await press('link', 'New story');
  await fill("What's happening in class?", 'We built towers');
  await press('button', 'Gallery');
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  await press('button', 'Post');
  await waitFor(async () => expect((await room.parent('GET /api/stories')).items).toHaveLength(1));
  expect(screen).toHavePathname('/');

  await closeApp();
  await openApp('/', room.parentLogin);
  await screen.findByText('We built towers');
  const isPhoto = ({ type, props }) => type === 'Image' && /^file:.*\/photos\//.test(props.source?.uri);
  await waitFor(() => expect(screen.UNSAFE_root.findAll(isPhoto).length).toBe(2));
});

test('a parent sends a message, and the answer arrives in the open thread', async () => {
  await openApp(`/messages/${room.threadId}`, room.parentLogin);
  await fill('Message', 'Ana is at the dentist');
  await press('button', 'Send');
  await waitFor(async () => {
    const { items } = await room.teacher('GET /api/threads/:threadId/messages', {
      params: { threadId: room.threadId },
    });
    expect(items.map(({ body }) => body)).toContain('Ana is at the dentist');
  });
  await screen.findByText('Ana is at the dentist');

  await teacherSends('Thanks for telling me');
  await screen.findByText('Thanks for telling me');
});

test('a notification that starts the app opens its thread once, and the next start opens Home', async () => {
  await teacherSends('The bus is late');
  const data = { type: 'thread', id: room.threadId };
  const tap = { notification: { request: { identifier: randomUUID(), content: { data } } } };
  phone.lastTap = tap;
  await openApp('/', room.parentLogin);
  await waitFor(() => expect(screen).toHavePathname(`/messages/${room.threadId}`));
  // The system may also hand the same tap to the listeners.
  await act(async () => {
    for (const listener of phone.tapListeners) listener(tap);
  });
  await screen.findByText('The bus is late');
  await act(async () => router.back());
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
  expect(phone.lastTap).toBeNull();

  screen.unmount();
  await openApp('/');
  await screen.findByRole('link', { name: 'Home' });
  expect(screen).toHavePathname('/');
});

test('a family claims an item on the wishlist', async () => {
  const body = { classId: room.classId, name: 'Glue sticks', qtyNeeded: 3, photoId: null };
  await room.teacher('PUT /api/wishlist/:itemId', { params: { itemId: randomUUID() }, body });
  await openApp('/signups/wishlist', room.parentLogin);
  await screen.findByText('0 of 3 claimed');
  await press('button', 'Claim Glue sticks');
  await press('button', 'Claim');
  await screen.findByText('1 of 3 claimed');
  await screen.findByText("You're bringing 1");
});
