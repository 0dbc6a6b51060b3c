import { expect, test } from 'vitest';
import { returnPath } from './returnPath';

test.each(['/', '/join/K7PX3M', '/messages/new?classId=1'])('returns to %s', (path) => {
  expect(returnPath(path)).toBe(path);
});

test.each([
  [undefined],
  [['/a', '/b']],
  ['https://elsewhere.example'],
  ['//elsewhere.example'],
  ['/\\elsewhere.example'],
  ['/\t/elsewhere.example'],
])('goes home in place of %j', (next) => {
  expect(returnPath(next)).toBe('/');
});
