import { everyone, type Rows } from '../../testing/accessTable';

export default {
  'GET /api/health': { allowed: everyone },
  'GET /api/ready': { allowed: everyone },
  'GET /api/openapi.json': { allowed: everyone },
  'GET /api/server': { allowed: everyone },
} satisfies Rows;
