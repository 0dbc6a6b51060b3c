import { allParents, everyone, type Rows } from '../../testing/accessTable';
import { digestLinkParts } from './jobs';

export default {
  'GET /api/me/digest': { allowed: allParents },
  'PUT /api/me/digest': {
    allowed: allParents,
    input: () => ({ body: { enabled: true, hour: 7, timeZone: 'Asia/Tokyo' } }),
  },
  'POST /api/unsubscribe-digest/:userId/:signature': {
    allowed: everyone,
    input: ({ server, parent }) => ({
      params: { userId: parent.id, signature: server.app.tokens.signLink(digestLinkParts(parent.id)) },
      file: new Blob(['List-Unsubscribe=One-Click']),
    }),
  },
} satisfies Rows;
