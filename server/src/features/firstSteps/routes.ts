import type { FirstSteps } from '@classroom/contract/firstSteps';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';

/** Past years count, so that the list does not come back each autumn. */
async function stepsLeftTo(db: Db, teacherId: string): Promise<FirstSteps | null> {
  const { rows } = await sql<FirstSteps>`
    select cardinality(mine.ids) > 0 as has_class,
      exists (select from parent_links where class_id = any (mine.ids)) as invited,
      exists (select from parent_links where class_id = any (mine.ids) and status in ('approved', 'revoked')) as approved,
      exists (select from posts where author_id = u.id) as posted
    from users u, lateral (select array(select t.class_id from access.teachers t where t.user_id = u.id) as ids) mine
    where u.id = ${teacherId} and not u.first_steps_hidden`.execute(db);
  return rows.find((steps) => Object.values(steps).includes(false)) ?? null;
}

export const firstSteps: Feature = {
  routes: [
    route('GET /api/first-steps', async ({ app, actor }) => {
      if (actor.role !== 'teacher') throw notFound();
      return { steps: await stepsLeftTo(app.db, actor.userId) };
    }),

    route('DELETE /api/first-steps', async ({ app, actor }) => {
      if (actor.role !== 'teacher') throw notFound();
      await app.db.updateTable('users').set({ firstStepsHidden: true }).where('id', '=', actor.userId).execute();
    }),
  ],
};
