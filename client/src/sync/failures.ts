import { ApiError, type ErrorCode } from '@classroom/contract/errors';

/** The request got no answer: no network, a timeout, or a server that is down. It may still have been carried out. */
export class NoAnswerError extends Error {
  constructor(cause?: unknown) {
    super('no_answer', { cause });
  }
}

export function isNoAnswer(error: unknown): error is NoAnswerError {
  return error instanceof NoAnswerError;
}

/** The server answered no: with this code, if one is given. */
export function isRefusal(error: unknown, code?: ErrorCode): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** The server's own trouble, which says nothing about the request. */
export function isServerTrouble(error: unknown): boolean {
  return isRefusal(error) && error.status >= 500;
}

/** Whether the same request may succeed later. */
export function isPassing(error: unknown): boolean {
  return !isRefusal(error) || isServerTrouble(error) || error.code === 'too_many_attempts';
}

/** For work that nothing waits on and that is done again later, such as a refresh or a write to the cache. */
export function inBackground(work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (!isNoAnswer(error) && !isRefusal(error)) console.warn(error);
  });
}
