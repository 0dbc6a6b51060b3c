import { classAdults, ourAdministration, type Rows, staff } from '../../testing/accessTable';
import { aStory, upload } from '../../testing/content';
import { aPerson, join, revoke } from '../../testing/people';
import { consent } from '../../testing/safety';

export default {
  'GET /api/students/:studentId/photo-consent': {
    allowed: ['parent', ...ourAdministration],
    input: ({ parent }) => ({ params: { studentId: parent.studentId } }),
  },
  'PUT /api/students/:studentId/photo-consent': {
    allowed: ['parent', ...ourAdministration],
    input: ({ parent }) => ({ params: { studentId: parent.studentId }, body: { allowed: false } }),
  },
  'DELETE /api/students/:studentId/photo-consent/:userId': {
    allowed: ourAdministration,
    async input({ server, room, parent: { studentId } }) {
      const former = await join(await aPerson(server), room, { studentId });
      await consent(former, studentId, false);
      await revoke(room, former);
      return { params: { studentId, userId: former.id } };
    },
  },
  'GET /api/photo-refusals': { allowed: staff },
  'GET /api/photo-options/:photoId': {
    allowed: classAdults,
    input: ({ story }) => ({ params: { photoId: story.photos[0].id } }),
  },
  'DELETE /api/photos/:photoId': {
    allowed: ['teacher'],
    async input({ room, teacher, classId }) {
      const { id } = await upload(teacher, { classId });
      await aStory(room, { photos: [{ id }] });
      return { params: { photoId: id } };
    },
  },
} satisfies Rows;
