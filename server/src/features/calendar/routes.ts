import { sql } from 'kysely';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { accessScope } from '../joining/scope';
import { accessEventToAnswer, accessEventToEdit } from './access';
import { announceEvent, cancelEvent, createEvent, editEvent } from './editing';
import { eventAdded, eventCancelled, eventChanged, reminder, slotFreed, slotLeft, slotTaken } from './notices';
import { describeEvent, loadEvents } from './queries';
import { signUp, withdraw } from './slots';

export const calendar: Feature = {
  notices: [eventAdded, eventChanged, eventCancelled, reminder, slotTaken, slotLeft, slotFreed],
  routes: [
    route('GET /api/events', async ({ app, actor, query }) => {
      const classIds = await accessScope(app.db, actor, query);
      return {
        items: await loadEvents(
          app,
          actor,
          sql`r.class_id = any (${classIds}) and e.end_day >= ${query.from} and e.start_day <= ${query.to}`,
        ),
      };
    }),

    route('POST /api/events', async ({ app, actor, body }) => {
      await app.write((change) => createEvent(change, actor, body));
      return describeEvent(app, actor, body.id);
    }),

    route('GET /api/events/:eventId', ({ app, actor, params }) => describeEvent(app, actor, params.eventId)),

    route('PUT /api/events/:eventId', async ({ app, actor, params: { eventId }, body }) => {
      await app.write(async (change) =>
        editEvent(change, actor, await accessEventToEdit(change.tx, actor, eventId), body),
      );
      return describeEvent(app, actor, eventId);
    }),

    route('POST /api/events/:eventId/cancel', async ({ app, actor, params: { eventId } }) => {
      await app.write(async (change) => cancelEvent(change, actor, await accessEventToEdit(change.tx, actor, eventId)));
      return describeEvent(app, actor, eventId);
    }),

    route('PUT /api/events/:eventId/rsvp', async ({ app, actor, params: { eventId }, body }) => {
      await app.write(async (change) => {
        await accessEventToAnswer(change.tx, actor, eventId, change.now);
        const rsvp = { answer: body.answer, guests: body.answer === 'no' ? 0 : body.guests };
        await change.tx
          .insertInto('rsvps')
          .values({ eventId, userId: actor.userId, ...rsvp })
          .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet(rsvp))
          .execute();
        announceEvent(change, eventId);
      });
      return describeEvent(app, actor, eventId);
    }),

    route('PUT /api/slots/:slotId/signup', async ({ app, actor, params, body }) =>
      describeEvent(app, actor, await app.write((change) => signUp(change, actor, params.slotId, body.studentId))),
    ),

    route('DELETE /api/signups/:signupId', async ({ app, actor, params }) =>
      describeEvent(app, actor, await app.write((change) => withdraw(change, actor, params.signupId))),
    ),
  ],
};
