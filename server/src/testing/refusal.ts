import { ApiError, type ErrorBody } from '@classroom/contract/errors';

/** The server's refusal of a call. Fails if the call succeeds. */
export async function refusalOf(call: Promise<unknown>): Promise<ErrorBody> {
  const outcome = await call.then(
    () => new Error('The call was expected to be refused, and succeeded'),
    (error: unknown) => error,
  );
  if (outcome instanceof ApiError) return { error: outcome.code, ...outcome.details };
  throw outcome;
}

export const NOT_FOUND = { error: 'not_found' };

/** `allowed`, or the code of the refusal. */
export function outcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'allowed',
    (error) => error.code,
  );
}
