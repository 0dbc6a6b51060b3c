import { randomUUID } from 'node:crypto';
import { CLASS_ONLY, classAdults, family, type Rows, type World } from '../../testing/accessTable';
import { aJob, anEvent, anOuting, signUp } from '../../testing/classroom';

/** One parent has answered and signed up, which no other family may learn. */
async function answered({ room, parent }: World) {
  const job = aJob(3);
  const { id: eventId } = await anEvent(room, { title: CLASS_ONLY, jobs: [job] });
  await parent.api('PUT /api/events/:eventId/rsvp', { params: { eventId }, body: { answer: 'yes', guests: 1 } });
  const { slots } = await signUp(parent, job.id);
  return { job, params: { eventId, slotId: job.id, signupId: slots[0].signups[0].id } };
}

export default {
  'GET /api/events': {
    allowed: classAdults,
    input: async (world) =>
      (await answered(world)) && { query: { classId: world.classId, from: '2090-01-01', to: '2090-12-31' } },
  },
  'POST /api/events': {
    allowed: ['teacher'],
    input: ({ classId }) => ({ body: { ...anOuting, id: randomUUID(), classIds: [classId] } }),
  },
  'GET /api/events/:eventId': { allowed: classAdults, input: answered },
  'PUT /api/events/:eventId': {
    allowed: ['teacher'],
    async input(world) {
      const { job, params } = await answered(world);
      return { params, body: { ...anOuting, jobs: [job] } };
    },
  },
  'POST /api/events/:eventId/cancel': { allowed: ['teacher'], input: answered },
  'PUT /api/events/:eventId/rsvp': {
    allowed: family,
    input: async (world) => ({ ...(await answered(world)), body: { answer: 'maybe', guests: 0 } }),
  },
  'PUT /api/slots/:slotId/signup': {
    allowed: family,
    input: async (world) => ({ ...(await answered(world)), body: {} }),
  },
  'DELETE /api/signups/:signupId': { allowed: ['parent', 'teacher'], input: answered },
} satisfies Rows;
