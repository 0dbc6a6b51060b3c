import { aSlip, aStory, button, expect, expectAccessible, shown, test } from './support';

test('a failure is told over the dialog that it happened in, and stays when that closes', async ({ school, open }) => {
  const room = await school.aClass();
  const slip = await aSlip(room, 'Zoo trip', 3);
  const page = await open(room.teacher, `/stories/${slip.id}/answers`, { size: 'small' });
  await page.route('**/paper-slips/*', (route) => route.abort());
  await button(page, /^Ana R/).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('radio', { name: 'Yes' }).click();
  await expect(dialog.getByRole('alert')).toContainText("Can't reach the school's server");
  await expectAccessible(page);
  await button(dialog, 'Close').click();
  await expect(dialog).toBeHidden();
  await expect(page.getByTestId('toast')).toContainText("Can't reach the school's server");
});

test('a report is confirmed over the photo viewer, whose buttons still work', async ({ school, open }) => {
  const room = await school.aClass();
  await aStory(room, 'Kites', ['A red kite']);
  const page = await open(room.parents[0]!);
  for (const name of ['A red kite', 'Photo options', 'Report to the school', 'Send report'])
    await button(page, name).click();
  const viewer = page.getByRole('dialog', { name: 'Photo 1 of 1' });
  await expect(shown(viewer, 'Reported to the school')).toBeVisible();
  await button(viewer, 'Close').click({ force: true });
  await expect(viewer).toBeHidden();
});

test('a slip gives way to the paywall, and comes back as it was left', async ({ school, open }) => {
  const room = await school.aClass({ parents: 0 });
  const parent = await school.join(room, await school.aParent('Rosa Reyes', 'es'), 'Ana R');
  await aSlip(room, 'Field trip Friday', 3);
  const sponsor = (sponsorship) => school.admin.api('PUT /api/district/sponsorship', { body: { sponsorship } });
  await sponsor('nobody');
  try {
    const page = await open(parent);
    await button(page, 'Firmar').click();
    const slip = page.getByRole('dialog');
    await slip.getByRole('textbox').fill('Rosa Reyes');
    await button(slip, 'Ver traducción').click();
    await expect(page).toHaveURL('/premium');
    await expect(slip).toBeHidden();
    await button(page, 'Atrás').click();
    await expect(slip.getByRole('textbox')).toHaveValue('Rosa Reyes');
  } finally {
    await sponsor('everyone');
  }
});
