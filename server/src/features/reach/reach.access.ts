import { allParents, type Rows } from '../../testing/accessTable';
import { announce } from '../../testing/announcements';

const theStory = ({ story }) => ({ params: { storyId: story.id } });

export default {
  'POST /api/stories/seen': { allowed: allParents, input: ({ story }) => ({ body: { ids: [story.id] } }) },
  'GET /api/stories/:storyId/seen': { allowed: ['teacher'], input: theStory },
  'GET /api/stories/:storyId/reach': {
    allowed: ['teacher', 'otherTeacher', 'office', 'principal', 'districtAdmin'],
    input: async ({ principal, schoolId }) => theStory({ story: await announce(principal, { schoolId }) }),
  },
  'POST /api/stories/:storyId/nudge': {
    allowed: ['teacher'],
    input: (world) => ({ ...theStory(world), body: { who: 'unseen' } }),
  },
} satisfies Rows;
