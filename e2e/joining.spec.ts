import { decodeQR } from 'qr/decode.js';
import sharp from 'sharp';
import { aStory, button, demoPerson, expect, expectAccessible, shown, storedOnDevice, test } from './support';

test('check 1: a parent joins with the code, and after approval the feed shows "No posts yet."', async ({
  school,
  open,
}) => {
  const { teacher, classId, code } = await school.aClass({ parents: 0 });
  const desk = await open(teacher, `/classes/${classId}`, { size: 'tablet' });
  await expect(desk.getByTestId('class-code')).toHaveText(code);

  const phone = await open(school.server);
  await phone.getByRole('link', { name: 'I have a code' }).click();
  await phone.getByLabel('Code', { exact: true }).fill(`${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await expectAccessible(phone);
  await button(phone, 'Continue').click();
  await expect(shown(phone, `Taught by ${teacher.name}`)).toBeVisible();
  await phone.getByRole('link', { name: 'Create a parent account' }).click();
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Rosa Reyes');
  await phone.getByRole('textbox', { name: 'Email or username' }).fill(`rosa-${code}`);
  await phone.getByRole('textbox', { name: /password/i }).fill('a long test password');
  await button(phone, 'Create account').click();
  await phone.getByRole('textbox', { name: "Child's first name" }).fill('Ana');
  await phone.getByRole('textbox', { name: 'Last initial' }).fill('R.');
  await expectAccessible(phone);
  await button(phone, 'Ask to join').click();
  await expect(shown(phone, 'Your request is on its way')).toBeVisible();
  await expectAccessible(phone);

  await expect(desk.getByText('Parent of Ana R.')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Approve Rosa Reyes').click();
  await expect(desk.getByRole('radio', { name: /Add as a new student/ })).toBeChecked();
  await expectAccessible(desk);
  await button(desk, 'Approve').click();
  await expect(shown(phone, 'No posts yet.')).toBeVisible();
  await expect(button(desk, /Ana R\..*Rosa Reyes/)).toBeVisible();
});

test('a teacher creates a class, pastes its list, and must choose between two students of one name', async ({
  school,
  open,
}) => {
  const teacher = await school.aStaffMember('teacher');
  const page = await open(teacher);
  await page.getByRole('link', { name: 'Create a class' }).click();
  await page.getByRole('textbox', { name: 'Class name' }).fill('Owls');
  await button(page, 'Create class').click();
  await button(page, 'Add students').click();
  const names = page.getByRole('textbox', { name: 'Names, one on each line' });
  await names.fill('Reyes, Ana');
  await expect(button(page, 'Add 2 students')).toBeVisible();
  await page.getByRole('checkbox', { name: /A comma separates two children/ }).click();
  await expect(page.getByRole('group', { name: 'Preview' })).toHaveText('Ana R.');
  await names.fill('1. Reyes, Ana\n\n2. ana ruiz\n3. José Álvarez');
  await expectAccessible(page);
  await button(page, 'Add 3 students').click();
  await expect(page.getByRole('heading', { name: '3 students' })).toBeVisible();

  const code = await page.getByTestId('class-code').filter({ visible: true }).innerText();
  await school.join({ code }, await school.aParent('Rosa Reyes'), 'Ana R', { pending: true });
  await button(page, 'Approve Rosa Reyes').click();
  await expect(button(page, 'Approve')).toBeDisabled();
  const namesakes = page.getByRole('radio', { name: /Ana R\. #/ });
  await expect(namesakes).toHaveCount(2);
  const [tag] = /#\w{4}/.exec(await namesakes.nth(1).innerText())!;
  await namesakes.nth(1).click();
  await button(page, 'Approve').click();
  await expect(button(page, /Ana R\..*Rosa Reyes/)).toHaveCount(1);
  await expect(button(page, /Ana R\..*Rosa Reyes · English/)).toContainText(tag);
  await expect(page.getByRole('heading', { name: '3 students' })).toBeVisible();
});

test('the QR code holds the join link, which the scanner reads; a replaced or switched-off code is refused', async ({
  school,
  open,
}) => {
  const { teacher, classId, code } = await school.aClass({ parents: 0, name: '<b>Owls</b>' });
  const desk = await open(teacher, `/classes/${classId}/invite`);
  await expect(shown(desk, "Phones can't reach this address yet")).toBeVisible();
  await expectAccessible(desk);
  const picture = await sharp(await desk.getByRole('img', { name: /QR code/ }).screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const link = decodeQR({ ...picture.info, data: picture.data });
  expect(link).toBe(`${school.server.url}/join/${code}`);
  await button(desk, 'Print a handout').click();
  await desk.getByRole('button', { name: 'Print', exact: true }).click();
  await expect(desk.frameLocator('iframe').locator('h1')).toHaveText('Join <b>Owls</b>');

  const phone = await open(school.server, '/join', { cameraQr: link });
  await button(phone, 'Scan a QR code').click();
  await expect(phone.getByRole('heading', { name: '<b>Owls</b>' })).toBeVisible();

  await button(desk, 'Replace the code').click();
  await button(desk, 'Replace').click();
  await expect(desk.getByTestId('class-code')).not.toHaveText(code);
  await phone.reload();
  await expect(phone.getByText('No class has this code')).toBeVisible();

  await desk.getByRole('switch', { name: 'Families can ask to join' }).click();
  await expect(shown(desk, 'Class code, switched off')).toBeVisible();
  await phone.goto(`/join/${await desk.getByTestId('class-code').innerText()}`);
  await expect(phone.getByText('No class has this code')).toBeVisible();
});

test('a rejected parent is told, and a revoked one loses the feed at once', async ({ school, open }) => {
  const room = await school.aClass();
  await aStory(room, 'Bean sprouts');
  const stranger = await school.join(room, await school.aParent('Pat Doe'), 'Max D', { pending: true });
  const [desk, waiting, member] = [
    await open(room.teacher, `/classes/${room.classId}`),
    await open(stranger),
    await open(room.parents[0]!),
  ];
  await expect(shown(member, 'Bean sprouts')).toBeVisible();

  await button(desk, 'Reject Pat Doe').click();
  await button(desk, 'Reject').click();
  await expect(waiting.getByText("The teacher didn't approve")).toBeVisible();

  await button(desk, /Ana R\./).click();
  await expectAccessible(desk);
  await button(desk, 'End access for Rosa Reyes').click();
  await button(desk, 'End access').click();
  await expect(shown(member, "Join your child's class")).toBeVisible();
  await expect.poll(() => storedOnDevice(member)).not.toContain('Bean sprouts');
});

for (const size of ['phone', 'tablet'] as const) {
  test(`one home for two children in two classes, which the switcher filters (${size})`, async ({ school, open }) => {
    const [otters, owls] = [await school.aClass({ name: 'Otters' }), await school.aClass({ name: 'Owls', parents: 0 })];
    const parent = await school.join(owls, otters.parents[0]!, 'Leo R');
    await aStory(otters, 'For Ana');
    await aStory(owls, 'For Leo');
    const page = await open(parent, '/', { size });
    await expect(page.getByRole('article')).toHaveCount(2);
    await expectAccessible(page);

    await page.getByRole('radio', { name: 'Ana' }).click();
    await expect(page.getByRole('article')).toHaveText([/Otters.*Ana.*For Ana/]);
    await page.reload();
    await expect(page.getByRole('radio', { name: 'Ana' })).toBeChecked();

    await page.getByRole('link', { name: 'Join a class' }).click();
    await page.getByLabel('Code', { exact: true }).fill((await school.aClass({ name: 'Music', parents: 0 })).code);
    await button(page, 'Continue').click();
    await page.getByRole('radio', { name: 'Leo R.' }).click();
    await button(page, 'Ask to join').click();
    await expect(page.getByText('as the parent of Leo R.')).toBeVisible();
    await button(page, 'Withdraw request').click();
    await button(page.getByRole('dialog'), 'Withdraw').click();
    await expect(page.getByText('as the parent of Leo R.')).toHaveCount(0);
  });
}

test('a principal finds a class in the table and stands in for its teacher', async ({ school, open }) => {
  const room = await school.aClass({ name: 'Élan room', parents: 0 });
  await school.join(room, await school.aParent('Pat Doe'), 'Max D', { pending: true });
  const page = await open(await school.aStaffMember('principal'), '/classes', { size: 'desktop' });
  await page.getByLabel('Search classes').fill('elan');
  await expect(page.getByRole('row')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Élan room' }).click();
  await button(page, 'Approve Pat Doe').click();
  await button(page, 'Approve').click();
  await expect(button(page, /Max D\..*Pat Doe/)).toBeVisible();
});

test("a name alone never preselects another family's child", async ({ school, open }) => {
  const room = await school.aClass();
  await school.join(room, await school.aParent('Pat Doe'), 'Ana R', { pending: true });
  const page = await open(room.teacher, `/classes/${room.classId}`);
  await button(page, 'Approve Pat Doe').click();
  await expect(page.getByRole('radio', { name: /Ana R\..*Rosa Reyes/ })).not.toBeChecked();
  await expect(button(page, 'Approve')).toBeDisabled();
});

test('with the camera blocked, the code can still be typed', async ({ school, open }) => {
  const { code, teacher } = await school.aClass({ parents: 0 });
  const page = await open(school.server, '/join', {
    prepare: (tab) =>
      tab.addInitScript(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('No', 'NotAllowedError'));
      }),
  });
  await button(page, 'Scan a QR code').click();
  await expect(shown(page, 'The camera is blocked')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await page.getByLabel('Code', { exact: true }).fill(code);
  await button(page, 'Continue').click();
  await expect(shown(page, `Taught by ${teacher.name}`)).toBeVisible();
});

test('a teacher of 18 classes picks one from a list, and sees the choice after a reload', async ({ school, open }) => {
  const room = await school.aClass({ name: 'Violins', parents: 0 });
  for (let at = 1; at < 18; at += 1) await school.aClass({ name: `Music ${at}`, parents: 0, teacher: room.teacher });
  const page = await open(room.teacher);
  await button(page, 'All').click();
  await expect(shown(page, 'Music 1')).toBeVisible();
  await expectAccessible(page);
  await shown(page, 'Violins').click();
  await expect.poll(() => storedOnDevice(page)).toContain(`scope teacher`);
  await page.reload();
  await expect(button(page, 'Violins')).toBeInViewport();
});

test("the demo's teacher has students signed in", async ({ demo, open }) => {
  const teacher = await demoPerson(demo, 'teacher');
  const { classes } = await teacher.api('GET /api/me');
  const page = await open(teacher, `/classes/${classes[0]!.id}/student-codes`);
  await expect(button(page, 'Sign out Mateo H.')).toBeVisible();
});
