import { expect, test } from 'vitest';
import { validate } from './validate';

const SIGN = 'PUT /api/stories/:storyId/slips/:studentId';
const slip = { title: 'Farm', text: '', allowed: true, replies: [], signedName: 'Sam Ortiz' };

test('a value that is undefined counts as left out', () => {
  expect(validate(SIGN, { ...slip, readIn: undefined })).toEqual({});
  expect(validate(SIGN, { ...slip, allowed: undefined })).toEqual({ allowed: { problem: 'required' } });
});
