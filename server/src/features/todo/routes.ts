import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { todoOf } from './lists';

export const todo: Feature = {
  routes: [
    route('GET /api/todo', async ({ app, actor }) => {
      if (actor.role !== 'parent' && actor.role !== 'teacher') throw notFound();
      return { items: await todoOf(app, actor) };
    }),

    route('PUT /api/claims/:claimId/brought', async ({ app, actor, params, body }) => {
      await app.db
        .updateTable('claims')
        .set(body)
        .where('id', '=', params.claimId)
        .where('parentId', '=', actor.userId)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    }),
  ],
};
