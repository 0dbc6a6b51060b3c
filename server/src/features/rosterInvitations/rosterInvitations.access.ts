import { randomUUID } from 'node:crypto';
import { adults, everyone, type Rows } from '../../testing/accessTable';
import { PASSWORD } from '../../testing/people';
import { aSheet, imported, tokenIn } from '../../testing/rosters';

const rosterReaders = ['teacher', 'office', 'principal', 'districtAdmin'];

async function anAwaitedParent({ server, teacher, classId }) {
  // Under the last one's name, they would be that guardian with a corrected address.
  const tag = randomUUID();
  await imported(server, teacher, aSheet(1, tag).replace('Parent 0', `Parent ${tag}`), { classId });
  return { classId };
}

async function aToken(world) {
  const { items } = await world.teacher.api('POST /api/classes/:classId/invitations', {
    params: await anAwaitedParent(world),
    body: {},
  });
  return { token: tokenIn(items[0].link) };
}

export default {
  'POST /api/classes/:classId/invitations': {
    allowed: rosterReaders,
    input: async (world) => ({ params: await anAwaitedParent(world), body: {} }),
  },
  'POST /api/staff/:positionId/invitation': {
    allowed: ['principal', 'districtAdmin'],
    async input({ server, districtAdmin, principal, schoolId }) {
      await server.app.db.updateTable('schools').set({ name: 'Ours' }).where('id', '=', schoolId).execute();
      await imported(server, districtAdmin, aSheet(1), { schoolId });
      const { items } = await principal.api('GET /api/staff', { query: { search: 'Dana' } });
      return { params: { positionId: items[0].id } };
    },
  },
  'GET /api/roster-invitations': { allowed: rosterReaders, input: ({ classId }) => ({ query: { classId } }) },
  'POST /api/roster-invitations/mail': {
    allowed: rosterReaders,
    input: async (world) => ({ body: await anAwaitedParent(world) }),
  },
  'POST /api/roster-invitations/preview': {
    allowed: everyone,
    input: async (world) => ({ body: await aToken(world) }),
  },
  'POST /api/roster-invitations/sign-up': {
    allowed: everyone,
    input: async (world) => ({
      body: { ...(await aToken(world)), name: 'Rosa', identifier: randomUUID(), password: PASSWORD },
    }),
  },
  'POST /api/roster-invitations/accept': { allowed: adults, input: async (world) => ({ body: await aToken(world) }) },
} satisfies Rows;
