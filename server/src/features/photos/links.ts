import type { PhotoSize } from '@classroom/contract/photoSizes';
import type { Photo } from '@classroom/contract/photos';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { type Actor, isSameSignature } from '../../platform/auth/tokens';
import { JsonText } from '../../platform/http/route';

const WINDOW_SECONDS = 15 * 60;
/** No user's text can match, since JSON escapes its quotes. */
const UNSIGNED = /"links":"([0-9a-f-]{36})"/g;

export type StoredPhoto = Omit<Photo, 'links' | 'description'> & { description?: string };

interface Grant {
  login: string;
  role: string;
  expires: string;
}

function signaturesOf({ tokens }: App, photoId: string, { login, role, expires }: Grant): Record<PhotoSize, string> {
  const [small, medium, full] = tokens.signThreeLinks(['photo', photoId, login, role, expires]);
  return { small, medium, full };
}

/** Links for this login. They stay the same for a quarter of an hour, so a reloaded page compares equal. */
function linkMaker(app: App, { loginId: login, role }: Actor): (photoId: string) => Photo['links'] {
  const expires = String((Math.floor(Date.parse(app.clock.now()) / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS);
  const query = `?login=${login}&role=${role}&expires=${expires}&signature=`;
  return (photoId) => {
    const signatures = signaturesOf(app, photoId, { login, role, expires });
    const link = (size: PhotoSize): string => `/api/photos/${photoId}/${size}${query}${signatures[size]}`;
    return { small: link('small'), medium: link('medium'), full: link('full') };
  };
}

/** A `Photo` from the row `f`, with its id standing for its links until they are signed. */
export function photoColumns(description: RawBuilder<unknown> = sql`''`): RawBuilder<unknown> {
  return sql`f.id, f.width, f.height, f.placeholder, ${description} as description, f.id as links`;
}

/** The photo whose id a column holds, or null, for `presentPhoto` or `withPhotoLinks`. */
export function storedPhoto(idColumn: string): RawBuilder<StoredPhoto | null> {
  return sql`(select to_json(photo) from (select ${photoColumns()} from photos f where f.id = ${sql.ref(idColumn)}) photo)`;
}

export function presentPhoto(app: App, actor: Actor, photo: StoredPhoto): Photo {
  return { description: '', ...photo, links: linkMaker(app, actor)(photo.id) };
}

/** `presentPhoto` for each photo in JSON that the database wrote, without parsing it. */
export function withPhotoLinks(app: App, actor: Actor, json: string): JsonText {
  const linksOf = linkMaker(app, actor);
  return new JsonText(
    json.replace(UNSIGNED, (_, photoId: string) => {
      const { small, medium, full } = linksOf(photoId);
      return `"links":{"small":"${small}","medium":"${medium}","full":"${full}"}`;
    }),
  );
}

export function isCurrentLink(
  app: App,
  link: Grant & { photoId: string; size: PhotoSize; signature: string },
): boolean {
  return (
    Number(link.expires) * 1000 > Date.parse(app.clock.now()) &&
    isSameSignature(signaturesOf(app, link.photoId, link)[link.size], link.signature)
  );
}
