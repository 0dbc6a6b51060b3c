import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { aJob, anEvent, anItem, anOuting } from '../../testing/classroom';
import { aStory, aThread, comment, send } from '../../testing/content';
import { aClass, aPerson, join, revoke } from '../../testing/people';
import { grantPremium } from '../../testing/premium';
import { useServer } from '../../testing/server';
import { aReader, storedFor, translated } from '../../testing/translation';

const server = useServer();

test('a message is translated for each target language, and stored once for each', async () => {
  const { reader, write } = await aReader(server);
  const id = await write('Field trip Friday');
  expect(await translated(reader, 'message', id)).toBe('Excursión el viernes.');
  expect(await translated(reader, 'message', id, 'es-MX')).toBe('Excursión el viernes.');
  expect(await translated(reader, 'message', id, 'vi')).toBe('Có chuyến tham quan vào thứ Sáu.');
  expect(await storedFor(server, id)).toHaveLength(2);
  for (const to of ['so', 'zh-Hant'])
    expect(await translated(reader, 'message', id, to)).toBe('translation_unavailable');
});

test('what the dictionary does not know whole is unavailable', async () => {
  const { reader, write } = await aReader(server);
  const id = await write('Field trip Friday. Nobody needs boots.');
  expect([await translated(reader, 'message', id), await storedFor(server, id)]).toEqual([
    'translation_unavailable',
    [],
  ]);
});

test('a stored translation is withheld once premium lapses or the message is unsent', async () => {
  const { room, reader, write } = await aReader(server);
  const [kept, unsent] = [await write('Thank you'), await write('Nut allergy')];
  for (const id of [kept, unsent]) await translated(reader, 'message', id);
  await room.teacher.api('DELETE /api/messages/:messageId', { params: { messageId: unsent } });
  expect([await translated(reader, 'message', unsent), await storedFor(server, unsent)]).toEqual(['not_found', []]);
  server.clock.advance(30 * DAY);
  expect([await translated(reader, 'message', kept), await storedFor(server, kept)]).toEqual([
    'premium_required',
    [{ language: 'es' }],
  ]);
});

test('stories, comments and events are translated, and an edit drops the old translation', async () => {
  const { room, reader } = await aReader(server);
  const story = await aStory(room, { text: 'Field trip Friday' });
  const word = await comment(room.teacher, story.id, 'Please bring a snack');
  const content = { ...anOuting, title: 'Class party', notes: 'Families are welcome' };
  const event = await anEvent(room, content);
  expect(await translated(reader, 'story', story.id)).toBe('Excursión el viernes.');
  expect(await translated(reader, 'comment', word.id)).toBe('Por favor envíe un refrigerio.');
  expect(await translated(reader, 'event', event.id)).toBe('Fiesta de la clase. | Las familias son bienvenidas.');

  const { api } = room.teacher;
  await api('PUT /api/stories/:storyId', {
    params: { storyId: story.id },
    body: { text: 'No field trip Friday', photos: [] },
  });
  await api('PUT /api/events/:eventId', {
    params: { eventId: event.id },
    body: { ...content, notes: 'Wear a costume' },
  });
  await api('DELETE /api/comments/:commentId', { params: { commentId: word.id } });
  for (const { id } of [story, word, event]) expect(await storedFor(server, id)).toEqual([]);
  expect(await translated(reader, 'story', story.id)).toBe('No hay excursión el viernes.');
  expect(await translated(reader, 'event', event.id)).toBe('translation_unavailable');
});

test('a job and a wish are translated for their class alone, and no translation outlives them', async () => {
  const [{ room, reader }, { reader: stranger }] = [await aReader(server), await aReader(server)];
  const event = await anEvent(room, { jobs: [{ ...aJob(1), label: 'Please bring a snack' }] });
  const [job, wish] = [event.slots[0], await anItem(room, 1, undefined, { name: 'Please bring a water bottle' })];
  const readBy = async (person) => [await translated(person, 'job', job.id), await translated(person, 'wish', wish.id)];
  expect(await readBy(reader)).toEqual(['Por favor envíe un refrigerio.', 'Por favor envíe una botella de agua.']);
  expect(await readBy(stranger)).toEqual(['not_found', 'not_found']);

  await room.teacher.api('PUT /api/events/:eventId', { params: { eventId: event.id }, body: anOuting });
  await room.teacher.api('DELETE /api/wishlist/:itemId', { params: { itemId: wish.id } });
  for (const { id } of [job, wish]) expect(await storedFor(server, id)).toEqual([]);
});

test('a translation is open to those who may read the original, and to no student', async () => {
  const { room, reader } = await aReader(server);
  const story = await aStory(room, { text: 'Field trip Friday' });
  const privateWord = await comment(room.parent, story.id, 'Thank you');
  const event = await anEvent(room, { title: 'Class party' });
  const student = await aPerson(server, { role: 'student', studentId: reader.studentId });
  await grantPremium(server, student);
  expect([await translated(reader, 'comment', privateWord.id), await translated(student, 'story', story.id)]).toEqual([
    'not_found',
    'not_found',
  ]);
  await revoke(room, reader);
  expect([await translated(reader, 'story', story.id), await translated(reader, 'event', event.id)]).toEqual([
    'not_found',
    'not_found',
  ]);
});

test.each([
  ['es', 'Ana will be late, sorry', 'en'],
  ['es', 'Ana llegará tarde', 'es'],
  ['es', '👍', 'es'],
  ['en', 'Muchas gracias por su ayuda', 'es'],
  ['pt', 'Por favor, entre em contato', 'pt'],
  ['ur', 'آپ کا بہت شکریہ', 'ur'],
  ['ur', 'Thank you very much', 'en'],
])('a reader of %s who writes "%s" has written %s', async (language, text, lang) => {
  const room = await aClass(server, { parents: 0 });
  const parent = await join(await aPerson(server, { role: 'parent' }, language), room);
  expect((await send(parent, await aThread(room.teacher, parent), text)).lang).toBe(lang);
  expect((await comment(parent, (await aStory(room)).id, text)).lang).toBe(lang);
});

test('with no engine, the five languages are offered, each named in itself and for the reader', async () => {
  const { items, hasEngine } = await server.anonymous('GET /api/languages', { query: { in: 'es' } });
  expect([hasEngine, items.map(({ tag }) => tag)]).toEqual([false, ['en', 'es', 'zh-Hans', 'vi', 'ar']]);
  expect(items[3]).toEqual({ tag: 'vi', name: 'Tiếng Việt', localName: 'vietnamita' });
});
