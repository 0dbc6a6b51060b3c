import { randomUUID } from 'node:crypto';
import { CLASS_ONLY, classAdults, type Rows, type World } from '../../testing/accessTable';
import { upload } from '../../testing/content';

async function anAlbum({ teacher, classId }: World) {
  return {
    params: {
      albumId: (await teacher.api('POST /api/albums', { body: { id: randomUUID(), classId, title: CLASS_ONLY } })).id,
    },
  };
}

async function withPhoto(world: World) {
  return {
    ...(await anAlbum(world)),
    body: { photos: [{ id: (await upload(world.teacher, { classId: world.classId })).id }] },
  };
}

export default {
  'GET /api/albums': { allowed: classAdults, input: ({ classId }) => ({ query: { classId } }) },
  'POST /api/albums': {
    allowed: ['teacher'],
    input: ({ classId }) => ({ body: { id: randomUUID(), classId, title: 'Trip' } }),
  },
  'GET /api/albums/:albumId': { allowed: classAdults, input: anAlbum },
  'PATCH /api/albums/:albumId': {
    allowed: ['teacher'],
    input: async (world) => ({ ...(await anAlbum(world)), body: { title: 'New' } }),
  },
  'DELETE /api/albums/:albumId': { allowed: ['teacher'], input: anAlbum },
  'POST /api/albums/:albumId/photos': { allowed: ['teacher'], input: withPhoto },
  'DELETE /api/albums/:albumId/photos/:photoId': {
    allowed: ['teacher'],
    async input(world) {
      const added = await withPhoto(world);
      await world.teacher.api('POST /api/albums/:albumId/photos', added);
      return { params: { ...added.params, photoId: added.body.photos[0].id } };
    },
  },
} satisfies Rows;
