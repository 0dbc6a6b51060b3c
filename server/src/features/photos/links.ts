import type { PhotoSize } from '@classroom/contract/photoSizes';
import type { Photo } from '@classroom/contract/photos';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';

const WINDOW_SECONDS = 15 * 60;

export type StoredPhoto = Omit<Photo, 'links' | 'description'> & { description?: string };

interface Grant {
  photoId: string;
  size: string;
  login: string;
  role: string;
  expires: string;
}

function signedParts({ photoId, size, login, role, expires }: Grant): string[] {
  return ['photo', photoId, size, login, role, expires];
}

/** The photo whose id a column holds, or null, for `presentPhoto`. */
export function storedPhoto(idColumn: string): RawBuilder<StoredPhoto | null> {
  return sql`(select to_json(photo) from (select id, width, height, placeholder from photos where id = ${sql.ref(idColumn)}) photo)`;
}

/** Adds links for this login. They stay the same for a quarter of an hour, so a reloaded page compares equal. */
export function presentPhoto({ tokens, clock }: App, actor: Actor, photo: StoredPhoto): Photo {
  const expires = String((Math.floor(Date.parse(clock.now()) / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS);
  const link = (size: PhotoSize): string => {
    const signature = tokens.signLink(
      signedParts({ photoId: photo.id, size, login: actor.loginId, role: actor.role, expires }),
    );
    return `/api/photos/${photo.id}/${size}?login=${actor.loginId}&role=${actor.role}&expires=${expires}&signature=${signature}`;
  };
  return { description: '', ...photo, links: { small: link('small'), medium: link('medium'), full: link('full') } };
}

export function isCurrentLink({ tokens, clock }: App, link: Grant & { signature: string }): boolean {
  return (
    Number(link.expires) * 1000 > Date.parse(clock.now()) && tokens.isSignedLink(signedParts(link), link.signature)
  );
}
