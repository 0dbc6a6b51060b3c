import { ApiError } from '@classroom/contract/errors';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { newId } from '@/device/ids';
import { tabs } from '@/device/tabs';
import { type Account, currentAccount, perAccount, useAccount } from '../account';
import { uploadPhoto } from '../api';
import { systemClock } from '../clock';
import { dropKeptPhoto, keepPhoto, openKeptPhoto } from '../keptPhotos';
import { useNetwork } from '../network';
import { type Contents, type Kind, type KindRules, kinds } from './kinds';
import { Outbox } from './Outbox';
import { type Failure, type Item, laneHeads, type OutboxPhoto } from './queue';

export { dropKeptPhoto, keepPhoto, useKeptPhoto } from '../keptPhotos';
export type { Kind } from './kinds';
export type { OutboxPhoto } from './queue';

type KnownItem = Item<Kind, Contents[Kind]>;

const rulesOf = ({ kind }: Item): KindRules<Kind> => kinds[kind as Kind] as KindRules<Kind>;

async function dropPhotos({ photos }: Item, account: Account): Promise<void> {
  for (const { id } of photos) await dropKeptPhoto(id, account);
}

export const outboxOf = perAccount(
  (account) =>
    new Outbox({
      storage: account.storage,
      clock: systemClock,
      sender: account.key,
      role: account.role,
      isOnline: () => useNetwork.getState().connected && !account.closed.aborted,
      onChange: () => tabs.tell('outbox'),
      dropPhotos: (item) => dropPhotos(item, account),
      async send(item, signal) {
        // `api` calls as whoever is signed in now.
        if (account.closed.aborted) throw new ApiError('signed_out');
        await rulesOf(item).send(item as KnownItem, signal);
      },
      async sendPhoto(item, { id }, signal, onProgress) {
        const file = await openKeptPhoto(id, account);
        try {
          if (account.closed.aborted) throw new ApiError('signed_out');
          if (!file) throw new ApiError('not_a_picture');
          const query = rulesOf(item).photoPlace?.((item as KnownItem).content) ?? {};
          await uploadPhoto({ photoId: id, uri: file.uri, query, signal, onProgress });
        } finally {
          file?.close();
        }
      },
    }),
);

/** The item shows at once. Resolves once it is on disk, with the id that the server will give it: only then may its draft go. */
export async function enqueue<K extends Kind>(
  kind: K,
  content: Contents[K],
  photos: OutboxPhoto[] = [],
): Promise<string> {
  const id = newId();
  await outboxOf(currentAccount()).add({ id, kind, lane: kinds[kind].lane(content), content, photos });
  return id;
}

export function retryUnsent(id: string): Promise<void> {
  return outboxOf(currentAccount()).retry(id);
}

/** Answers false if the item is on its way, or has gone. */
export async function discardUnsent(id: string): Promise<boolean> {
  const account = currentAccount();
  const item = await outboxOf(account).take(id);
  if (item) await dropPhotos(item, account);
  return item !== undefined;
}

/** Takes an item out of the outbox, to go back into a draft. Answers nothing if it is on its way, or has gone. */
export async function takeBackUnsent<K extends Kind>(
  unsent: Unsent<K>,
): Promise<{ content: Contents[K]; photos: OutboxPhoto[] } | undefined> {
  const account = currentAccount();
  // Under new ids, because the server has tied the old ones to a class or a thread, which may now change.
  const photos: OutboxPhoto[] = [];
  for (const photo of unsent.photos) {
    const file = await openKeptPhoto(photo.id, account);
    if (file) photos.push({ ...photo, id: await keepPhoto(file.uri, account).finally(file.close) });
  }
  if (await discardUnsent(unsent.id)) return { content: unsent.content, photos };
  for (const { id } of photos) await dropKeptPhoto(id, account);
  return undefined;
}

export interface Unsent<K extends Kind> {
  id: string;
  content: Contents[K];
  /** Show them with `useKeptPhoto`. */
  photos: OutboxPhoto[];
  queuedAt: string;
  status: 'queued' | 'sending' | 'failed';
  /** From 0 to 1, over all of its photos. */
  progress: number;
  photosSent: number;
  failure?: Failure;
  /** It waits for an earlier, failed item to be retried or discarded. */
  heldBack: boolean;
}

/** The unsent items of a kind, oldest first. Hide any whose id the server's own list already holds. */
export function useOutbox<K extends Kind>(kind: K): Unsent<K>[] {
  const account = useAccount();
  const { items: saved, saving, photoProgress } = useStore(outboxOf(account).state);
  const connected = useNetwork((network) => network.connected);
  return useMemo(() => {
    const items = [...saved, ...saving];
    const heads = laneHeads(items, account.role);
    const stuck = heads.filter(({ failure }) => failure);
    // These are claimed within moments, and would only flash as queued.
    const due = heads.filter(({ notBefore }) => notBefore === 0).map(({ id }) => id);
    return items
      .filter((item) => item.kind === kind && item.role === account.role)
      .map(({ id, lane, content, photos, queuedAt, photosSent, claim, failure }) => ({
        id,
        content: content as Contents[K],
        photos,
        queuedAt: new Date(queuedAt).toISOString(),
        status: failure ? 'failed' : connected && (claim || due.includes(id)) ? 'sending' : 'queued',
        progress: Math.min(1, (photosSent + (photoProgress[id] ?? 0)) / Math.max(1, photos.length)),
        photosSent,
        failure,
        heldBack: !failure && stuck.some((head) => head.lane === lane),
      }));
  }, [saved, saving, photoProgress, connected, kind, account.role]);
}

export function useHasUnsent<K extends Kind>(kind: K, matches: (content: Contents[K]) => boolean): boolean {
  return useStore(outboxOf(useAccount()).state, ({ items, saving }) =>
    [...items, ...saving].some((item) => item.kind === kind && matches(item.content as Contents[K])),
  );
}

/** In all of the account's roles: what signing out would lose. */
export function useUnsentCount(): number {
  return useStore(outboxOf(useAccount()).state, ({ items }) => items.length);
}

/** Tells the outbox which rows the server is known to hold, so that a lost reply leaves no failed item behind. */
export async function settleUnsent(rows: { id?: string }[], account: Account = currentAccount()): Promise<void> {
  const outbox = outboxOf(account);
  for (const { id } of outbox.state.getState().items) if (rows.some((row) => row.id === id)) await outbox.settle(id);
}
