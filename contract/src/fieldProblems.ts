import type { ArkError, ArkErrors } from 'arktype';
import type { FieldProblem, FieldProblems } from './errors';

function problemOf(error: ArkError): FieldProblem {
  const { data } = error;
  if (error.hasCode('required') || data === undefined || data === null) return { problem: 'required' };
  if (typeof data === 'string' && data.trim() === '') return { problem: 'required' };
  if (error.hasCode('intersection') && error.errors[0]) return problemOf(error.errors[0]);
  if (error.hasCode('minLength')) {
    return Array.isArray(data) ? { problem: 'required' } : { problem: 'too_short', limit: error.rule };
  }
  if (error.hasCode('maxLength')) return { problem: Array.isArray(data) ? 'too_many' : 'too_long', limit: error.rule };
  if (error.hasCode('min')) return { problem: 'too_small', limit: error.rule };
  if (error.hasCode('max')) return { problem: 'too_big', limit: error.rule };
  return { problem: 'malformed' };
}

const MOST_REPORTED = 20;

/** What is wrong with each field, for the form and for the server's refusal alike. */
export function fieldProblems(errors: ArkErrors): FieldProblems {
  return Object.fromEntries(
    [...errors].slice(0, MOST_REPORTED).map((error) => [error.path.join('.'), problemOf(error)]),
  );
}
