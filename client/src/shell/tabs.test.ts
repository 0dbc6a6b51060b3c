import { expect, test } from 'vitest';
import { isWithin, splitTabs } from './tabs';

test('five destinations all get a tab', () => {
  expect(splitTabs([1, 2, 3, 4, 5])).toEqual({ tabs: [1, 2, 3, 4, 5], more: [] });
});

test('with a sixth, More takes the fifth tab', () => {
  expect(splitTabs([1, 2, 3, 4, 5, 6])).toEqual({ tabs: [1, 2, 3, 4], more: [5, 6] });
});

test('an address lies in one destination only', () => {
  const holders = (path: string) => ['/', '/messages', '/classes'].filter((href) => isWithin(href, path));
  expect(['/', '/stories/1', '/messages/1', '/classes'].map(holders)).toEqual([
    ['/'],
    ['/'],
    ['/messages'],
    ['/classes'],
  ]);
});

test("the district's own screens keep its tab marked", () => {
  expect(['/import', '/year-end', '/audit', '/staff'].filter((path) => !isWithin('/admin', path))).toEqual(['/staff']);
});
