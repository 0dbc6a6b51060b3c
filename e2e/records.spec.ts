import { aStory, aThread, button, expect, expectAccessible, School, send, shown, test } from './support';
import { downloadedBy } from './support/downloads';

test('a district admin exports records, holds one, sets retention, and finds it all in the audit log', async ({
  startServer,
  open,
}) => {
  test.slow();
  const school = await School.setUp(await startServer());
  const room = await school.aClass({ parents: 2 });
  const [rosa, minh] = [room.parents[0]!, room.parents[1]!];
  await aStory(room, 'We planted beans', ['Seedlings']);
  await send(rosa, await aThread(rosa, room.teacher), '<script>Ana is unwell</script>');
  await send(minh, await aThread(minh, room.teacher), 'Bao lost a tooth');

  const desk = await open(school.admin, '/students', { size: 'tablet' });
  await button(desk, 'Ana R.').click();
  await button(desk, 'Export records').click();
  await desk.getByRole('radio', { name: /^For Rosa Reyes/ }).click();
  await expectAccessible(desk);
  const record = await downloadedBy(desk, button(desk, 'Download'));
  expect(record.text).toContain('This copy is for Rosa Reyes.');
  expect(record.text).not.toContain('Bao');
  const paper = await desk.context().newPage();
  await paper.setContent(record.read('conversation-1.html'));
  await expect(paper.getByRole('article')).toContainText(/Rosa Reyes.*<script>Ana is unwell<\/script>/s);
  await paper.close();

  await desk.getByRole('switch', { name: /^Records hold/ }).click();
  await expect(desk.getByRole('switch', { name: /^Records hold/ })).toBeChecked();
  await button(desk, 'Close').click();
  const phone = await open(rosa, '/delete-account');
  await expect(shown(phone, 'The district has placed a records hold')).toBeVisible();

  await desk.getByRole('link', { name: 'Staff' }).click();
  await button(desk, 'Priya Shah').click();
  await button(desk, 'Export records').click();
  const { text, files } = await downloadedBy(desk, button(desk, 'Download'));
  expect(text).toMatch(/We planted beans.*Bao lost a tooth/s);
  expect(Object.keys(files).filter((path) => path.endsWith('.jpg'))).toHaveLength(1);

  await desk.goto('/admin');
  await button(desk, /^Keep archived years/).click();
  await desk.getByRole('radio', { name: '3 years' }).click();
  await button(desk, 'Delete old years').click();
  await expect(button(desk, /^Keep archived years/)).toContainText('3 years');
  await button(desk, 'Lift the hold').click();
  await button(desk.getByRole('dialog'), 'Lift the hold').click();
  await expect(desk.getByText(/^Records hold since/)).toHaveCount(0);

  await desk.getByRole('link', { name: /^Audit log/ }).click();
  await expect(desk.getByRole('row', { name: /Alex Morgan Retention changed 3 years/ })).toBeVisible();
  await expectAccessible(desk);
  await desk.getByLabel('Search by name').fill('ana r');
  const actions = desk.getByRole('table', { name: 'Audit log' }).locator('[role=cell]:nth-child(3)');
  await expect(actions).toHaveText(['Hold lifted', 'Hold placed', 'Student record exported', 'Guardian approved']);
  await button(desk, /^Show/).click();
  await desk.getByRole('radio', { name: 'Exports' }).click();
  await expect(actions).toHaveText(['Student record exported']);
});
