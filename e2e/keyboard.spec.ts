import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { aParty, aSlip, aStory, button, expect, shown, test } from './support';
import { press, typeInto } from './support/keyboard';

const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });

/** A step has had its result, and has left the focus somewhere from which to go on. */
async function arrivesAt(result: Locator): Promise<void> {
  await expect(result).toBeVisible();
  await expect(result.page().getByRole('dialog')).toHaveCount(0);
  await expect(result.page().locator('#root :focus')).toBeVisible();
}

test('by keyboard alone, a parent joins, reads, answers all that is asked, and writes', async ({ school, open }) => {
  const room = await school.aClass();
  const { teacher, classId } = room;
  await aParty(room, 'Picnic', 3);
  await aSlip(room, 'Farm visit', 5);
  await aStory(room, 'We planted beans.');
  await teacher.api('PUT /api/wishlist/:itemId', {
    params: { itemId: randomUUID() },
    body: { classId, name: 'Glue', qtyNeeded: 1, photoId: null },
  });

  const page = await open(school.server);
  await press(link(page, 'I have a code'));
  await typeInto(field(page, 'Code'), `${room.code}\n`);
  await arrivesAt(title(page, room.className));
  await press(link(page, 'Create a parent account'));
  await typeInto(field(page, 'Your name'), 'Sam Ortiz');
  await typeInto(field(page, 'Email or username'), `sam.${room.code}`);
  await typeInto(field(page, 'Password'), 'a long test password\n');
  await typeInto(field(page, "Child's first name"), 'Leo');
  await typeInto(field(page, 'Last initial'), 'O\n');
  await arrivesAt(shown(page, /^Waiting for the teacher/));
  const { pending } = await teacher.api('GET /api/classes/:classId', { params: { classId } });
  await teacher.api('POST /api/links/:linkId/approve', { params: { linkId: pending[0].linkId }, body: {} });

  const todo = page.getByRole('region', { name: 'To do' });
  await press(button(todo, 'Maybe'));
  await expect(todo).toBeFocused();
  await press(button(todo, 'Sign'));
  await press(page.getByRole('radio', { name: 'Yes' }));
  await typeInto(field(page, 'Your full name'), 'Sam Ortiz\n');
  await expect(todo).toHaveCount(0);
  await arrivesAt(shown(page, 'You said yes for Leo'));

  const story = page.getByRole('article').filter({ hasText: 'We planted beans.' });
  await press(story.getByLabel(/^Like/));
  await arrivesAt(story.getByLabel('Like, 1 like'));

  await press(link(page, 'Messages'));
  await press(link(page, 'New message'));
  await press(button(page, /Priya Shah/));
  await typeInto(field(page, 'Message'), 'Hello');
  await press(button(page, 'Send'));
  await arrivesAt(page.getByTestId('bubble').filter({ hasText: 'Sent' }));
  await press(button(page, 'Back'));

  await press(link(page, 'More'));
  await press(link(page, 'Sign-ups'));
  await press(page.getByRole('radio', { name: 'Wishlist' }));
  await press(button(page, 'Claim Glue'));
  await press(button(page, 'Claim'));
  await expect(page.getByRole('article', { name: 'Glue' })).toBeFocused();
  await arrivesAt(shown(page, "You're bringing 1"));

  await press(link(page, 'More'));
  await press(link(page, 'Absence notes'));
  await press(button(page, 'Absent'));
  await press(button(page, 'Send'));
  await arrivesAt(shown(page, /Waiting for the office/));
});

test('by keyboard alone, a student signs in, opens a photo, sees their points and signs out', async ({
  school,
  open,
}) => {
  const room = await school.aClass();
  await aStory(room, 'We planted beans.', ['Seedlings']);
  const params = { classId: room.classId };
  const { students } = await room.teacher.api('GET /api/classes/:classId', { params });
  const body = { studentIds: [students[0].id] };
  const { items } = await room.teacher.api('POST /api/classes/:classId/student-codes', { params, body });

  const page = await open(school.server, '/', { size: 'tablet' });
  await press(link(page, 'I have a code'));
  await typeInto(field(page, 'Code'), `${items[0].code}\n`);
  await arrivesAt(shown(page, 'Hi, Ana!'));
  await press(button(page, /Seedlings/));
  await press(button(page, 'Close'));
  await expect(button(page, /Seedlings/)).toBeFocused();
  await press(link(page, /^Points$/));
  await expect(title(page, 'My points')).toBeFocused();
  await press(link(page, 'Settings'));
  await press(button(page, 'Sign out'));
  await arrivesAt(title(page, 'Welcome to class'));
});
