import { expect, test } from 'vitest';
import { destinationAt, splitTabs } from './tabs';

test('five destinations all get a tab', () => {
  expect(splitTabs([1, 2, 3, 4, 5])).toEqual({ tabs: [1, 2, 3, 4, 5], more: [] });
});

test('with a sixth, More takes the fifth tab', () => {
  expect(splitTabs([1, 2, 3, 4, 5, 6])).toEqual({ tabs: [1, 2, 3, 4], more: [5, 6] });
});

const marked = (hrefs: string[], paths: string[]) =>
  paths.map(
    (path) =>
      destinationAt(
        path,
        hrefs.map((href) => ({ href })),
      )?.href,
  );
const teacher = ['/', '/messages', '/classes', '/settings'];
const principal = ['/messages', '/announcements', '/classes', '/staff', '/admin', '/settings'];

test('an address lies in one destination only', () => {
  expect(marked(teacher, ['/', '/stories/1', '/messages/1', '/classes'])).toEqual(['/', '/', '/messages', '/classes']);
});

test("the district's own screens keep its tab marked", () => {
  expect(marked(principal, ['/import', '/year-end', '/audit', '/staff'])).toEqual([
    '/admin',
    '/admin',
    '/admin',
    '/staff',
  ]);
});

test('a screen with no tab marks the one that leads to it, which differs by role', () => {
  const paths = ['/notifications', '/notifications/settings', '/premium', '/announcements/new', '/import'];
  expect(marked(teacher, paths)).toEqual(['/', '/settings', '/settings', '/', '/classes']);
  expect(marked(principal, paths)).toEqual(['/messages', '/settings', '/settings', '/announcements', '/admin']);
});
