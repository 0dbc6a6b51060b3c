import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CLOSE_SIGNED_OUT } from '@classroom/contract/live';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../platform/clock';
import { aJpeg, aStory, aThread, send, upload } from '../../testing/content';
import { aClass, revoke } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();

const download = (link) => fetch(server.url + link);
const statusOf = async (link) => (await download(link)).status;
const bytesOf = async (link) => Buffer.from(await (await download(link)).arrayBuffer());
const folderOf = ({ classId }) => join(server.app.config.dataDir, 'files/classes', classId);
const uploadTo = (room, bytes?, id?) => upload(room.teacher, { classId: room.classId }, bytes, id);

async function aSharedPhoto() {
  const room = await aClass(server, { parents: 2 });
  const story = await aStory(room, { photos: [{ id: (await uploadTo(room)).id }] });
  const [photo] = (await room.parent.api('GET /api/stories/:storyId', { params: { storyId: story.id } })).photos;
  return { room, story, photo };
}

test("3264x2448 with orientation 8 is stored upright at 1536x2048, at its class's path", async () => {
  const room = await aClass(server);
  const photo = await uploadTo(
    room,
    await sharp(await aJpeg(3264, 2448))
      .withMetadata({ orientation: 8 })
      .toBuffer(),
  );
  expect(photo).toMatchObject({ width: 1536, height: 2048, placeholder: expect.stringMatching(/^#[0-9a-f]{6}$/) });
  expect(await sharp(await readFile(join(folderOf(room), `${photo.id}.jpg`))).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
  expect(await sharp(await bytesOf(photo.links.small)).metadata()).toMatchObject({ width: 300, height: 400 });
});

test('all eight orientations look alike', async () => {
  const room = await aClass(server);
  // Where the upright picture's top left corner lies in the stored pixels, for orientations 1 to 8.
  const corners = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];
  const white = await sharp({ create: { width: 16, height: 16, channels: 3, background: '#fff' } })
    .png()
    .toBuffer();
  for (const [index, gravity] of corners.entries()) {
    const [width, height] = index < 4 ? [64, 32] : [32, 64];
    const sideways = sharp({ create: { width, height, channels: 3, background: '#000' } }).composite([
      { input: white, gravity },
    ]);
    const photo = await uploadTo(
      room,
      await sideways
        .withMetadata({ orientation: index + 1 })
        .jpeg()
        .toBuffer(),
    );
    const pixels = await sharp(await bytesOf(photo.links.full))
      .greyscale()
      .raw()
      .toBuffer();
    const lit = [
      [4, 4],
      [60, 4],
      [4, 28],
      [60, 28],
    ].map(([x, y]) => pixels[y * 64 + x] > 128);
    expect([photo.width, ...lit], `orientation ${index + 1}`).toEqual([64, true, false, false, false]);
  }
});

test('no stored size keeps a location', async () => {
  const tagged = await sharp(await aJpeg())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();
  const { links } = await uploadTo(await aClass(server), tagged);
  for (const link of Object.values(links)) expect((await sharp(await bytesOf(link)).metadata()).exif).toBeUndefined();
});

test('grey, transparent and CMYK pictures come out as ordinary JPEGs', async () => {
  const room = await aClass(server);
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } }).png();
  const green = await aJpeg();
  for (const picture of [clear, sharp(green).toColourspace('b-w'), sharp(green).toColourspace('cmyk')]) {
    const { links } = await uploadTo(room, await picture.toBuffer());
    expect(await sharp(await bytesOf(links.full)).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
  }
  expect((await uploadTo(room, await clear.toBuffer())).placeholder).toBe('#f8f8f8');
});

test('what is no picture, or past a limit, is refused with the reason and leaves no file', async () => {
  const room = await aClass(server);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', '%PDF-1.7', svg])
    expect(await refusalOf(uploadTo(room, Buffer.from(bytes)))).toEqual({ error: 'not_a_picture' });

  const bomb = await aJpeg();
  const frame = bomb.indexOf(Buffer.from([0xff, 0xc0]));
  for (const side of [5, 7]) bomb.writeUInt16BE(11_000, frame + side);
  expect(await refusalOf(uploadTo(room, bomb))).toEqual({ error: 'too_many_pixels', limit: 120 });
  expect(await refusalOf(uploadTo(room, Buffer.alloc(15 * 1024 * 1024 + 1)))).toEqual({
    error: 'too_large',
    limit: 15 * 1024 * 1024,
  });
  await expect(readdir(folderOf(room))).rejects.toMatchObject({ code: 'ENOENT' });
});

// Made with heif-enc: 2400x1600, red on the left and blue on the right, with a location. An added `irot` box turns it
// a quarter clockwise, as in an iPhone's upright photos.
const aHeic = () => readFile(new URL('../../testing/sideways.heic', import.meta.url));

test('HEIC is stored as an upright JPEG with no tags', async () => {
  const photo = await uploadTo(await aClass(server), await aHeic());
  const stored = sharp(await bytesOf(photo.links.full));
  const { format, width, height, exif } = await stored.metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1365, height: 2048, exif: undefined });
  const topAndBottom = await stored.resize(1, 2, { fit: 'fill' }).raw().toBuffer();
  expect(Array.from(topAndBottom, (value) => Math.round(value / 255))).toEqual([1, 0, 0, 0, 0, 1]);
});

test('a HEIC that is cut short or has too many pixels is refused, and AVIF still works', async () => {
  const room = await aClass(server);
  const heic = await aHeic();
  for (const length of [40, heic.length / 2])
    expect(await refusalOf(uploadTo(room, heic.subarray(0, length)))).toEqual({ error: 'not_a_picture' });
  for (const side of [8, 12]) heic.writeUInt32BE(11_000, heic.indexOf('ispe') + side);
  expect(await refusalOf(uploadTo(room, heic))).toEqual({ error: 'too_many_pixels', limit: 120 });
  expect(
    await uploadTo(
      room,
      await sharp(await aJpeg(64, 48))
        .avif()
        .toBuffer(),
    ),
  ).toMatchObject({ width: 64 });
});

test("a repeated upload returns the first, and nobody can replace another's photo", async () => {
  const [room, other] = [await aClass(server), await aClass(server)];
  const id = randomUUID();
  await uploadTo(room, await aJpeg(64, 48), id);
  expect(await uploadTo(room, await aJpeg(10, 10), id)).toMatchObject({ width: 64 });
  expect(await refusalOf(uploadTo(other, undefined, id))).toEqual(NOT_FOUND);
});

test('a link is private, is good for one photo, size and login, and expires', async () => {
  const { room, photo } = await aSharedPhoto();
  const link = photo.links.small;
  expect((await download(link)).headers.get('cache-control')).toBe('private, no-store');

  const elsewhere = await aSharedPhoto();
  const otherLogin = (await server.app.tokens.read(room.parents[1].token)).loginId;
  const altered = [
    link.replace('/small', '/full'),
    link.replace(photo.id, elsewhere.photo.id),
    link.replace(/login=[^&]+/, `login=${otherLogin}`),
    link.replace('expires=', 'expires=9'),
  ];
  for (const forged of altered) expect(await statusOf(forged)).toBe(404);

  server.clock.advance(14 * MINUTE);
  expect(await statusOf(link)).toBe(200);
  server.clock.advance(16 * MINUTE);
  expect(await statusOf(link)).toBe(404);
});

test('a revoked parent with an open socket and a signed link hears of no story, and is refused the photo', async () => {
  const { room, photo } = await aSharedPhoto();
  const socket = await listen(server, room.parent);
  await revoke(room, room.parent);
  await aStory(room);

  expect(await socket.heard('access')).toHaveLength(1);
  expect(await socket.heard('stories')).toEqual([]);
  expect(await statusOf(photo.links.full)).toBe(404);
});

test("signing out ends a login's photo links", async () => {
  const { room, photo } = await aSharedPhoto();
  const socket = await listen(server, room.parent);
  await room.parent.api('DELETE /api/sessions/current');
  expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
  expect(await statusOf(photo.links.full)).toBe(404);
});

test("a thread's photo is for its two sides, and only they may upload to it", async () => {
  const { teacher, parents } = await aClass(server, { parents: 2 });
  const threadId = await aThread(teacher, parents[0]);
  expect(await refusalOf(upload(parents[1], { threadId }))).toEqual(NOT_FOUND);
  const { id } = await upload(parents[0], { threadId });
  const viewers = async () =>
    (await server.app.db.selectFrom('access.photoViewers').select('userId').where('photoId', '=', id).execute())
      .map((row) => row.userId)
      .sort();
  expect(await viewers()).toEqual([parents[0].id]);
  await send(parents[0], threadId, '', { photoId: id });
  expect(await viewers()).toEqual([teacher.id, parents[0].id].sort());
});

test('a photo taken out of its story leaves the disk', async () => {
  const { room, story, photo } = await aSharedPhoto();
  expect(await readdir(folderOf(room))).toHaveLength(3);
  await room.teacher.api('PUT /api/stories/:storyId', {
    params: { storyId: story.id },
    body: { text: 'No photo', photos: [] },
  });
  await server.settle();
  expect(await statusOf(photo.links.full)).toBe(404);
  expect(await readdir(folderOf(room))).toEqual([]);
});

test('an upload that nothing came to hold leaves the disk after three weeks, and a posted photo stays', async () => {
  const { room, photo } = await aSharedPhoto();
  await uploadTo(room);
  server.clock.advance(20 * DAY);
  await server.settle();
  expect(await readdir(folderOf(room))).toHaveLength(6);
  server.clock.advance(2 * DAY);
  await server.settle();
  expect(await readdir(folderOf(room))).toEqual(Array(3).fill(expect.stringContaining(photo.id)));
});
