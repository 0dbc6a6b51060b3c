import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aStory, comment, upload } from '../../testing/content';
import { aClass, aPerson, join, noticesOf } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();

const feedOf = (person, query = {}) => person.api('GET /api/stories', { query });
const storyFor = (person, storyId) => person.api('GET /api/stories/:storyId', { params: { storyId } });
const commentsFor = async (person, storyId) =>
  (await person.api('GET /api/stories/:storyId/comments', { params: { storyId } })).items;
const like = (person, storyId, liked = true) =>
  person.api('PUT /api/stories/:storyId/like', { params: { storyId }, body: { liked } });
const edit = (person, storyId, body) =>
  person.api('PUT /api/stories/:storyId', { params: { storyId }, body: { text: 'Edited', photos: [], ...body } });

test('a story reaches the class live, with its photos in order', async () => {
  const room = await aClass(server);
  const socket = await listen(server, room.parent);
  const photos = await Promise.all(
    [1, 2, 3].map(async (n) => ({
      id: (await upload(room.teacher, { classId: room.classId })).id,
      description: `Photo ${n}`,
    })),
  );
  const { id } = await aStory(room, { text: '', photos });

  expect(await socket.heard('stories')).toEqual([{ channel: 'stories', storyId: id }]);
  expect((await feedOf(room.parent)).items).toMatchObject([
    { id, photos, children: [{ id: room.parent.studentId }], can: { react: true, edit: false } },
  ]);
});

test("one feed merges a parent's classes newest first, in pages with no gap or repeat, and the switcher filters it", async () => {
  const first = await aClass(server);
  const second = await aClass(server, { school: first, teacher: first.teacher, parents: 0 });
  const sibling = await join(first.parent, second);
  const posted = [];
  for (let index = 0; index < 45; index++) {
    const classIds = [[first.classId], [second.classId], [first.classId, second.classId]][index % 3];
    posted.unshift((await aStory(first, { classIds })).id);
  }

  const pages = [await feedOf(first.parent)];
  await aStory(first);
  while (pages.at(-1).next) pages.push(await feedOf(first.parent, { before: pages.at(-1).next }));
  expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(posted);

  const filtered = await feedOf(first.parent, { studentId: sibling.studentId });
  expect(filtered.items.map(({ id }) => id)).toEqual(posted.filter((_, index) => index % 3 !== 2).slice(0, 20));
  expect((await noticesOf(server, first.parent)).filter((kind) => kind === 'story_posted')).toHaveLength(46);
});

test('a repeat posts once, and does not bring back a deleted story', async () => {
  const room = await aClass(server);
  const id = randomUUID();
  await Promise.all([aStory(room, { id }), aStory(room, { id })]);
  expect((await feedOf(room.parent)).items).toHaveLength(1);
  expect(await noticesOf(server, room.parent)).toEqual(['link_approved', 'story_posted']);

  const socket = await listen(server, room.parent);
  await room.teacher.api('DELETE /api/stories/:storyId', { params: { storyId: id } });
  expect(await socket.heard('stories')).toHaveLength(1);
  expect(await refusalOf(aStory(room, { id }))).toEqual(NOT_FOUND);
  expect((await feedOf(room.parent)).items).toEqual([]);
});

test("a story past a limit, with another's photo or for another's class is refused, and nothing is stored", async () => {
  const [room, other] = [await aClass(server), await aClass(server)];
  const foreign = await upload(other.teacher, { classId: other.classId });
  const photos = Array.from({ length: 21 }, () => ({ id: randomUUID() }));

  expect((await refusalOf(aStory(room, { text: ' ' }))).fields).toEqual({ text: { problem: 'required' } });
  expect((await refusalOf(aStory(room, { text: 'x'.repeat(5001) }))).fields).toEqual({
    text: { problem: 'too_long', limit: 5000 },
  });
  expect((await refusalOf(aStory(room, { photos }))).fields).toEqual({ photos: { problem: 'too_many', limit: 20 } });
  expect(await refusalOf(aStory(room, { photos: [{ id: foreign.id }] }))).toEqual(NOT_FOUND);
  expect(await refusalOf(aStory(room, { classIds: [room.classId, other.classId] }))).toEqual(NOT_FOUND);
  expect((await feedOf(room.teacher)).items).toEqual([]);
});

test('likes count once a person and can be taken back; a student sees no reactions', async () => {
  const room = await aClass(server, { parents: 2 });
  const { id } = await aStory(room, { commentsOpen: true });
  for (const parent of [room.parent, ...room.parents]) await like(parent, id);
  await comment(room.teacher, id, 'Thank you all');
  expect(await like(room.parent, id, false)).toMatchObject({ likeCount: 1, liked: false });

  const student = await aPerson(server, { role: 'student', studentId: room.parent.studentId });
  expect(await storyFor(student, id)).toMatchObject({ likeCount: 0, commentCount: 0, can: { react: false } });
});

test("comments go to the teachers only, and so does a teacher's reply, even after comments are opened", async () => {
  const room = await aClass(server, { parents: 2 });
  const [author, other] = room.parents;
  const { id } = await aStory(room);
  const socket = await listen(server, other);
  const question = await comment(author, id, 'Is Ana eating lunch?');
  await comment(room.teacher, id, 'Yes', question.id);
  expect(await socket.heard('stories')).toEqual([]);
  expect(await refusalOf(comment(other, id, 'Me too', question.id))).toEqual(NOT_FOUND);

  await edit(room.teacher, id, { commentsOpen: true });
  expect(await commentsFor(other, id)).toEqual([]);
  expect(await storyFor(other, id)).toMatchObject({ commentCount: 0, edited: true });
  expect(await commentsFor(author, id)).toMatchObject([
    { mine: true, private: true },
    { text: 'Yes', private: true, replyToId: question.id },
  ]);
  expect(await noticesOf(server, author)).toContain('comment_added');
  expect(await noticesOf(server, other)).not.toContain('comment_added');
});

test('an open comment reaches its own class with no name, and no other class of the story', async () => {
  const room = await aClass(server, { parents: 2 });
  const second = await aClass(server, { school: room, teacher: room.teacher });
  const { id } = await aStory(room, { classIds: [room.classId, second.classId], commentsOpen: true });
  await comment(room.parent, id, 'Lovely');

  expect(await commentsFor(room.parents[1], id)).toMatchObject([
    { text: 'Lovely', authorName: null, can: { delete: false } },
  ]);
  expect(await commentsFor(room.teacher, id)).toMatchObject([{ authorName: room.parent.name }]);
  expect(await commentsFor(second.parent, id)).toEqual([]);
  expect((await storyFor(second.parent, id)).classes).toMatchObject([{ id: second.classId }]);
});
