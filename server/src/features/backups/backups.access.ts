import type { Rows } from '../../testing/accessTable';

export default {
  'GET /api/district/upkeep': { allowed: ['districtAdmin'] },
} satisfies Rows;
