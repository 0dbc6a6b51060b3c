import { randomUUID } from 'node:crypto';
import { administration, adults, everyone, type Rows, type World } from '../../testing/accessTable';
import { PASSWORD } from '../../testing/people';

const position = ({ schoolId }: World) => ({ name: 'New teacher', role: 'teacher', schoolId }) as const;

async function invitation(world: World) {
  const { id, link } = await world.principal.api('POST /api/staff/invitations', { body: position(world) });
  return { id, token: link.replace(/.*\//, '') };
}

const withToken = async (world: World) => ({ body: { token: (await invitation(world)).token } });

export default {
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
