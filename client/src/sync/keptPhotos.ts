import { useEffect, useState } from 'react';
import { keptFiles } from '@/device/files';
import type { OpenFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { type Account, currentAccount, readAll, useAccount } from './account';
import { inBackground } from './failures';

// Photos of this account that are not sent yet: those in a draft, and those in the outbox.

const KEPT_AT_PREFIX = 'keptAt/';
const UNUSED_FOR_MS = 24 * 60 * 60 * 1000;

const fileName = (account: Account, photoId: string): string => `${account.userId}.${photoId}.jpg`;

/** Copies a picked photo to disk. The id that it answers goes into a draft, and then into the outbox. */
export async function keepPhoto(uri: string, account: Account = currentAccount()): Promise<string> {
  const photoId = newId();
  await account.storage.set(KEPT_AT_PREFIX + photoId, Date.now());
  await keptFiles.copyIn(fileName(account, photoId), uri);
  if (account.closed.aborted) await dropKeptPhoto(photoId, account);
  return photoId;
}

export async function dropKeptPhoto(photoId: string, account: Account = currentAccount()): Promise<void> {
  await keptFiles.clear(fileName(account, photoId));
  await account.storage.remove(KEPT_AT_PREFIX + photoId);
}

export function openKeptPhoto(photoId: string, account: Account): Promise<OpenFile | undefined> {
  return keptFiles.open(fileName(account, photoId));
}

/** The address at which an image can show a kept photo. */
export function useKeptPhoto(photoId: string | undefined): string | undefined {
  const account = useAccount();
  const [shown, setShown] = useState<{ photoId: string; uri?: string }>();
  useEffect(() => {
    if (!photoId) return;
    let wanted = true;
    const opening = openKeptPhoto(photoId, account);
    inBackground(opening.then((file) => wanted && setShown({ photoId, uri: file?.uri })));
    return () => {
      wanted = false;
      inBackground(opening.then((file) => file?.close()));
    };
  }, [account, photoId]);
  return shown?.photoId === photoId ? shown?.uri : undefined;
}

/** Drops photos that no draft or outbox item names. A day's grace spares those that another tab has just picked. */
export async function sweepKeptPhotos(account: Account): Promise<void> {
  const kept = await readAll<number>(account.storage, KEPT_AT_PREFIX);
  const old = kept.filter(([, keptAt]) => Date.now() - keptAt > UNUSED_FOR_MS);
  if (old.length === 0) return;
  const unsent = JSON.stringify(await readAll(account.storage, 'unsent/'));
  for (const [photoId] of old) if (!unsent.includes(photoId)) await dropKeptPhoto(photoId, account);
}
