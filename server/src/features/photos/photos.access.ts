import { randomUUID } from 'node:crypto';
import { everyone, type Rows } from '../../testing/accessTable';
import { aJpeg } from '../../testing/content';

export default {
  'PUT /api/photos/:photoId': {
    allowed: ['teacher'],
    input: async ({ classId }) => ({
      params: { photoId: randomUUID() },
      query: { classId },
      file: new Blob([await aJpeg()]),
    }),
  },
  // The signed link is the right, for as long as its login may see the photo. photos.test.ts tries each kind of login.
  'GET /api/photos/:photoId/:size': {
    allowed: everyone,
    input: ({ story, server }) => {
      const { id, links } = story.photos[0];
      return {
        params: { photoId: id, size: 'small' },
        query: Object.fromEntries(new URL(links.small, server.url).searchParams),
      };
    },
  },
} satisfies Rows;
