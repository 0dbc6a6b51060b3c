import { expect, test } from 'vitest';
import { movedTo } from './conferences';

test('a new start keeps the length, within the day', () => {
  const hours = { starts: '09:00', ends: '10:30' };
  expect(movedTo(hours, '13:45')).toEqual({ starts: '13:45', ends: '15:15' });
  expect(movedTo(hours, '23:00').ends).toBe('23:59');
  expect(movedTo({ starts: '18:00', ends: '08:00' }, '19:00').ends).toBe('08:00');
});
