import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  aStory,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  expectPhotos,
  jpeg,
  shown,
  signInOnScreen,
  test,
} from './support';

const pointsOf = ({ teacher, classId }) => teacher.api('GET /api/classes/:classId/points', { params: { classId } });

test('check 6: a claim of 2 where 1 is left is saved as 1, fulfils the item, and the teacher sees both claimants', async ({
  school,
  open,
}) => {
  const { teacher, parents, classId } = await school.aClass({ parents: 2 });
  const desk = await open(teacher, '/signups');
  await desk.getByRole('radio', { name: 'Wishlist' }).click();
  await button(desk, 'Add an item').click();
  await desk.getByRole('textbox', { name: 'What do you need?' }).fill('Glue sticks');
  await desk.getByRole('textbox', { name: 'How many?' }).fill('0');
  await chooseFiles(desk, button(desk, 'Gallery'), [{ name: 'glue.jpg', buffer: await jpeg() }]);
  await expect(button(desk, 'Remove photo')).toBeVisible();
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Use 1 or more.')).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole('textbox', { name: 'How many?' }).fill('3');
  await button(desk, 'Save').click();
  await expect(desk.getByText('0 of 3 claimed')).toBeVisible();
  const [{ id: itemId }] = (await teacher.api('GET /api/wishlist')).items;
  await parents[1]!.api('POST /api/wishlist/:itemId/claims', {
    params: { itemId },
    body: { id: randomUUID(), qty: 2 },
  });

  const phone = await open(parents[0]!, `/open/wishlist/${classId}`);
  await expect(phone).toHaveURL(`/signups/wishlist?classId=${classId}`);
  await expectPhotos(phone.getByRole('article'), 1);
  await button(phone, 'Claim Glue sticks').click();
  await button(phone, 'How many will you bring?: more').click();
  await expectAccessible(phone);
  await button(phone, 'Claim').click();
  await expect(phone.getByRole('article')).toHaveText(/3 of 3 claimed.*Fulfilled.*You're bringing 1/);
  await expect(phone.getByText('Minh')).toHaveCount(0);
  await expect(desk.getByRole('article')).toHaveText(/Fulfilled.*Minh Tran × 2.*Rosa Reyes × 1/);
  await expectAccessible(desk);

  await button(phone, 'Cancel my claim on Glue sticks').click();
  await expect(desk.getByText('2 of 3 claimed')).toBeVisible();
});

test('check 9: +2 raises the total that the parent sees, and an undo after three minutes takes it back', async ({
  school,
  open,
}) => {
  const room = await school.aClass();
  const [desk, phone] = [await open(room.teacher, '/points'), await open(room.parents[0]!, '/points')];
  await expect(shown(phone, '0 points')).toBeVisible();
  await button(desk, 'Ana R., 0 points').click();
  await expectAccessible(desk);
  await button(desk, 'Being kind +2').click();
  await expect(shown(phone, '2 points')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Sprout: earned' })).toBeVisible();
  await expectAccessible(phone);
  await button(desk, 'Undo Being kind for Ana R.').click();
  await expect(shown(phone, '0 points')).toBeVisible();

  // An award that is three minutes old when it arrives, as one from a device that was offline.
  const { skills, students } = await pointsOf(room);
  const body = {
    id: randomUUID(),
    skillId: skills.find(({ name }) => name === 'Not giving up').id,
    studentIds: [students[0].id],
    secondsAgo: 180,
  };
  await room.teacher.api('POST /api/classes/:classId/awards', { params: { classId: room.classId }, body });
  await expect(shown(phone, '2 points')).toBeVisible();
  await expect(desk.getByText('Not giving up · 3 min ago')).toBeVisible();
  await button(desk, 'Undo Not giving up for Ana R.').click();
  await expect(shown(phone, '0 points')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Sprout: not yet' })).toBeVisible();
});

test('a teacher adds a skill, awards several and the whole class, and exports the report', async ({ school, open }) => {
  const { teacher } = await school.aClass({ parents: 3 });
  const page = await open(teacher, '/points', { size: 'tablet' });
  await button(page, 'Points options').click();
  await button(page, 'Edit skills').click();
  await button(page, 'New skill').click();
  await page.getByRole('textbox', { name: 'Skill' }).fill('Tidy desk');
  await button(page, 'Points: more').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Delete Tidy desk')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete Teamwork').click();
  await expect(shown(page, 'Deleted: Teamwork')).toBeVisible();
  await button(page, 'Delete Off task').click();
  await button(page.getByRole('group', { name: 'Off task' }), 'Undo').click();
  await expect(button(page, 'Delete Off task')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Whole class').click();
  await expect(button(page, 'Tidy desk +2')).toBeVisible();
  await expect(button(page, /Teamwork/)).toHaveCount(0);
  await button(page, 'Tidy desk +2').click();
  await button(page, 'Select several').click();
  for (const name of [/Ana/, /Eli/]) await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await button(page, 'Award 2 students').click();
  await button(page, 'Off task −1').click();
  await expect(button(page, 'Undo Off task for Ana R., Eli C.')).toBeVisible();

  await button(page, 'Points options').click();
  await button(page, 'Class report').click();
  await page.getByRole('radio', { name: 'Dates' }).click();
  await expect(button(page, /^Last day/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(page.getByRole('row')).toHaveCount(4);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  expect((await readFile(await download.path(), 'utf8')).split('\r\n').slice(1, 4)).toEqual([
    'Ana,R,2,1,1',
    'Bao,T,2,0,2',
    'Eli,C,2,1,1',
  ]);
});

test('check 10: a student code works once, and then shows "Code no longer valid."', async ({ school, open }) => {
  const room = await school.aClass();
  await aStory(room, 'We planted beans');
  const desk = await open(room.teacher, `/classes/${room.classId}`);
  await desk.getByRole('link', { name: /Student codes/ }).click();
  await button(desk, 'Make codes for everyone').click();
  const code = await desk.getByTestId('student-code').innerText();
  await expectAccessible(desk);
  await button(desk, 'Print 1 card').click();
  await expect(desk.frameLocator('iframe').locator('body')).toContainText(code);

  const [tablet, second] = [await open(school.server, '/join', { size: 'tablet' }), await open(school.server, '/join')];
  await tablet.getByLabel('Code', { exact: true }).fill(code);
  await button(tablet, 'Continue').click();
  await expect(shown(tablet, 'Hi, Ana!')).toBeVisible();
  await expect(shown(tablet, 'We planted beans')).toBeVisible();
  await expect(tablet.getByRole('navigation').getByRole('link', { name: /Messages|Calendar|Albums/ })).toHaveCount(0);
  await expect(tablet.getByText(/Like|Comment/)).toHaveCount(0);
  await expectAccessible(tablet);
  await tablet.goto('/premium');
  await expect(tablet).toHaveURL('/');

  await second.getByLabel('Code', { exact: true }).fill(code);
  await button(second, 'Continue').click();
  await expect(shown(second, 'Code no longer valid.')).toBeVisible();
  await second.goto(`/join/${code.replace(' ', '')}`);
  await button(second, 'Yes, let me in').click();
  await expect(shown(second, 'Code no longer valid.')).toBeVisible();
  await expectAccessible(second);

  await button(desk, 'Sign out Ana R.').click();
  await expect(tablet).toHaveURL(/welcome/);
});

test('an album takes photos directly and from a story; a parent views and saves; deleting it spares the story', async ({
  school,
  open,
}) => {
  const { teacher, parents } = await school.aClass();
  const desk = await open(teacher, '/albums');
  await button(desk, 'New album').click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Spring');
  await button(desk, 'Create album').click();
  await chooseFiles(desk, button(desk, 'Add photos'), [{ name: 'one.jpg', buffer: await jpeg('#f00') }]);
  await expect(button(desk, 'Open photo')).toHaveCount(1);
  const albumUrl = desk.url();

  await desk.goto('/stories/new');
  await chooseFiles(desk, button(desk, 'Gallery'), [{ name: 'two.jpg', buffer: await jpeg('#00f') }]);
  await button(desk, /Also add to an album/).click();
  await desk.getByRole('radio', { name: /Spring/ }).click();
  await button(desk, 'Post').click();

  const phone = await open(parents[0]!, '/albums');
  const cover = phone.getByRole('link', { name: /Spring.*2 photos/ });
  await expectPhotos(cover, 1);
  await expectAccessible(phone);
  await cover.click();
  await expect(button(phone, 'Open photo')).toHaveCount(2);
  await expectAccessible(phone);
  await button(phone, 'Open photo').first().click();
  const [download] = await Promise.all([phone.waitForEvent('download'), button(phone, 'Save photo').click()]);
  expect((await readFile(await download.path())).subarray(0, 2).toString('hex')).toBe('ffd8');

  await desk.goto(albumUrl);
  await button(desk, 'Album options').click();
  await button(desk, 'Rename').click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Summer');
  await button(desk, 'Save').click();
  await expect(desk.getByRole('heading', { name: 'Summer' })).toBeVisible();
  await button(desk, 'Album options').click();
  await button(desk, 'Delete').click();
  await button(desk.getByRole('dialog', { name: 'Delete this album?' }), 'Delete').click();
  await expect(shown(desk, 'No albums yet')).toBeVisible();
  await expectPhotos((await open(parents[0]!)).getByRole('article'), 1);
});

test('a teacher adds a co-teacher, who then has the class', async ({ school, open }) => {
  const { teacher, classId, code } = await school.aClass();
  const colleague = await school.aStaffMember('teacher', `Aaron ${code}`);
  const desk = await open(teacher, `/classes/${classId}`);
  await button(desk, 'Add a co-teacher').click();
  await desk.getByRole('radio', { name: colleague.name }).click();
  await expect(button(desk, `Take ${colleague.name} off this class`)).toBeVisible();

  const theirs = await open(school.server, `/classes/${classId}`);
  await signInOnScreen(theirs, colleague);
  await expect(theirs.getByTestId('class-code')).toHaveText(code);
});
