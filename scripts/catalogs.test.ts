import { expect, test } from 'vitest';
import { faultsOf } from './catalogs';

const counted = '{count, plural, one {# like} other {# likes}}';
const faults = (source, message, language = 'es') =>
  faultsOf(new Map([['id', source]]), new Map([['id', message]]), language);

test('a blank, a lost value, a missing plural form and a leftover are each a fault', () => {
  expect(faults('Hello {name}', '{name}, hola')).toEqual([]);
  expect(faults(counted, '{count, plural, other {# 个赞}}', 'zh-Hans')).toEqual([]);
  expect(faults('Hello', '')).toEqual(['missing: id']);
  expect(faults('Hello {name}', 'Hola {nombre}')).toEqual(['needs exactly the values name: id']);
  expect(faults(counted, 'Me gusta')).toEqual(['needs exactly the values count: id']);
  expect(faults(counted, counted, 'ar')).toEqual(['lacks the plural forms zero, two, few, many: id']);
  expect(faultsOf(new Map(), new Map([['id', 'Hola']]), 'es')).toEqual(['no longer used: id']);
});
