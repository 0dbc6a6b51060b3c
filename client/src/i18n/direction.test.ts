import { expect, test } from 'vitest';
import { directionOfText } from './direction';

test.each([
  ['Ana نسيت حقيبتها في المدرسة اليوم', 'rtl'],
  ['ليلى left her bag at school today', 'ltr'],
  ['انظر https://school.example/a-very-long-address-in-latin-letters', 'rtl'],
  ['明天有郊游', 'ltr'],
  ['12:30 🎉', undefined],
])('%s runs %s', (text, direction) => {
  expect(directionOfText(text)).toBe(direction);
});
