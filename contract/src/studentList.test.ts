import { expect, test } from 'vitest';
import { parseStudentList } from './studentList';
import { displayName } from './studentNames';

const read = (text, swapped?) => parseStudentList(text, swapped).map(displayName);

test.each([
  ['one a line', 'Ana Reyes\nJosé Álvarez'],
  ['with empty rows and CRLF', '\r\n Ana  Reyes \r\n\r\nJosé Álvarez\r\n'],
  ['last name first', 'Reyes, Ana M.\nÁlvarez Jr., José'],
  ['numbered', '1. Ana Reyes\n2) José Luis Álvarez, Jr.'],
  ['bulleted', '• Ana R.\n- José Á'],
  ['in one case', 'ANA REYES\njosé álvarez'],
  ['on one line', 'Ana R., José Á.'],
  ['with semicolons', 'Reyes, Ana; Álvarez, José'],
  ['from a spreadsheet', '001\tAna\tReyes\tana@school.example\n002\tJosé\tÁlvarez\t'],
  ['under a title and a header', 'Room 12\nLast name\tFirst Name\tGrade\nReyes\tAna\t2\nÁlvarez\tJosé\t2'],
  ['as CSV', 'first,last\nAna,Reyes\nJosé,Álvarez'],
  ['in one headed column', 'Student name\nReyes, Ana\nÁlvarez, José'],
  ['with decomposed accents', 'Ana Reyes\nJosé Álvarez'.normalize('NFD')],
])('a list %s reads the same', (_how, text) => {
  expect(read(text)).toEqual(['Ana R.', 'José Á.']);
});

test('single names, mixed case and twins are kept', () => {
  expect(read('McKenna\nJJ Cole\n王伟\nAna R\nAna R')).toEqual(['McKenna', 'JJ C.', '王伟', 'Ana R.', 'Ana R.']);
});

test('a list can be read with last names first', () => {
  expect(read('Reyes\tAna\nTran Bao', true)).toEqual(['Ana R.', 'Bao T.']);
});
