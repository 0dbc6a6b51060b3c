import { expect, test } from 'vitest';
import { likelyMatches, nameInClass } from './matching';

const student = (id, name) => ({ id, firstName: name.split(' ')[0], lastInitial: name.split(' ')[1] });

test('the known child comes first, then the nearest names, and a name that only contains the other is left out', () => {
  const roster = ['Diana R', 'Anabel R', 'Anabel K', 'Ana K', 'Ána R', 'Bea R'].map((name) => student(name, name));
  const request = { firstName: 'ana', lastInitial: 'R', knownStudentId: 'Bea R' };
  expect(likelyMatches(request, roster).map(({ id }) => id)).toEqual(['Bea R', 'Ána R', 'Ana K', 'Anabel R']);
});

test('only namesakes are tagged', () => {
  const roster = [student('0-1a2b', 'Ana R'), student('0-3c4d', 'Ana R'), student('0-5e6f', 'Ana K')];
  expect(roster.map((each) => nameInClass(each, roster))).toEqual(['Ana R. #1A2B', 'Ana R. #3C4D', 'Ana K.']);
});
