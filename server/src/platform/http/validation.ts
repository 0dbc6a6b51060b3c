import type { Endpoint } from '@classroom/contract/endpoint';
import { ApiError, type FieldProblem } from '@classroom/contract/errors';
import { fieldProblems } from '@classroom/contract/fieldProblems';
import { Id } from '@classroom/contract/fields';
import { type Type, type } from 'arktype';

/** Refuses one field, for a rule that its schema cannot state. */
export function invalidField(field: string, problem: FieldProblem['problem'] = 'malformed', limit?: number): ApiError {
  return new ApiError('invalid', { fields: { [field]: { problem, limit } } });
}

/** Postgres can store neither a NUL nor half of a surrogate pair. */
function refuseUnstorableText(value: unknown, path: string[] = []): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) throw invalidField(path.join('.'));
  if (typeof value !== 'object' || value === null) return;
  for (const [key, inner] of Object.entries(value)) refuseUnstorableText(inner, [...path, key]);
}

const DEEPEST = 16;

/** Checking what is nested thousands deep would overflow the stack. */
function isTooDeep(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth > DEEPEST || Object.values(value).some((inner) => isTooDeep(inner, depth + 1));
}

/** The schema is made on first use, which keeps the server's start short. */
export function parserOf(declared: Type<object> | undefined): (input: unknown) => unknown {
  if (!declared) return () => undefined;
  let schema: Type<object> | undefined;
  return (input) => {
    schema ??= declared.onDeepUndeclaredKey('reject');
    if (!Buffer.isBuffer(input) && isTooDeep(input)) throw new ApiError('invalid');
    const parsed = schema(input ?? {});
    if (parsed instanceof type.errors) throw new ApiError('invalid', { fields: fieldProblems(parsed) });
    refuseUnstorableText(parsed);
    return parsed;
  };
}

export function checkParams({ params: declared }: Endpoint, params: Record<string, string>): void {
  const idsAreIds = Object.entries(params).every(([name, value]) => !name.endsWith('Id') || Id.allows(value));
  if (!idsAreIds || (declared && !declared.allows(params))) throw new ApiError('not_found');
  refuseUnstorableText(params);
}
