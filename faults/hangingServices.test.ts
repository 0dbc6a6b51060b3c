import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { send } from '../server/src/testing/content';
import { useMailbox, useService } from '../server/src/testing/outside';
import { aClass, PASSWORD } from '../server/src/testing/people';
import { aReader, translated } from '../server/src/testing/translation';
import { ServerProcess, withData } from './support/process';
import { databases, report, settingsFor, stopwatch } from './support/run';

const mailbox = useMailbox();
const pushed = [];
const expo = useService(({ body }) => {
  pushed.push(...JSON.parse(body));
  return { status: 200, json: { data: JSON.parse(body).map(() => ({ status: 'ok' })) } };
});
const engine = useService(({ path }) => ({
  status: 200,
  json: path === '/languages' ? [{ code: 'en' }, { code: 'es' }] : { translatedText: 'Traducido' },
}));

/** Stands before a service. It takes connections and says nothing on them, and after `mend` passes new ones on. */
async function hanging(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const servicePort = Number(url.port);
  const held: Socket[] = [];
  let isMended = false;
  const front = createServer((socket) => {
    socket.on('error', () => {});
    if (isMended) socket.pipe(connect(servicePort, '127.0.0.1').on('error', () => socket.destroy())).pipe(socket);
    else socket.resume();
    held.push(socket);
  }).listen(0, '127.0.0.1');
  await once(front, 'listening');
  onTestFinished(() => {
    front.close();
    for (const socket of held) socket.destroy();
  });
  url.port = String(front.address().port);
  return {
    url: url.href.replace(/\/$/, ''),
    wasCalled: () => held.length > 0,
    mend() {
      isMended = true;
    },
  };
}

const askForMail = (person, email) => person.api('POST /api/me/email', { body: { email, password: PASSWORD } });

test('mail, push and translation hang: messages go on, and all three recover with no help', async () => {
  const services = await Promise.all([mailbox.settings.SMTP_URL, expo.url, engine.url].map(hanging));
  const settings = await settingsFor(databases[0]);
  const { room, reader, threadId } = await withData(settings, aReader);
  const server = await ServerProcess.with({
    ...settings,
    ...mailbox.settings,
    SMTP_URL: services[0].url,
    EXPO_PUSH_URL: services[1].url,
    TRANSLATE_URL: services[2].url,
    TRANSLATE_ENGINE: 'libretranslate',
  });
  await server.start();
  const [teacher, parent] = [server.as(room.teacher), server.as(reader)];
  await parent.api('PUT /api/push-device', { body: { kind: 'expo', address: 'ExpoPushToken[phone]' } });

  await askForMail(parent, 'rosa@home.example');
  const { id } = await send(teacher, threadId, 'The tadpoles have grown legs');
  const waited = stopwatch();
  expect(await translated(parent, 'message', id)).toBe('translation_unavailable');
  const translationRefused = waited();
  await expect.poll(() => services.map((service) => service.wasCalled())).toEqual([true, true, true]);
  expect(await send(parent, threadId, 'Wonderful')).toMatchObject({ seq: 2 });
  expect((await parent.api('GET /api/notifications')).items.length).toBeGreaterThan(0);
  await expect
    .poll(() => server.logLines.map(({ msg }) => msg))
    .toEqual(expect.arrayContaining(['a job failed', 'a batch of pushes failed', 'the translation engine failed']));
  expect([mailbox.of('rosa@home.example'), pushed]).toEqual([[], []]);

  for (const service of services) service.mend();
  const seconds = stopwatch();
  expect(await translated(parent, 'message', id)).toBe('Traducido');
  await expect.poll(() => mailbox.of('rosa@home.example')).toHaveLength(1);
  const mail = seconds();
  await expect.poll(() => pushed, { timeout: 150_000 }).toMatchObject([{ to: 'ExpoPushToken[phone]' }]);
  report('hanging services', { translationRefused, mail, push: seconds() });
});

test.each(databases)('a job that a killed process was running is run again: %s', async (database) => {
  const smtp = await hanging(mailbox.settings.SMTP_URL);
  const settings = await settingsFor(database);
  const { parent } = await withData(settings, aClass);
  const server = await (await ServerProcess.with({ ...settings, ...mailbox.settings, SMTP_URL: smtp.url })).start();
  const email = `${database.toLowerCase()}@home.example`;
  await askForMail(server.as(parent), email);
  await expect.poll(smtp.wasCalled).toBe(true);

  await server.stop('SIGKILL');
  const seconds = stopwatch();
  smtp.mend();
  await server.start();
  await expect.poll(() => mailbox.of(email)).toHaveLength(1);
  report(`abandoned job, ${database}`, { mailedAfter: seconds() });
});
