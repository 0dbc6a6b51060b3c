import { randomUUID } from 'node:crypto';
import { classAdults, classMembers, type Rows, type World } from '../../testing/accessTable';
import { comment } from '../../testing/content';

const theStory = ({ story }: World) => ({ params: { storyId: story.id } });

export default {
  'GET /api/stories': { allowed: classMembers, input: ({ classId }) => ({ query: { classId } }) },
  'POST /api/stories': {
    allowed: ['teacher'],
    input: ({ classId }) => ({ body: { id: randomUUID(), classIds: [classId], text: 'Hello', photos: [] } }),
  },
  'GET /api/stories/:storyId': { allowed: classMembers, input: theStory },
  'PUT /api/stories/:storyId': {
    allowed: ['teacher'],
    input: (world) => ({ ...theStory(world), body: { text: 'Edited', photos: [] } }),
  },
  'DELETE /api/stories/:storyId': { allowed: ['teacher'], input: theStory },
  'PUT /api/stories/:storyId/like': {
    allowed: classAdults,
    input: (world) => ({ ...theStory(world), body: { liked: true } }),
  },
  'GET /api/stories/:storyId/comments': { allowed: classAdults, input: theStory },
  'POST /api/stories/:storyId/comments': {
    allowed: classAdults,
    input: (world) => ({ ...theStory(world), body: { id: randomUUID(), text: 'Lovely' } }),
  },
  'DELETE /api/comments/:commentId': {
    allowed: ['parent', 'teacher'],
    input: async ({ parent, story }) => ({ params: { commentId: (await comment(parent, story.id, 'Oops')).id } }),
  },
} satisfies Rows;
