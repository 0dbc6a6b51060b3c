import { randomUUID } from 'node:crypto';
import { dayIn } from '../../platform/clock';
import { family, type Rows } from '../../testing/accessTable';
import { note } from '../../testing/announcements';

const today = ({ server }) => dayIn(server.clock.now(), 'America/New_York');
const aNote = async (world) => ({ params: { noteId: await note(world.parent, today(world)) } });

export default {
  'GET /api/attendance-notes': {
    allowed: [...family, 'otherClassParent', 'teacher', 'otherTeacher', 'office', 'principal', 'otherPrincipal'],
    input: (world) => aNote(world).then(() => ({})),
  },
  'POST /api/attendance-notes': {
    allowed: ['parent'],
    input: (world) => ({
      body: { id: randomUUID(), studentId: world.parent.studentId, kind: 'late', day: today(world) },
    }),
  },
  'PUT /api/attendance-notes/:noteId/confirmation': { allowed: ['office', 'principal'], input: aNote },
  'DELETE /api/attendance-notes/:noteId': { allowed: ['parent'], input: aNote },
} satisfies Rows;
