import ICAL from 'ical.js';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY } from '../../platform/clock';
import { anEvent, anOuting, signUp } from '../../testing/classroom';
import { aClass, aSchool, revoke } from '../../testing/people';
import { grantPremium } from '../../testing/premium';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';

const server = useServer();
afterEach(() => vi.unstubAllEnvs());

async function aSubscriber(timeZone?) {
  const room = await aClass(server, { school: await aSchool(server, { timeZone }) });
  await grantPremium(server, room.parent, 30);
  const url = server.url + new URL((await room.parent.api('PUT /api/calendar-feed')).url).pathname;
  const text = async () => (await fetch(url)).text();
  const entries = async () =>
    ICAL.Component.fromString(await text())
      .getAllSubcomponents('vevent')
      .map((entry) => new ICAL.Event(entry));
  return { room, url, text, entries };
}

test.each([
  ['America/Los_Angeles', '2027-05-01T20:30:00-07:00', 'Australia/Sydney'],
  ['Asia/Tokyo', '2027-05-01T00:30:00+09:00', 'Pacific/Honolulu'],
  ['Pacific/Honolulu', '2027-05-01T23:30:00-10:00', 'Pacific/Auckland'],
  ['Pacific/Auckland', '2027-05-01T00:30:00+12:00', 'America/Los_Angeles'],
])(
  'check 12: all-day 12 May, made in %s at %s and served from %s, stays one entry on 12 May',
  async (schoolZone, madeAt, serverZone) => {
    vi.stubEnv('TZ', serverZone);
    server.clock.set(madeAt);
    const { room, text, entries } = await aSubscriber(schoolZone);
    const content = { ...anOuting, startDay: '2027-05-12', endDay: '2027-05-12', hours: null };
    const { id } = await anEvent(room, content);
    const [title, notes] = ['Zoo; lunch, \\ 动物园', 'First this, then\nEND:VEVENT'];
    await room.teacher.api('PUT /api/events/:eventId', { params: { eventId: id }, body: { ...content, title, notes } });

    expect(await text()).toContain('DTSTART;VALUE=DATE:20270512\r\nDTEND;VALUE=DATE:20270513');
    expect(
      (await entries()).map(({ uid, summary, description, sequence, startDate, endDate }) => [
        uid,
        summary,
        description,
        sequence,
        `${startDate}`,
        `${endDate}`,
      ]),
    ).toEqual([[id, title, notes, 1, '2027-05-12', '2027-05-13']]);
  },
);

test('a timed event is at its instant, a conference at the booked slot, and a cancelled one is gone', async () => {
  const { room, entries } = await aSubscriber('Asia/Tokyo');
  const { id } = await anEvent(room);
  const { slots } = await anEvent(room, { title: 'Talk', hours: { starts: '15:00', ends: '16:00' }, slotMinutes: 30 });
  const times = async () =>
    (await entries()).map(({ summary, startDate }) => `${summary} ${startDate.toJSDate().toISOString()}`);
  expect(await times()).toEqual(['Zoo 2090-05-12T00:00:00.000Z']);

  await signUp(room.parent, slots[1].id, room.parent.studentId);
  await room.teacher.api('POST /api/events/:eventId/cancel', { params: { eventId: id } });
  expect(await times()).toEqual(['Talk (Child0) 2090-05-12T06:30:00.000Z']);
});

test('sync needs premium, and a feed ends with premium, with access, or when it is revoked', async () => {
  const [lapsing, leaving] = [await aSubscriber(), await aSubscriber()];
  for (const name of ['PUT /api/calendar-feed', 'GET /api/calendar-entries'])
    expect(await refusalOf(lapsing.room.teacher.api(name))).toEqual({ error: 'premium_required' });
  for (const { room } of [lapsing, leaving]) await anEvent(room);
  await revoke(leaving.room, leaving.room.parent);
  expect([(await lapsing.entries()).length, (await leaving.entries()).length]).toEqual([1, 0]);
  expect((await fetch(`${lapsing.url}x`)).status).toBe(404);

  server.clock.advance(30 * DAY);
  expect(await lapsing.entries()).toEqual([]);
  await lapsing.room.parent.api('DELETE /api/calendar-feed');
  expect((await fetch(lapsing.url)).status).toBe(404);
});
