import { everyone, type Rows } from '../../testing/accessTable';
import { send } from '../../testing/content';
import { grantPremium } from '../../testing/premium';

export default {
  'GET /api/languages': { allowed: everyone, input: () => ({ query: { in: 'es' } }) },
  'GET /api/district/translation-engine': { allowed: ['districtAdmin'] },
  'GET /api/translations/:kind/:sourceId': {
    allowed: ['parent', 'teacher'],
    async input({ server, people, teacher, threadId }) {
      for (const person of Object.values(people)) await grantPremium(server, person);
      const { id } = await send(teacher, threadId, 'Field trip Friday');
      return { params: { kind: 'message', sourceId: id }, query: { to: 'es' } };
    },
  },
} satisfies Rows;
