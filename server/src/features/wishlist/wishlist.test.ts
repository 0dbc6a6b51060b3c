import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { anItem, claim } from '../../testing/classroom';
import { upload } from '../../testing/content';
import { aClass, noticesOf } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();
const itemFor = async ({ api }) => (await api('GET /api/wishlist')).items[0];

test('two parents claim 2 of 3 at once and get 2 and 1; a third gets nothing until one cancels', async () => {
  const room = await aClass(server, { parents: 3 });
  const { id } = await anItem(room, 3);
  const socket = await listen(server, room.parents[2]);
  const claims = await Promise.all(room.parents.slice(0, 2).map((parent) => claim(parent, id, 2)));
  expect(claims.map(({ qty }) => qty).sort()).toEqual([1, 2]);
  expect(await socket.heard('claims')).toHaveLength(2);
  expect(await refusalOf(claim(room.parents[2], id, 1))).toEqual({ error: 'item_fulfilled' });
  expect(await itemFor(room.parents[2])).toMatchObject({ status: 'fulfilled', qtyClaimed: 3, claims: [] });
  expect((await itemFor(room.teacher)).claims.map(({ name }) => name).sort()).toEqual(
    room.parents
      .slice(0, 2)
      .map(({ name }) => name)
      .sort(),
  );

  const { claims: own } = await itemFor(room.parent);
  expect(await room.parent.api('DELETE /api/claims/:claimId', { params: { claimId: own[0].id } })).toMatchObject({
    status: 'open',
  });
});

test('a repeated claim counts once, and tells the teacher once', async () => {
  const room = await aClass(server);
  const [{ id }, claimId] = [await anItem(room, 5), randomUUID()];
  await Promise.all([claim(room.parent, id, 2, claimId), claim(room.parent, id, 2, claimId)]);
  expect((await itemFor(room.teacher)).qtyClaimed).toBe(2);
  expect(await noticesOf(server, room.teacher)).toEqual(['link_requested', 'item_claimed']);
});

test('a late repeat of a cancelled claim does not bring it back', async () => {
  const room = await aClass(server);
  const [{ id }, claimId] = [await anItem(room, 2), randomUUID()];
  await claim(room.parent, id, 2, claimId);
  for (const _ of [1, 2]) await room.parent.api('DELETE /api/claims/:claimId', { params: { claimId } });
  expect((await claim(room.parent, id, 2, claimId)).item).toMatchObject({ status: 'open', qtyClaimed: 0, claims: [] });
  expect((await claim(room.parent, id, 2)).qty).toBe(2);
});

test('a parent is told when the teacher cancels their claim, and not when they do', async () => {
  const room = await aClass(server);
  const { id } = await anItem(room);
  for (const by of [room.parent, room.teacher]) {
    const claimId = randomUUID();
    await claim(room.parent, id, 1, claimId);
    await by.api('DELETE /api/claims/:claimId', { params: { claimId } });
  }
  expect((await noticesOf(server, room.parent)).filter((kind) => kind === 'item_unneeded')).toHaveLength(1);
});

test('deleting an item tells each parent who was still to bring it, once', async () => {
  const room = await aClass(server, { parents: 4 });
  const [twice, brought, withdrew] = room.parents;
  const [{ id: itemId }, broughtId, withdrawnId] = [await anItem(room, 9), randomUUID(), randomUUID()];
  for (const qty of [1, 2]) await claim(twice, itemId, qty);
  await claim(brought, itemId, 1, broughtId);
  await brought.api('PUT /api/claims/:claimId/brought', { params: { claimId: broughtId }, body: { brought: true } });
  await claim(withdrew, itemId, 1, withdrawnId);
  await withdrew.api('DELETE /api/claims/:claimId', { params: { claimId: withdrawnId } });

  await room.teacher.api('DELETE /api/wishlist/:itemId', { params: { itemId } });
  const told = [];
  for (const parent of room.parents)
    told.push((await noticesOf(server, parent)).filter((kind) => kind === 'item_unneeded').length);
  expect(told).toEqual([1, 0, 0, 0]);
});

test("bad quantities, another's photo and another class's item are refused, and change nothing", async () => {
  const [room, other] = [await aClass(server), await aClass(server)];
  const { id } = await anItem(room, 3, undefined, {
    photoId: (await upload(room.teacher, { classId: room.classId })).id,
  });
  await claim(room.parent, id, 2);
  expect((await refusalOf(anItem(room, 0))).fields).toEqual({ qtyNeeded: { problem: 'too_small', limit: 1 } });
  expect((await refusalOf(claim(room.parent, id, 0))).fields).toEqual({ qty: { problem: 'too_small', limit: 1 } });
  expect((await refusalOf(anItem(room, 1, id))).fields).toEqual({ qtyNeeded: { problem: 'below_taken', limit: 2 } });
  expect(await refusalOf(anItem(other, 9, id))).toEqual(NOT_FOUND);

  const item = await itemFor(room.parent);
  expect(await refusalOf(anItem(other, 1, undefined, { photoId: item.photo.id }))).toEqual(NOT_FOUND);
  expect([item.qtyNeeded, (await fetch(server.url + item.photo.links.small)).status]).toEqual([3, 200]);
});
