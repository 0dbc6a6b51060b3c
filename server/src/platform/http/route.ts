import type { Endpoints, Name, Params, Query, Reply } from '@classroom/contract/api';
import { ApiError } from '@classroom/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../app';
import type { Actor } from '../auth/tokens';

type Parsed<N extends Name, Part extends 'body' | 'params'> =
  Endpoints[N] extends Record<Part, { infer: infer Out }> ? Out : unknown;

/** A request that has passed its endpoint's checks. */
export interface Context<N extends Name> {
  app: App;
  actor: Endpoints[N] extends { public: true } ? undefined : Actor;
  params: Params<N> & Parsed<N, 'params'>;
  query: Query<N>;
  body: Endpoints[N] extends { upload: object } ? Buffer : Parsed<N, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A reply that the database has already written, sent as it is. The tests hold every reply to its endpoint's schema. */
export class JsonText {
  constructor(readonly text: string) {}
}

type Answer<N extends Name> = Endpoints[N] extends { reply: object } ? Reply<N> | JsonText : unknown;

export interface Route {
  name: Name;
  handle(context: never): Promise<unknown>;
  shortCut?(context: never): Promise<unknown>;
}

/**
 * Implements an endpoint of the contract, which gives the handler its types. A `shortCut` runs first, for whomever the
 * token names, so its statement must check the login. If it answers nothing, the request goes the usual way.
 */
export function route<N extends Name>(
  name: N,
  handle: (context: Context<N>) => Promise<Answer<N>>,
  { shortCut }: { shortCut?: (context: Context<N>) => Promise<Answer<N> | undefined> } = {},
): Route {
  return { name, handle, shortCut };
}

/** For `executeTakeFirstOrThrow` in a guard. Forbidden looks like missing. */
export function notFound(): ApiError {
  return new ApiError('not_found');
}
