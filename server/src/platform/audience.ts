import type { AudienceKind } from './database/tables/platform';

/** A group in the `access.audiences` view, such as `{ kind: 'class', id }`. Who is in it is read at delivery. */
export interface Audience {
  kind: AudienceKind;
  id: string;
}
