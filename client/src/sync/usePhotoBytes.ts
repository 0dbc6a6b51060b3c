import type { PhotoSize } from '@classroom/contract/photoSizes';
import type { Photo } from '@classroom/contract/photos';
import { useEffect, useState } from 'react';
import type { OpenFile } from '@/device/files/types';
import { useAccount } from './account';
import { inBackground } from './failures';
import { catchUps, useEmitted } from './liveEvents';
import { photoCacheOf } from './photoCache';

export interface PhotoBytes {
  /** Undefined while it loads: show `photo.placeholder`. Offline, it may be another size of the same photo. */
  uri: string | undefined;
  /** It is neither on the device nor to be had. It is tried again with a new link, or when the network returns. */
  failed: boolean;
}

interface Shown extends PhotoBytes {
  wanted: string;
  /** The right size is on screen, so a newer link changes nothing. */
  exact: boolean;
  file?: OpenFile;
}

/** A photo's bytes, from this account's cache or else by its signed link. Never give an image the link itself. */
export function usePhotoBytes(photo: Pick<Photo, 'id' | 'links'>, size: PhotoSize): PhotoBytes {
  const account = useAccount();
  const { id } = photo;
  const wanted = `${account.key} ${id} ${size}`;
  const [last, setShown] = useState<Shown>();
  const [attempt, setAttempt] = useState(0);
  const shown = last?.wanted === wanted ? last : undefined;
  const link = shown?.exact ? undefined : photo.links[size];

  useEffect(() => {
    if (!link) return;
    let current = true;
    const load = async (): Promise<void> => {
      const cache = photoCacheOf(account);
      const exact = await cache.open(id, size, link).catch(() => undefined);
      const file = exact ?? (await cache.openAnySize(id));
      if (current) setShown({ wanted, file, uri: file?.uri, exact: exact !== undefined, failed: !file });
      else file?.close();
    };
    inBackground(load());
    return () => {
      current = false;
    };
  }, [account, id, size, link, wanted, attempt]);

  useEffect(() => last?.file?.close, [last]);
  useEmitted(catchUps, () => {
    if (shown && !shown.exact) setAttempt(attempt + 1);
  });
  return { uri: shown?.uri, failed: shown?.failed ?? false };
}
