import { finished } from 'node:stream';
import { ApiError } from '@classroom/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';

const MEGABYTE = 1024 * 1024;
const MOST_BYTES = 256 * MEGABYTE;
/** So that one account cannot take it all. A lone upload may be larger. */
const MOST_BYTES_EACH = 64 * MEGABYTE;
const RETRY_SECONDS = 10;

/** An upload is held in memory until it has been dealt with. This bounds the sum, for one process. */
export class UploadBudget {
  readonly #byUser = new Map<string, number>();
  readonly #handling = new WeakMap<FastifyRequest, Promise<unknown>>();
  #held = 0;

  /** Call before the body is read. Refuses if there is no room. */
  admit(userId: string, request: FastifyRequest, reply: FastifyReply): void {
    const { bodyLimit } = request.routeOptions;
    const bytes = Number(request.headers['content-length'] ?? bodyLimit);
    // Fastify refuses it unread.
    if (bytes > bodyLimit) return;
    const own = this.#byUser.get(userId) ?? 0;
    if (this.#held + bytes > MOST_BYTES || (own > 0 && own + bytes > MOST_BYTES_EACH))
      throw new ApiError('unavailable', { retryAfterSeconds: RETRY_SECONDS });
    this.#count(userId, bytes);
    finished(reply.raw, async () => {
      await Promise.allSettled([this.#handling.get(request)]);
      this.#count(userId, -bytes);
    });
  }

  /** A client that hangs up does not end the work on its bytes. */
  holdDuring<T>(request: FastifyRequest, handling: Promise<T>): Promise<T> {
    this.#handling.set(request, handling);
    return handling;
  }

  #count(userId: string, bytes: number): void {
    const own = (this.#byUser.get(userId) ?? 0) + bytes;
    if (own > 0) this.#byUser.set(userId, own);
    else this.#byUser.delete(userId);
    this.#held += bytes;
  }
}
