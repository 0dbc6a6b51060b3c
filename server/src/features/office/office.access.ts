import { allParents, family, type Rows, type Who, type World } from '../../testing/accessTable';

const desk: Who[] = ['office', 'principal'];

async function officeThread({ parent, schoolId }: World) {
  return {
    params: { threadId: (await parent.api('POST /api/offices/:schoolId/thread', { params: { schoolId } })).id },
  };
}

export default {
  'GET /api/offices': { allowed: allParents },
  'POST /api/offices/:schoolId/thread': {
    allowed: [...family, 'otherClassParent'],
    input: ({ schoolId }) => ({ params: { schoolId } }),
  },
  'GET /api/threads/:threadId/assignees': { allowed: desk, input: officeThread },
  'PUT /api/threads/:threadId/assignee': {
    allowed: desk,
    input: async (world) => ({
      ...(await officeThread(world)),
      body: { assigneeId: world.office.id, replacing: null },
    }),
  },
  'PUT /api/threads/:threadId/done': {
    allowed: desk,
    input: async (world) => ({ ...(await officeThread(world)), body: { done: true, seq: 0 } }),
  },
} satisfies Rows;
