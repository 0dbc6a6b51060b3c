import { randomUUID } from 'node:crypto';
import { administration, adults, everyone, type Rows, type World } from '../../testing/accessTable';
import { aPerson, PASSWORD } from '../../testing/people';

const position = ({ schoolId }: World) => ({ name: 'New teacher', role: 'teacher', schoolId }) as const;

async function invitation(world: World) {
  const { id, link } = await world.principal.api('POST /api/staff/invitations', { body: position(world) });
  return { id, token: link.replace(/.*\//, '') };
}

const withToken = async (world: World) => ({ body: { token: (await invitation(world)).token } });

async function aPosition({ server, schoolId, principal }: World) {
  const { name } = await aPerson(server, { role: 'teacher', schoolId });
  return { positionId: (await principal.api('GET /api/staff', { query: { search: name } })).items[0].id };
}

export default {
  'DELETE /api/staff/:positionId': {
    allowed: ['principal', 'districtAdmin'],
    input: async (world) => ({ params: await aPosition(world) }),
  },
  'POST /api/staff/:positionId/roles': {
    allowed: ['principal', 'districtAdmin'],
    input: async (world) => ({ params: await aPosition(world), body: { role: 'office', schoolId: world.schoolId } }),
  },
  'GET /api/staff': { allowed: administration },
  'GET /api/staff/invitations': { allowed: administration },
  'POST /api/staff/invitations': {
    allowed: ['principal', 'districtAdmin'],
    input: (world) => ({ body: position(world) }),
  },
  'DELETE /api/staff/invitations/:invitationId': {
    allowed: ['principal', 'districtAdmin'],
    input: async (world) => ({ params: { invitationId: (await invitation(world)).id } }),
  },
  'POST /api/invitations/preview': { allowed: everyone, input: withToken },
  'POST /api/invitations/sign-up': {
    allowed: everyone,
    input: async (world) => ({
      body: { token: (await invitation(world)).token, name: 'New', identifier: randomUUID(), password: PASSWORD },
    }),
  },
  'POST /api/invitations/accept': { allowed: adults, input: withToken },
} satisfies Rows;
