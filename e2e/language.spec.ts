import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import PO from 'pofile';
import { root } from '../scripts/run';
import { aStory, aThread, button, demoPerson, expect, expectAccessible, send, shown, test } from './support';

const wordsOf = (text: string) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
const catalogWords = (language: string) =>
  ['client/src/i18n', 'server/src/platform']
    .flatMap((folder) => PO.parse(readFileSync(`${root}/${folder}/catalogs/${language}.po`, 'utf8')).items)
    .flatMap(({ msgstr }) => wordsOf(msgstr.join().replace(/\{\w+[,}]|(one|other) \{/g, '')));

/** The words on screen, or said by a screen reader, that the English catalog has and the Spanish one lacks. */
async function englishOn(page: Page): Promise<string[]> {
  const spanish = new Set(catalogWords('es'));
  const english = new Set([...catalogWords('en'), 'monday', 'tuesday', 'wednesday', 'thursday', 'friday']);
  const text = await page.evaluate(() => {
    const labelled = [...document.querySelectorAll('[aria-label],[placeholder]')].filter((one) =>
      one.checkVisibility(),
    );
    const labels = labelled.flatMap((one) => [one.ariaLabel, one.getAttribute('placeholder')]);
    // biome-ignore lint/performance/useDomNodeTextContent: only what is drawn counts
    return [document.title, document.body.innerText, ...labels].join(' ');
  });
  return wordsOf(text).filter((word) => english.has(word) && !spanish.has(word));
}

const leftOf = async (locator: Locator) => (await locator.boundingBox())!.x;
const bubble = (page: Page, text: string) => page.getByTestId('bubble').filter({ hasText: text });

test('check 4: a premium parent who reads Spanish sees "Field trip Friday" in Spanish', async ({ demo, open }) => {
  const [teacher, parent] = [await demoPerson(demo, 'teacher'), await demoPerson(demo, 'premium')];
  const threadId = await aThread(teacher, parent);
  const page = await open(parent, `/messages/${threadId}`);
  await send(teacher, threadId, 'Field trip Friday');
  await send(teacher, threadId, 'The tadpoles have legs now');
  await expect(shown(page, 'The tadpoles have legs now')).toBeVisible();

  await button(bubble(page, 'Field trip Friday').last(), 'Ver traducción').click();
  const translated = bubble(page, 'Excursión el viernes.');
  await expect(translated).toContainText('Traducción automática');

  const unknown = bubble(page, 'The tadpoles have legs now');
  await button(unknown, 'Ver traducción').click();
  await expect(unknown).toContainText('Traducción no disponible');
  await expectAccessible(page);

  await button(translated, 'Ver original').click();
  await expect(translated).toBeHidden();
});

test('check 5: without premium, "Show translation" opens the paywall', async ({ school, open }) => {
  const room = await school.aClass({ parents: 0 });
  const parent = await school.join(room, await school.aParent('Rosa Reyes', 'es'), 'Ana R');
  const threadId = await aThread(room.teacher, parent);
  await send(room.teacher, threadId, 'Field trip Friday');
  const sponsor = (sponsorship) => school.admin.api('PUT /api/district/sponsorship', { body: { sponsorship } });
  await sponsor('nobody');
  try {
    const page = await open(parent, `/messages/${threadId}`);
    await button(page, 'Ver traducción').click();
    await expect(page).toHaveURL('/premium');
    for (const text of ['Mensual', 'Anual', 'Familiar anual', 'Premium no se puede comprar aquí'])
      await expect(shown(page, text)).toBeVisible();
    await expect(button(page, 'Suscribirse')).toBeHidden();
    await expectAccessible(page);
    await button(page, 'Atrás').click();
    await expect(shown(page, 'Field trip Friday')).toBeVisible();
  } finally {
    await sponsor('everyone');
  }
});

test('a Spanish reader goes from the QR link to a reply, and meets no English', async ({ school, open }) => {
  const room = await school.aClass({ parents: 0, name: 'Colibríes' });
  const page = await open(school.server, `/join/${room.code}`, { locale: 'es-MX' });
  const reach = async (text: string | RegExp) => {
    await expect(shown(page, text).first()).toBeVisible();
    expect(await englishOn(page)).toEqual([]);
  };

  await reach('A cargo de Priya Shah');
  await page.getByRole('link', { name: 'Crear una cuenta de familia' }).click();
  await button(page, 'Crear cuenta').click();
  await reach('Complete este campo.');
  await page.getByLabel('Su nombre').fill('Rosa Reyes');
  await page.getByLabel('Correo o nombre de usuario').fill(`rosa${room.code}`);
  await page.getByLabel('Contraseña', { exact: true }).fill('una frase muy larga');
  await button(page, 'Crear cuenta').click();
  await reach('¿Quién es su hijo o hija en esta clase?');
  await page.getByRole('textbox', { name: 'Nombre de su hijo o hija' }).fill('Ana');
  await page.getByRole('textbox', { name: 'Inicial del apellido' }).fill('R');
  await button(page, 'Solicitar unirse').click();
  await reach('Su solicitud va en camino');

  const { pending } = await room.teacher.api('GET /api/classes/:classId', { params: { classId: room.classId } });
  await room.teacher.api('POST /api/links/:linkId/approve', { params: { linkId: pending[0]!.linkId }, body: {} });
  await reach('Aún no hay publicaciones.');
  await page.goto('/settings');
  await page.getByRole('switch', { name: /Traducir siempre/ }).click();
  await expect(page.getByRole('switch', { name: /Traducir siempre/ })).toBeChecked();
  await reach('Lo ofrece su distrito');

  await aStory(room, 'Welcome to our class! Picture day is Monday.');
  const threadId = await aThread(room.teacher, pending[0]!.parent);
  await send(room.teacher, threadId, 'Please pick up your child at 2:30 pm');
  await page.goto('/');
  await reach('¡Bienvenidos a nuestra clase! El día de fotos es el lunes.');
  await page.getByRole('link', { name: /^Mensajes/ }).click();
  await reach('Por favor recoja a su hijo(a) a las 2:30 p. m.');
  await page.getByRole('link', { name: /Priya Shah/ }).click();
  await expect(bubble(page, 'Por favor recoja')).toBeVisible();

  await button(page, 'Frases comunes').click();
  await page.getByRole('radio', { name: 'Salida' }).click();
  await reach('Llegaré ___ minutos tarde.');
  await expectAccessible(page);
  await button(page, 'Llegaré ___ minutos tarde.').click();
  await page.getByLabel('Número').fill('15');
  await button(page, 'Usar esta frase').click();
  await button(page, 'Enviar').click();
  await reach(/· Enviado$/);
  await page.goto('/notifications');
  await reach('Nuevo mensaje de Priya Shah');

  const desk = await open(room.teacher, `/messages/${threadId}`);
  await expect(desk.getByText(/Reads Spanish/)).toBeVisible();
  await button(desk, 'Show translation').click();
  await expect(shown(desk, 'I will be 15 minutes late.')).toBeVisible();
  expect(await englishOn(desk)).toContain('translation');
});

test('the language is chosen before signing in, lasts, and loads one catalog', async ({ school, open }) => {
  const catalogs: string[] = [];
  const prepare = (page: Page) =>
    page.on('request', (request) => catalogs.push(/\/(en|es|vi|ar|zh-Hans)-\w+\.js$/.exec(request.url())?.[1] ?? ''));
  const page = await open(school.server, '/', { prepare });
  await button(page, 'Language: English').click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await expect(button(page, 'Đăng nhập')).toBeVisible();
  catalogs.length = 0;
  await page.reload();
  await expect(button(page, 'Đăng nhập')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'vi');
  expect(catalogs.filter(Boolean)).toEqual(['vi']);
});

test("a handout is printed in a family's language, and its link opens in it", async ({ school, open }) => {
  const { teacher, classId, code } = await school.aClass({ parents: 0, name: 'Owls' });
  const desk = await open(teacher, `/classes/${classId}/invite`);
  await button(desk, 'Print a handout').click();
  await desk.getByRole('checkbox', { name: 'Simplified Chinese' }).click();
  await button(desk, 'Print').click();
  await expect(desk.frameLocator('iframe').locator('h1')).toHaveText(['Join Owls', '加入Owls']);
  const phone = await open(school.server, `/join/${code}?lang=zh-Hans`);
  await expect(phone.getByRole('link', { name: '创建家长账户' })).toBeVisible();
});

test('Arabic mirrors the sidebar, Back and the bubbles, and a class code keeps its order', async ({ school, open }) => {
  const { teacher, parents, classId, code } = await school.aClass();
  const threadId = await aThread(teacher, parents[0]!);
  const mixed = 'Omar سيتأخر اليوم عن المدرسة';
  await send(parents[0]!, threadId, mixed);
  await send(teacher, threadId, 'Thank you');
  const page = await open(teacher, `/messages/${threadId}`, { size: 'tablet' });
  await expect(shown(bubble(page, mixed), mixed)).toHaveCSS('direction', 'rtl');
  const sides = async () => ({
    sidebarFirst: (await leftOf(page.getByRole('navigation'))) < (await leftOf(bubble(page, mixed))),
    theirsFirst:
      (await leftOf(shown(bubble(page, mixed), mixed))) < (await leftOf(shown(bubble(page, 'Thank you'), 'Thank you'))),
  });
  expect(await sides()).toEqual({ sidebarFirst: true, theirsFirst: true });

  await page.getByRole('link', { name: 'Settings' }).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await page.goBack();
  await expect(bubble(page, 'Thank you')).toContainText('أُرسلت');
  await expect.poll(sides).toEqual({ sidebarFirst: false, theirsFirst: false });
  await expectAccessible(page);

  const phone = await open(teacher, `/classes/${classId}/invite`);
  await expect(phone.getByTestId('class-code')).toHaveText(code);
  await expect(phone.getByTestId('class-code')).toHaveCSS('direction', 'ltr');
  expect(await leftOf(button(phone, 'رجوع'))).toBeGreaterThan(phone.viewportSize()!.width / 2);
});

test('a family plan is shared by a link, and taken back', async ({ demo, open }) => {
  const owner = await open(await demoPerson(demo, 'premium'), '/settings');
  await owner.getByRole('link', { name: /^Premium/ }).click();
  await button(owner, 'Invitar a alguien').click();
  const link = await owner.getByLabel('Enlace de invitación').inputValue();
  await button(owner, 'Cerrar').click();

  const invited = await demoPerson(demo, 'outsider');
  const member = await open(invited, link);
  await button(member, 'Join the plan').click();
  await expect(shown(member, 'Family plan of Lucía Herrera')).toBeVisible();
  await button(owner, `Quitar a ${invited.name}`).click();
  await button(owner, 'Quitar').click();
  await expect(shown(member, "Premium can't be bought here")).toBeVisible();
});
