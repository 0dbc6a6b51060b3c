import { CLOSE_SIGNED_OUT } from '@classroom/contract/live';
import { expect, test, vi } from 'vitest';
import { startSocket } from './socket';
import { FakeClock } from './testing/fakes';

function aSocket(random = 1) {
  const clock = Object.assign(new FakeClock(), { random: () => random });
  const opened = [];
  const ports = { onFrame: vi.fn(), onDown: vi.fn(), onPoll: vi.fn(), onSignedOut: vi.fn() };
  const open = () => {
    opened.push({ at: clock.now(), send: vi.fn(), close: vi.fn() });
    return opened.at(-1);
  };
  const live = startSocket({ clock, open, ...ports });
  const hear = (channel: string) => opened.at(-1).onmessage({ data: JSON.stringify({ channel }) });
  const closeWith = (code: number) => opened.at(-1).onclose({ code });
  return { clock, opened, live, hear, closeWith, ...ports };
}

test('a socket that answers its pings stays, and one that falls silent is replaced', async () => {
  const { clock, opened, hear } = aSocket();
  hear('ready');
  await clock.advance(25_000);
  expect(opened[0].send).toHaveBeenCalledExactlyOnceWith('{"type":"ping"}');
  hear('pong');
  await clock.advance(34_999);
  expect(opened[0].close).not.toHaveBeenCalled();
  await clock.advance(1_001);
  expect(opened[0].close).toHaveBeenCalled();
  expect(opened).toHaveLength(2);
});

test('reconnects wait a random share of a cap that doubles up to 30 seconds', async () => {
  const { clock, opened, closeWith } = aSocket(0.5);
  for (const wait of [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]) {
    closeWith(1006);
    const before = opened.length;
    await clock.advance(wait - 1);
    expect(opened).toHaveLength(before);
    await clock.advance(1);
    expect(opened).toHaveLength(before + 1);
  }
});

test('it polls every 30 seconds while down, and not once it is back', async () => {
  const { clock, live, hear, closeWith, onPoll } = aSocket();
  hear('ready');
  closeWith(1006);
  await clock.advance(95_000);
  expect(onPoll).toHaveBeenCalledTimes(3);
  live.check();
  hear('ready');
  await clock.advance(30_000);
  expect(onPoll).toHaveBeenCalledTimes(3);
});

test('the end of a login is reported, and a stopped socket does nothing more', async () => {
  const { clock, opened, live, closeWith, onSignedOut, onPoll } = aSocket();
  closeWith(CLOSE_SIGNED_OUT);
  expect(onSignedOut).toHaveBeenCalledOnce();
  live.stop();
  await clock.advance(300_000);
  expect(opened).toHaveLength(1);
  expect(onPoll).not.toHaveBeenCalled();
});
