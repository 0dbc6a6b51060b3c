import { randomUUID } from 'node:crypto';
import { createLink } from '../../platform/auth/oneTimeLinks';
import { DAY } from '../../platform/clock';
import { everyone, type Rows, type World } from '../../testing/accessTable';
import { PASSWORD } from '../../testing/people';

/** The link is the right: whoever holds it may use it. */
async function token({ server }: World) {
  const { path } = await server.app.write((change) => createLink(change, 'setup', { lifetime: DAY }));
  return path.replace('/setup/', '');
}

const names = { name: 'Admin', districtName: 'District', schoolName: 'School', timeZone: 'UTC', password: PASSWORD };

export default {
  'POST /api/setup/preview': { allowed: everyone, input: async (world) => ({ body: { token: await token(world) } }) },
  'POST /api/setup': {
    allowed: everyone,
    input: async (world) => ({ body: { ...names, identifier: randomUUID(), token: await token(world) } }),
  },
} satisfies Rows;
