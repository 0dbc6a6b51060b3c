import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aStory, upload } from '../../testing/content';
import { aClass } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();

async function anAlbum() {
  const room = await aClass(server);
  const { teacher, classId } = room;
  const { id: albumId } = await teacher.api('POST /api/albums', {
    body: { id: randomUUID(), classId, title: 'Spring' },
  });
  const aPhoto = async () => ({ id: (await upload(teacher, { classId })).id });
  const add = (photos) => teacher.api('POST /api/albums/:albumId/photos', { params: { albumId }, body: { photos } });
  return { room, ...room, albumId, params: { albumId }, aPhoto, add };
}

test("an album gathers a story's photos and later ones, and deleting it leaves the story its own", async () => {
  const { room, teacher, parent, albumId, params, aPhoto, add } = await anAlbum();
  const [first, second, later] = [await aPhoto(), await aPhoto(), await aPhoto()];
  await aStory(room, { photos: [first, second], albumId });
  const socket = await listen(server, parent);
  for (const _ of [1, 2]) await add([later]);
  expect(await socket.heard('albums')).toContainEqual({ channel: 'albums', albumId });

  const { album, items } = await parent.api('GET /api/albums/:albumId', { params });
  expect([album, items]).toMatchObject([{ photoCount: 3, cover: later }, [later, first, second]]);
  await teacher.api('DELETE /api/albums/:albumId', { params });
  expect(await Promise.all(items.map(async ({ links }) => (await fetch(server.url + links.small)).status))).toEqual([
    404, 200, 200,
  ]);
});

test("a story whose album is gone still posts, and another's photo or album is not touched", async () => {
  const [own, other] = [await anAlbum(), await anAlbum()];
  expect(await refusalOf(own.add([await other.aPhoto()]))).toEqual(NOT_FOUND);
  for (const albumId of [randomUUID(), other.albumId])
    await aStory(own.room, { photos: [await own.aPhoto()], albumId });
  expect((await other.teacher.api('GET /api/albums')).items).toMatchObject([{ photoCount: 0, cover: null }]);
});
