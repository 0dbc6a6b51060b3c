import type { Rows } from '../../testing/accessTable';

export default {
  'GET /api/district/sponsorship': { allowed: ['districtAdmin'] },
  'PUT /api/district/sponsorship': { allowed: ['districtAdmin'], input: () => ({ body: { sponsorship: 'everyone' } }) },
} satisfies Rows;
