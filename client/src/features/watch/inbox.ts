import { createStore } from 'zustand';
import { type Account, perAccount } from '@/sync/account';
import { inBackground } from '@/sync/failures';
import { outboxOf } from '@/sync/outbox';
import { kinds } from '@/sync/outbox/kinds';
import { isWatchAward, type WatchAward } from './messages';

const KEY = 'unsent/watch';
/** An award that the watch repeats after this many others goes to the server again, which also counts it once. */
const REMEMBERED = 200;

/** Moves the watch's awards into the outbox, once each. */
export const inboxOf = perAccount((account: Account) => {
  const received = createStore<string[]>(() => []);
  let lastTurn = account.storage.get<string[]>(KEY).then((ids = []) => received.setState(ids, true));

  async function take({ id, classId, student, skill, awardedAt }: WatchAward): Promise<void> {
    const known = received.getState();
    if (known.includes(id)) return;
    const label = `${student.label}: ${skill.label}`;
    const content = { classId, studentId: student.id, skillId: skill.id, awardedAt, label };
    await outboxOf(account).add({ id, kind: 'watchAward', lane: kinds.watchAward.lane(content), content, photos: [] });
    // Only now may the watch let go of it.
    const ids = [...known, id].slice(-REMEMBERED);
    await account.storage.set(KEY, ids);
    received.setState(ids, true);
  }

  return {
    received,
    receive(message: unknown): void {
      if (!isWatchAward(message) || message.userId !== account.userId) return;
      lastTurn = lastTurn.catch(() => undefined).then(() => take(message));
      inBackground(lastTurn);
    },
  };
});
