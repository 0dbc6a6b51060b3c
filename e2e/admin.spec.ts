import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { aStory, button, expect, expectAccessible, School, shown, storedOnDevice, test } from './support';

const SHEET = [
  'Class lists, autumn',
  '',
  'Homeroom;Teacher;Student #;Kiddo;Grade;Parent;Home language',
  'Owls;Dana Cole;00123;José Núñez;2;Rosa Núñez;Spanish',
  'Owls;Dana Cole;00124;<b>Bao</b> Tran;2;Minh Tran;Klingon',
].join('\r\n');

async function upload(page: Page, opener: string, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, opener).click()]);
  await chooser.setFiles({ name: 'lists.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') });
}

const printout = (page: Page) => page.frameLocator('iframe').last().locator('body');
const linkOn = async (page: Page, purpose: string) =>
  (await printout(page)
    .getByText(new RegExp(`/${purpose}/`))
    .last()
    .textContent())!;

test('from an empty district, through import and invitations, to a parent reading a story', async ({
  startServer,
  open,
}) => {
  test.slow();
  const { admin, server } = await School.setUp(await startServer());
  const desk = await open(admin, '/', { size: 'tablet' });
  const steps = desk.getByRole('region', { name: 'Get your schools started' });
  await expect(steps).toContainText('0 of 4 done');
  await expect(shown(desk, 'No recent backup')).toBeVisible();
  await expect(shown(desk, 'No failed jobs in the past week')).toBeVisible();
  await expectAccessible(desk);
  await steps.getByRole('link', { name: /^Bring in your students/ }).click();
  await upload(desk, 'Choose a file', SHEET);
  await expect(shown(desk, "Choose below which column holds the students' names.")).toBeVisible();
  await button(desk, /^Kiddo/).click();
  await desk.getByRole('radio', { name: "Student's whole name" }).click();
  await expect(desk.getByRole('row', { name: 'Students 2 – –' })).toBeVisible();
  await expect(shown(desk, 'lists.csv, row 5')).toBeVisible();
  await expect(desk.getByText(/built-in database/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /^Guardians Minh Tran/).click();
  await expect(desk.getByRole('dialog')).toContainText(/Rosa Núñez\s*José N\./);
  await button(desk, 'Close').click();
  await button(desk, 'Import').click();
  await expect(shown(desk, 'The roster is imported')).toBeVisible();
  await expect(shown(desk, 'Teachers: 1 · Guardians: 2')).toBeVisible();

  await button(desk, 'Done').click();
  await steps.getByRole('link', { name: /^Invite a principal or a teacher/ }).click();
  await button(desk, 'Dana Cole').click();
  await button(desk, 'Get an invitation link').click();
  const teacher = await open(server, await desk.getByLabel('Invitation link').inputValue());
  await teacher.getByLabel('Email or username').fill('dana');
  await teacher.getByLabel('Password', { exact: true }).fill('a long test password');
  await button(teacher, 'Create account and join').click();
  await teacher.getByRole('link', { name: /^Owls/ }).click();
  await expect(shown(teacher, "From the school's records")).toBeVisible();
  await expectAccessible(teacher);
  await button(teacher, 'Approve for all my classes').click();
  await expect(shown(teacher, 'Rosa Núñez · Not joined yet')).toBeVisible();
  await button(teacher, /^Print personal invitations/).click();
  for (const text of ['Únase a Owls', 'Join Owls', 'Parent of <b>Bao</b>'])
    await expect(printout(teacher)).toContainText(text);

  const parent = await open(
    server,
    (await printout(teacher)
      .getByText(/\?lang=es$/)
      .textContent())!,
  );
  await parent.getByLabel('Correo o nombre de usuario').fill('rosa');
  await parent.getByLabel('Contraseña', { exact: true }).fill('una frase muy larga');
  await button(parent, 'Crear cuenta y unirse').click();
  await expect(shown(parent, 'Aún no hay publicaciones.')).toBeVisible();
  await teacher.goto('/stories/new');
  await teacher.getByLabel("What's happening in class?").fill('We planted beans');
  await button(teacher, 'Post').click();
  await expect(parent.getByRole('article')).toContainText(/José.*We planted beans/s);

  await button(desk, 'Close').click();
  await desk.getByRole('link', { name: 'District', exact: true }).click();
  await expect(steps).toContainText('3 of 4 done');
  await steps.getByRole('link', { name: /^Send your first announcement/ }).click();
  await desk.getByLabel('Title').fill('Welcome back');
  await button(desk, 'Send').click();
  await expect(shown(desk, 'No recent backup')).toBeVisible();
  await expect(steps).toBeHidden();

  await desk.getByRole('link', { name: 'Students', exact: true }).click();
  await desk.getByLabel('Search students').fill('minh');
  await expect(desk.getByRole('row')).toHaveCount(2);
  await desk.getByRole('cell', { name: 'Minh Tran' }).click();
  await button(desk, 'Print an invitation').click();
  await expect(printout(desk)).toContainText(/Minh Tran.*Join Owls/s);
});

test('a file that is cut short needs its own confirmation', async ({ school, open }) => {
  const { teacher, classId } = await school.aClass({ parents: 0 });
  const sheet = (count: number) =>
    ['ID,Name', ...Array.from({ length: count }, (_, at) => `${at},Child${at} R`)].join('\n');
  const page = await open(teacher, `/classes/${classId}`);
  await page.getByRole('link', { name: /^Import a roster/ }).click();
  await upload(page, 'Choose a file', sheet(12));
  await button(page, 'Import').click();
  await expect(shown(page, 'The roster is imported')).toBeVisible();
  await upload(page, 'Choose another file', sheet(6));
  await expect(shown(page, 'Maple Elementary would lose 6 of its 12 places in classes.')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Yes, withdraw them' }).click();
  await button(page, 'Import').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: '6 students' })).toBeVisible();
});

test('a principal merges, moves, resets and deactivates, and then ends the year', async ({ startServer, open }) => {
  test.slow();
  const school = await School.setUp(await startServer());
  const owls = await school.aClass({ name: 'Owls' });
  const larks = await school.aClass({
    name: 'Larks',
    parents: 0,
    teacher: await school.aStaffMember('teacher', 'Tom Berg'),
  });
  await school.join(owls, await school.aParent('Luis Reyes'), 'Ana R');
  await aStory(owls, 'Our last day');
  const page = await open(await school.aStaffMember('principal', 'Lena Fischer'), '/students', { size: 'tablet' });
  const ana = button(page, 'Ana R.');
  await expect(ana).toHaveCount(2);
  await expectAccessible(page);

  await ana.first().click();
  await button(page, 'Merge a duplicate').click();
  await button(page.getByRole('dialog'), /^Ana R\./).click();
  await button(page, 'Merge').click();
  await expect(page.getByRole('row', { name: /Ana R\. Owls Luis Reyes, Rosa Reyes/ })).toBeVisible();
  await ana.click();
  await button(page.getByRole('group', { name: 'Rosa Reyes' }), 'Reset password').click();
  await button(page, 'Print').click();
  const reset = await open(school.server, await linkOn(page, 'reset'));
  await expect(reset.getByText(/^For Rosa Reyes/)).toBeVisible();
  await button(page.getByRole('group', { name: 'Luis Reyes' }), 'Send a message').click();
  await expect(page.getByRole('heading', { name: 'Luis Reyes' })).toBeVisible();

  await page.getByRole('link', { name: 'Staff' }).click();
  await button(page, 'Tom Berg').click();
  await button(page, 'Deactivate').click();
  await button(page.getByRole('dialog', { name: 'Deactivate Tom Berg?' }), 'Deactivate').click();
  await expect(page.getByRole('row', { name: /Tom Berg.*Deactivated/ })).toBeVisible();
  await expect(larks.teacher.api('GET /api/me')).rejects.toThrow('signed_out');

  await page.getByRole('link', { name: 'School', exact: true }).click();
  await page.getByRole('link', { name: /^End the school year/ }).click();
  await expect(shown(page, 'Classes that become read-only')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'End the year').click();
  await button(page.getByRole('dialog'), 'End the year').click();
  await expect(page.getByText(/^Its year was ended on/)).toBeVisible();
  const home = await open(owls.parents[0]!);
  await expect(shown(home, 'Our last day')).toBeVisible();
  await expect(home.getByRole('checkbox', { name: /^Like/ })).toBeDisabled();

  const next = await school.aClass({ name: 'Herons', parents: 0, teacher: owls.teacher });
  await page.getByRole('link', { name: 'Students' }).click();
  await button(page, 'Select several').click();
  await page.getByRole('checkbox', { name: 'Ana R.' }).click();
  await button(page, 'Move 1 student').click();
  await button(page, /^Herons/).click();
  await button(page, 'Move').click();
  await expect(page.getByRole('row', { name: /Ana R\. Herons/ })).toBeVisible();
  await next.teacher.api('POST /api/links/approve-from-records');
  await expect(home.getByRole('radio', { name: 'Owls (past)' })).toBeVisible();
});

test('a district admin adds a school, and invites its principal', async ({ startServer, open }) => {
  const { admin } = await School.setUp(await startServer());
  const page = await open(admin, '/admin');
  await button(page, 'Hide this checklist').click();
  await expect.poll(() => storedOnDevice(page)).toContain('district steps hidden');
  await page.reload();
  await button(page, 'New school').click();
  await page.getByLabel('School name').fill('Birch Hill');
  await button(page, 'Create school').click();
  await expect(button(page, /^Birch Hill No principal yet/)).toBeVisible();
  await expect(page.getByText('Get your schools started')).toBeHidden();
  await expectAccessible(page);
  await button(page, /^Birch Hill/).click();
  await button(page, 'Invite a principal').click();
  await page.getByLabel('Their name').fill('Kim Oh');
  await button(page, 'Create link').click();
  const invited = await open(admin.server, await page.getByLabel('Invitation link').inputValue());
  await expect(invited.getByText(/Your role: Principal/)).toBeVisible();
  await expect(invited.getByRole('heading', { name: 'Join Birch Hill' })).toBeVisible();
});

test("a table turns back when its last page's only row goes", async ({ startServer, open }) => {
  const school = await School.setUp(await startServer());
  const { teacher, classId } = await school.aClass({ parents: 0 });
  const names = [...Array.from({ length: 49 }, (_, at) => `Child${at}`), 'Zoe', 'Zoe'];
  const students = names.map((firstName) => ({ id: randomUUID(), firstName, lastInitial: 'R' }));
  await teacher.api('POST /api/classes/:classId/students', { params: { classId }, body: { students } });
  const page = await open(school.admin, '/students', { size: 'tablet' });
  await expect(page.getByText('1–50 of many')).toBeVisible();
  await button(page, 'Next page').click();
  await expect(page.getByText('51–51 of 51')).toBeVisible();

  await button(page, 'Zoe R.').click();
  await button(page, 'Merge a duplicate').click();
  await button(page.getByRole('dialog'), /^Zoe R\./).click();
  await button(page, 'Merge').click();
  await expect(button(page, 'Child0 R.')).toBeVisible();
});
