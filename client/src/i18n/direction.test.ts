import { expect, test } from 'vitest';
import { directionOfText, withDirectionMarks } from './direction';

test.each([
  ['Ana نسيت حقيبتها في المدرسة اليوم', 'rtl'],
  ['ليلى left her bag at school today', 'ltr'],
  ['انظر https://school.example/a-very-long-address-in-latin-letters', 'rtl'],
  ['明天有郊游', 'ltr'],
  ['12:30 🎉', undefined],
])('%s runs %s', (text, direction) => {
  expect(directionOfText(text)).toBe(direction);
});

test('an initial keeps its stop, and each part of a line its place', () => {
  expect(withDirectionMarks('Ana R. · 3:28 ص')).toBe('Ana R.\u200E\u200F · \u200F3:28 ص');
  expect(withDirectionMarks('ana@home.example')).toBe('ana@home.example');
  expect(withDirectionMarks('من App Store.')).toBe('من App Store.');
});
