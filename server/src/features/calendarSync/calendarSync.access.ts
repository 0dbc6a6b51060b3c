import { allParents, CLASS_ONLY, everyone, type Rows, type Who, type World } from '../../testing/accessTable';
import { anEvent } from '../../testing/classroom';
import type { Person } from '../../testing/people';
import { grantPremium } from '../../testing/premium';

const withCalendars: Who[] = ['teacher', 'otherTeacher', ...allParents];

async function asPremium({ server, room }: World, caller: Person) {
  await anEvent(room, { title: CLASS_ONLY });
  await grantPremium(server, caller);
  return {};
}

export default {
  'GET /api/calendar-entries': { allowed: withCalendars, input: asPremium },
  'GET /api/calendar-feed': { allowed: withCalendars },
  'PUT /api/calendar-feed': { allowed: withCalendars, input: asPremium },
  'DELETE /api/calendar-feed': { allowed: withCalendars },
  // The address is the right. This one is a revoked parent's, so it must hold nothing of the class.
  'GET /api/calendar-feeds/:feedId/:signature': {
    allowed: everyone,
    async input(world) {
      await asPremium(world, world.revoked);
      const [feedId, signature] = (await world.revoked.api('PUT /api/calendar-feed')).url.split('/').slice(-2);
      return { params: { feedId, signature } };
    },
  },
} satisfies Rows;
