import type { Rows } from '../../testing/accessTable';

export default { 'GET /api/audit': { allowed: ['principal', 'otherPrincipal', 'districtAdmin'] } } satisfies Rows;
