import { type RawBuilder, sql } from 'kysely';
import type { AudienceKind } from './database/tables/platform';

/** A group, such as `{ kind: 'class', id }`. Who is in it is read at delivery. */
export interface Audience {
  kind: AudienceKind;
  id: string;
}

/** The view of a kind's members: `id`, `user_id` and `role`. */
export function audiencesOf(kind: AudienceKind): RawBuilder<unknown> {
  return sql.table(`access.to_${kind}`);
}
