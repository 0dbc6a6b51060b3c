// The specification's twelve acceptance checks, through the phone's own screens.

import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { closeApp, demoLogin, fill, openApp, photosShown, press, screen, waitFor } from './support/app';
import { phone } from './support/native';
import { phone as calendarApp, daysShown } from './support/nativeCalendar';
import { aPicture, aTap, setAppState, setConnected, tapNotification } from './support/owner';
import { aClass, admit, anEmptyClass, anEvent, aParent, aStaffMember, demoApi, send } from './support/school';

let room: Awaited<ReturnType<typeof aClass>>;
let neighbour: Awaited<ReturnType<typeof aParent>>;
beforeAll(async () => {
  [room, neighbour] = await Promise.all([aClass(), aParent('Minh Tran')]);
  await admit(room, neighbour.api, 'Bao');
});

const WORDS = "What's happening in class?";
const stories = async () => (await room.parent('GET /api/stories')).items.map(({ text }) => text);
const oneJob = (label: string) => [{ id: randomUUID(), label, capacity: 1 }];

async function handTo(login, path = '/') {
  await closeApp();
  await openApp(path, login);
}

test('check 1: a parent joins with the code, and after approval the feed shows "No posts yet."', async () => {
  const [empty, parent] = await Promise.all([anEmptyClass(), aParent('Lucia Reyes')]);
  await openApp('/join', parent.login);
  await fill('Code', empty.code);
  await press('button', 'Continue');
  await fill("Child's first name", 'Ana');
  await fill('Last initial', 'R.');
  await press('button', 'Ask to join');
  await screen.findByText('Your request is on its way');
  expect(screen.queryByText('No posts yet.')).toBeNull();

  await handTo(empty.teacherLogin, `/classes/${empty.classId}`);
  await screen.findByText(/Parent of Ana R\./);
  await press('button', 'Approve Lucia Reyes');
  await press('button', 'Approve');
  await waitFor(async () => expect((await parent.api('GET /api/me')).classes).toHaveLength(1));

  await handTo(parent.login);
  await screen.findByText('No posts yet.');
});

test("check 2: a story with two camera photos reaches the top of the parent's feed", async () => {
  await room.teacher('POST /api/stories', { body: aStory('Yesterday we sang') });
  phone.shots = [aPicture(), aPicture()];
  await openApp('/', room.teacherLogin);
  await press('link', 'New story');
  await fill(WORDS, 'We built towers');
  for (const count of [1, 2]) {
    await press('button', 'Camera');
    await screen.findByLabelText(`Photo ${count} of ${count}`);
  }
  await press('button', 'Post');
  await waitFor(async () => expect(await stories()).toContain('We built towers'));

  await handTo(room.parentLogin);
  const texts = () => screen.getAllByText(/We built towers|Yesterday we sang/);
  await waitFor(() => expect(texts()).toHaveLength(2));
  expect(texts()[0]).toHaveTextContent('We built towers');
  await waitFor(() => expect(photosShown()).toHaveLength(2));
});

function aStory(text: string) {
  return { id: randomUUID(), classIds: [room.classId], text, photos: [] };
}

test('check 3: a story written offline is queued, and posts by itself after reconnecting', async () => {
  await openApp('/', room.teacherLogin);
  await press('link', 'New story');
  await setConnected(false);
  await fill(WORDS, 'From the basement');
  await press('button', 'Post');
  await screen.findByText(/Queued/);
  expect(screen.getByText('From the basement')).toBeOnTheScreen();

  await setConnected(true);
  await waitFor(async () => expect(await stories()).toContain('From the basement'));
  await waitFor(() => expect(screen.queryByText(/Queued|Sending/)).toBeNull());
  await screen.findByText('From the basement');
});

test('check 4: a premium parent who reads Spanish sees "Field trip Friday" in Spanish', async () => {
  const { id: userId } = await (await demoApi('premium'))('GET /api/me');
  // A teacher of its own, so that the thread holds one message.
  const other = await anEmptyClass();
  await admit(other, await demoApi('premium'), 'Eva');
  const thread = await other.teacher('POST /api/threads', { body: { userId } });
  await send(other.teacher, thread.id, 'Field trip Friday');
  await openApp(`/messages/${thread.id}`, demoLogin('premium'));
  await press('button', 'Ver traducción');
  await screen.findByText('Excursión el viernes.');
});

test('check 5: without premium, "Show translation" opens the paywall', async () => {
  const parent = await aParent('Elena Cruz', 'es');
  const threadId = await admit(room, parent.api, 'Leo');
  await send(room.teacher, threadId, 'Field trip Friday');
  await openApp(`/messages/${threadId}`, parent.login);
  await press('button', 'Ver traducción');
  await screen.findByText('Familiar anual');
  expect(screen).toHavePathname('/premium');
});

test('check 6: a claim of 2 where 1 is left is saved as 1, and the teacher sees both claimants', async () => {
  const params = { itemId: randomUUID() };
  const body = { classId: room.classId, name: 'Glue sticks', qtyNeeded: 3, photoId: null };
  await room.teacher('PUT /api/wishlist/:itemId', { params, body });
  await neighbour.api('POST /api/wishlist/:itemId/claims', { params, body: { id: randomUUID(), qty: 2 } });
  await openApp('/signups/wishlist', room.parentLogin);
  await press('button', 'Claim Glue sticks');
  await press('button', 'How many will you bring?: more');
  await screen.findByText('2');
  await press('button', 'Claim');
  await screen.findByText("You're bringing 1");
  expect(screen.getByText('Fulfilled')).toBeOnTheScreen();

  await handTo(room.teacherLogin, '/signups/wishlist');
  for (const claim of [/Minh Tran × 2/, /Rosa Reyes × 1/]) await screen.findByText(claim);
});

test('check 7: a second parent who taps a full slot sees "Slot just filled."', async () => {
  const { id, slots } = await anEvent(room, { title: 'Book fair', jobs: oneJob('Cashier') });
  await neighbour.api('PUT /api/slots/:slotId/signup', { params: { slotId: slots[0].id }, body: {} });
  await openApp(`/calendar/${id}`, room.parentLogin);
  await press('button', 'Sign up for Cashier');
  await screen.findByText('Slot just filled.');
});

test("check 8: the volunteer list holds the events of both children's classes", async () => {
  const second = await anEmptyClass();
  await admit(second, neighbour.api, 'Linh');
  await anEvent(room, { title: 'Bake sale', jobs: oneJob('Bake') });
  await anEvent(second, { title: 'Mystery readers', jobs: oneJob('Read') });
  await openApp('/', neighbour.login);
  await press('link', /More/);
  await press('link', 'Sign-ups');
  for (const title of ['Bake sale', 'Mystery readers']) await screen.findByText(title);
});

test('check 9: +2 raises the total that the parent sees, and an undo after three minutes takes it back', async () => {
  const params = { classId: room.classId };
  const points = () => room.teacher('GET /api/classes/:classId/points', { params });
  await openApp('/points', room.teacherLogin);
  await press('button', 'Ana R., 0 points');
  await press('button', 'Being kind +2');
  await waitFor(() => expect(phone.haptics).toEqual(['success']));

  await handTo(room.parentLogin, '/points');
  await screen.findByText('2 points');
  // The server's clock is its own, so the award to undo is one that is three minutes old when it arrives.
  const { skills, students } = await points();
  const skillId = skills.find(({ name }) => name === 'Not giving up').id;
  const studentIds = [students.find(({ firstName }) => firstName === 'Ana').id];
  const body = { id: randomUUID(), skillId, studentIds, secondsAgo: 180 };
  await room.teacher('POST /api/classes/:classId/awards', { params, body });
  await screen.findByText('4 points');

  await handTo(room.teacherLogin, '/points');
  await screen.findByText(/Not giving up · 3 min ago/);
  await press('button', 'Undo Not giving up for Ana R.');
  await screen.findByLabelText('Ana R., 2 points');
  await handTo(room.parentLogin, '/points');
  await screen.findByText('2 points');
});

test('check 10: a student code works once, and then shows "Code no longer valid."', async () => {
  const params = { classId: room.classId };
  const { students } = await room.teacher('GET /api/classes/:classId/points', { params });
  const body = { studentIds: [students.find(({ firstName }) => firstName === 'Ana').id] };
  const [{ code }] = (await room.teacher('POST /api/classes/:classId/student-codes', { params, body })).items;
  for (const outcome of ['Hi, Ana!', 'Code no longer valid.']) {
    await handTo(undefined, '/join');
    await fill('Code', code);
    await press('button', 'Continue');
    await screen.findByText(outcome);
  }
});

test("check 11: a message reaches the office inbox, and the reply's notification opens the thread", async () => {
  const principal = await aStaffMember('principal', 'Marcus Bell');
  await openApp('/messages', room.parentLogin);
  await press('button', /School office/);
  await fill('Message', 'When does the bus leave?');
  await press('button', 'Send');
  await screen.findByText(/· Sent$/);
  const path = screen.getPathname();

  await handTo(principal.login, '/messages');
  await screen.findByText(/When does the bus leave/);

  await handTo(room.parentLogin, '/messages');
  await press('button', 'Turn on');
  await waitFor(() => expect(screen.queryByText('Turn on')).toBeNull());
  await setAppState('background');
  await send(principal.api, path.split('/').at(-1), 'At 3:10');
  await waitFor(() => expect(phone.shown).toHaveLength(1));
  const [{ content, trigger }] = phone.shown;
  expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: 'messages' } : null);

  await tapNotification(aTap(content.data));
  await setAppState('active');
  await waitFor(() => expect(screen).toHavePathname(path));
  await screen.findByText('At 3:10');
});

test('check 12: with sync on, an all-day event on 12 May is on 12 May in the device calendar', async () => {
  setTimeZone('Pacific/Auckland');
  const other = await anEmptyClass();
  await admit(other, await demoApi('premium'), 'Iker');
  const today = new Date().toISOString().slice(0, 10);
  const day = `${Number(today.slice(0, 4)) + Number(today.slice(5) >= '05-12')}-05-12`;
  const title = `Zoo ${randomUUID()}`;
  await anEvent(other, { type: 'trip', title, startDay: day, endDay: day });

  await openApp('/calendar', demoLogin('premium'));
  await press('switch', /Sincronizar/);
  const entries = () => [...calendarApp.events.values()].filter((entry) => entry.title.includes(title));
  await waitFor(() => expect(entries()).toMatchObject([{ allDay: true }]));
  expect(daysShown(entries()[0])).toEqual([day, day]);
});
