import { expect, test } from 'vitest';
import { commentAdded, storyPosted } from '../../features/stories/notices';
import { aPerson, noticesOf } from '../../testing/people';
import { useServer } from '../../testing/server';
import { after, HOUR } from '../clock';

const server = useServer();

const tell = (change, { id }, timing?) =>
  change.notify(
    storyPosted,
    { audience: { kind: 'user', id }, link: { type: 'home', id }, params: { author: 'A' } },
    timing,
  );

test('nothing leaves a transaction that rolls back', async () => {
  const person = await aPerson(server);
  const failing = server.app.write(async (change) => {
    await tell(change, person);
    throw new Error('Changed my mind');
  });
  await expect(failing).rejects.toThrow('Changed my mind');
  expect(await noticesOf(server, person)).toEqual([]);
});

test('notices that are dispatched together are listed in the order in which they happened', async () => {
  const person = await aPerson(server);
  const kinds = [storyPosted, commentAdded, commentAdded, storyPosted, commentAdded, storyPosted, storyPosted];
  await server.app.write(async (change) => {
    for (const kind of kinds)
      await change.notify(kind, {
        audience: { kind: 'user', id: person.id },
        link: { type: 'story', id: person.id },
        params: { author: 'Pat' },
      });
  });
  expect(await noticesOf(server, person)).toEqual(kinds.map(({ name }) => name));
});

test('a keyed event can be moved or cancelled, outlives a restart, and fires once', async () => {
  const [moved, cancelled] = [await aPerson(server), await aPerson(server)];
  await server.app.write(async (change) => {
    for (const person of [moved, cancelled])
      await tell(change, person, { at: after(change.now, HOUR), key: person.id });
    await tell(change, moved, { at: after(change.now, 2 * HOUR), key: moved.id });
    await change.cancel(cancelled.id);
  });
  server.clock.advance(HOUR);
  expect(await noticesOf(server, moved)).toEqual([]);

  await server.restart();
  for (const _ of [1, 2]) {
    server.clock.advance(HOUR);
    expect(await noticesOf(server, moved)).toEqual(['story_posted']);
  }
  expect(await noticesOf(server, cancelled)).toEqual([]);
});

test('a recurring job runs again each time that it is due', async () => {
  const { db } = server.app;
  for (const key of ['first', 'second']) {
    await db.insertInto('throttles').values({ key, attempts: 1, resetsAt: server.clock.now() }).execute();
    server.clock.advance(HOUR);
    await server.settle();
    expect(await db.selectFrom('throttles').selectAll().execute()).toEqual([]);
  }
});
