import { CLASS_ONLY, family, type Rows } from '../../testing/accessTable';
import { anAcknowledgement, announce, aSlip, shownOf, sign } from '../../testing/announcements';

const asking = ({ teacher, classId }, ask) => announce(teacher, { classIds: [classId], text: CLASS_ONLY, ask });

async function signedSlip(world) {
  const story = await asking(world, aSlip);
  await sign(world.parent, story);
  return { params: { storyId: story.id } };
}

export default {
  'PUT /api/stories/:storyId/acknowledgement': {
    allowed: family,
    async input(world) {
      const story = await asking(world, anAcknowledgement);
      return { params: { storyId: story.id }, body: shownOf(story) };
    },
  },
  'PUT /api/stories/:storyId/slips/:studentId': {
    allowed: ['parent'],
    async input(world) {
      const story = await asking(world, aSlip);
      const body = { ...shownOf(story), allowed: false, replies: [], signedName: 'R' };
      return { params: { storyId: story.id, studentId: world.parent.studentId }, body };
    },
  },
  'PUT /api/stories/:storyId/paper-slips/:studentId': {
    allowed: ['teacher'],
    input: async (world) => ({
      params: { storyId: (await asking(world, aSlip)).id, studentId: world.parent.studentId },
      body: { allowed: true },
    }),
  },
  'GET /api/stories/:storyId/answers': { allowed: ['teacher'], input: signedSlip },
  'GET /api/stories/:storyId/answers.csv': { allowed: ['teacher'], input: signedSlip },
} satisfies Rows;
