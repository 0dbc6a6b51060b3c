import { expect, test } from 'vitest';
import { parseStudentList } from './studentList';
import { displayName } from './studentNames';

const read = (text, reading?) => parseStudentList(text, reading).map(displayName);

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
  ['as two whole names on one line', 'Ana Reyes, José Álvarez'],
  ['as CSV with a quoted name', 'name,grade\n"Reyes, Ana",2\n"Álvarez, José",2'],
  ['as CSV with no header', '1,Ana,Reyes\n2,José,Álvarez'],
  ['with middle initials set off', 'Reyes, Ana, M\nÁlvarez, José, L.'],
  ['under a header with underscores', 'first_name\tlast_name\nAna\tReyes\nJosé\tÁlvarez'],
  ['with whole names beside other columns', 'Ana Reyes\tK\nJosé Álvarez\tRosa Diaz'],
  ["with a word processor's bullets", '◦ Ana Reyes\n\uf0b7\tJosé Álvarez'],
  ['lettered', 'a. Ana Reyes\nb) José Álvarez'],
  ['numbered in other ways', '#1 Ana Reyes\n2 - José Álvarez'],
  ['with remarks and grades', 'Ana Reyes (new)\nJosé Álvarez 2'],
  ['under a title alone', 'Room 12\nAna Reyes\nJosé Álvarez'],
  ['after ids with letters', '2B\tAna\tReyes\nS17\tJosé\tÁlvarez'],
  ['with decomposed accents', 'Ana Reyes\nJosé Álvarez'.normalize('NFD')],
])('a list %s reads the same', (_how, text) => {
  expect(read(text)).toEqual(['Ana R.', 'José Á.']);
});

test('single names, mixed case and twins are kept', () => {
  expect(read('McKenna\nJJ Cole\n王伟\nAna R\nAna R')).toEqual(['McKenna', 'JJ C.', '王伟', 'Ana R.', 'Ana R.']);
});

test('a list written as a sentence loses its "and"', () => {
  expect(read('Ana Reyes, Bao Tran, and Eli Cole')).toEqual(['Ana R.', 'Bao T.', 'Eli C.']);
});

test('among other rows, two long names around a comma are one child', () => {
  expect(read('De La Cruz, Ana Maria\nTran, Bao')).toEqual(['Ana Maria D.', 'Bao T.']);
});

test('a pair around a comma is two children when alone or among lists, and one among other pairs', () => {
  expect(read('Ana, Leo')).toEqual(['Ana', 'Leo']);
  expect(read('Ana, Leo, Mia\nBao, Eli')).toEqual(['Ana', 'Leo', 'Mia', 'Bao', 'Eli']);
  expect(read('Reyes, Ana\nTran, Bao')).toEqual(['Ana R.', 'Bao T.']);
  expect(read('Ana, R.')).toEqual(['Ana R.']);
});

test("the teacher's word on pairs overrules the guess", () => {
  expect(read('Reyes, Ana', { pairsAreTwo: false })).toEqual(['Ana R.']);
  expect(read('Ana, Leo\nBao, Eli', { pairsAreTwo: true })).toEqual(['Ana', 'Leo', 'Bao', 'Eli']);
});

test('a first name of two words stays whole in a column of first names', () => {
  expect(read('Mary Jane\tWatson\nBao\tTran')).toEqual(['Mary Jane W.', 'Bao T.']);
});

test('a list can be read with last names first', () => {
  expect(read('Reyes\tAna\nTran Bao', { swapped: true })).toEqual(['Ana R.', 'Bao T.']);
});
