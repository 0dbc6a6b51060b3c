import { expect, test } from 'vitest';
import { announce, aSlip, withEmail } from '../../testing/announcements';
import { aStory } from '../../testing/content';
import { useMailbox } from '../../testing/outside';
import { aClass, aPerson, join, revoke } from '../../testing/people';
import { useServer } from '../../testing/server';

const mailbox = useMailbox();
const server = useServer(() => mailbox.settings);

async function at(instant) {
  await server.settle();
  server.clock.set(instant);
  await server.settle();
}

async function aReader(language, ...rooms) {
  const person = await aPerson(server, { role: 'parent' }, language);
  const links = [];
  for (const room of rooms) links.push(await join(person, room));
  await server.settle();
  await person.api('POST /api/notifications/read');
  const address = await withEmail(server, person);
  return { ...person, links, digests: () => mailbox.of(address) };
}

test('one digest covers every child and school, in the evening, in their language, and none comes without news', async () => {
  await at('2028-05-01T13:00:00Z');
  const rooms = [await aClass(server), await aClass(server), await aClass(server)];
  const reader = await aReader('es', ...rooms);
  const story = await aStory(rooms[0], { text: 'Private words' });
  const slip = await announce(rooms[1].teacher, { classIds: [rooms[1].classId], ask: aSlip });
  const lost = await aStory(rooms[2]);
  await server.settle();
  await revoke(rooms[2], reader.links[2]);

  await at('2028-05-01T21:45:00Z');
  expect(reader.digests()).toEqual([]);
  for (const instant of ['2028-05-01T22:00:00Z', '2028-05-01T22:30:00Z', '2028-05-02T22:00:00Z']) await at(instant);
  expect(reader.digests()).toHaveLength(1);
  const [{ subject, text }] = reader.digests();
  expect(subject).toBe('Su día en la escuela');
  expect(text).toContain(`${rooms[0].teacher.name} compartió una nueva publicación`);
  expect(text).toContain('Zoo trip');
  for (const { id } of [story, slip]) expect(text).toContain(`/open/story/${id}`);
  for (const left of [lost.id, 'Private words']) expect(text).not.toContain(left);
});

test('a parent chooses the hour in their own zone, gets none of what they have read, and can stop it in one click', async () => {
  await at('2028-06-01T00:00:00Z');
  const room = await aClass(server);
  const [early, upToDate] = [await aReader('en', room), await aReader('en', room)];
  await early.api('PUT /api/me/digest', { body: { enabled: true, hour: 7, timeZone: 'America/Los_Angeles' } });
  await aStory(room);
  await server.settle();
  await upToDate.api('POST /api/notifications/read');

  await at('2028-06-01T14:05:00Z');
  expect(early.digests()).toHaveLength(1);
  await at('2028-06-01T22:05:00Z');
  expect([early.digests().length, upToDate.digests().length]).toEqual([1, 0]);

  const { pathname } = new URL(early.digests()[0].headers.get('list').unsubscribe.url);
  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  expect((await fetch(server.url + pathname, { method: 'POST', body })).status).toBe(204);
  await aStory(room);
  await at('2028-06-02T14:05:00Z');
  expect(early.digests()).toHaveLength(1);
  expect(await early.api('GET /api/me/digest')).toEqual({ enabled: false, hour: 7 });
});
