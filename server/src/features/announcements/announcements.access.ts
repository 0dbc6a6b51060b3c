import { randomUUID } from 'node:crypto';
import { administration, classAdults, type Rows, staff } from '../../testing/accessTable';
import { A_PDF, announce, attachPdf } from '../../testing/announcements';

export default {
  'POST /api/announcements': {
    allowed: ['principal', 'districtAdmin'],
    input: ({ schoolId }) => ({
      body: { id: randomUUID(), schoolId, title: 'Closed', text: '', photos: [], urgent: true },
    }),
  },
  'GET /api/announcements/schools': { allowed: administration },
  'PUT /api/stories/:storyId/pinned': {
    allowed: ['office', 'principal', 'districtAdmin'],
    input: async ({ office, schoolId }) => ({
      params: { storyId: (await announce(office, { schoolId })).id },
      body: { pinned: true },
    }),
  },
  'PUT /api/attachments/:attachmentId': {
    allowed: staff,
    input: () => ({ params: { attachmentId: randomUUID() }, query: { name: 'Menu.pdf' }, file: new Blob([A_PDF]) }),
  },
  'GET /api/attachments/:attachmentId': {
    allowed: classAdults,
    async input({ teacher, classId }) {
      const { id } = await attachPdf(teacher);
      await announce(teacher, { classIds: [classId], attachmentIds: [id] });
      return { params: { attachmentId: id } };
    },
  },
} satisfies Rows;
