import { randomUUID } from 'node:crypto';
import { administration, type Rows } from '../../testing/accessTable';
import { aClass } from '../../testing/people';

const details = { name: 'Birch Hill', timeZone: 'America/Denver' };

export default {
  'GET /api/schools': { allowed: administration },
  'GET /api/district/first-steps': { allowed: ['districtAdmin'] },
  'GET /api/time-zones': { allowed: ['districtAdmin'] },
  'POST /api/schools': { allowed: ['districtAdmin'], input: () => ({ body: { id: randomUUID(), ...details } }) },
  'PUT /api/schools/:schoolId': {
    allowed: ['districtAdmin'],
    input: ({ schoolId }) => ({ params: { schoolId }, body: details }),
  },
  'GET /api/year-end': { allowed: ['principal', 'districtAdmin'], input: ({ schoolId }) => ({ query: { schoolId } }) },
  'POST /api/year-end': {
    allowed: ['principal', 'districtAdmin'],
    async input({ server, room, schoolId }) {
      await server.app.db.updateTable('schools').set({ yearEndedAt: null }).where('id', '=', schoolId).execute();
      await aClass(server, { school: room, parents: 0 });
      return { body: { schoolId } };
    },
  },
} satisfies Rows;
