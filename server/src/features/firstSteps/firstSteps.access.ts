import type { Rows } from '../../testing/accessTable';

export default {
  'GET /api/first-steps': { allowed: ['teacher', 'otherTeacher'] },
  'DELETE /api/first-steps': { allowed: ['teacher', 'otherTeacher'] },
} satisfies Rows;
