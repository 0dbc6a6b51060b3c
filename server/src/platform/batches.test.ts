import { expect, test } from 'vitest';
import { batched } from './batches';

function doubler(width = 1) {
  const batches = [];
  const double = batched(
    async (_owner, items) => {
      batches.push(items.map(({ value }) => value));
      if (items.some(({ value }) => value < 0)) throw new Error('negative');
      return items.map(({ value }) => value * 2);
    },
    () => ({ width, laneOf: ({ lane }) => lane }),
  );
  return { batches, double: (lane, value) => double(batches, { lane, value }) };
}

test('what arrives together shares a batch, except within a lane, which keeps its order', async () => {
  const { batches, double } = doubler();
  expect(await Promise.all([double('a', 1), double('b', 2), double('a', 3), double('a', 4), double('c', 5)])).toEqual([
    2, 4, 6, 8, 10,
  ]);
  expect(batches).toEqual([[1, 2, 5], [3], [4]]);
});

test('a bad item fails alone', async () => {
  const { double } = doubler();
  const results = await Promise.allSettled([double('a', 1), double('b', -1), double('c', 3)]);
  expect(results.map(({ value, reason }) => value ?? reason.message)).toEqual([2, 'negative', 6]);
});

test('a crowd is split evenly among batches that run side by side, and a lane is in one of them at a time', async () => {
  const { batches, double } = doubler(2);
  const crowd = Array.from({ length: 11 }, (_, value) => double(`lane ${value}`, value));
  await Promise.all([...crowd, double('lane 0', 99)]);
  expect(batches).toEqual([[0, 1, 2, 3, 4, 5], [6, 7, 8, 9, 10], [99]]);
});
