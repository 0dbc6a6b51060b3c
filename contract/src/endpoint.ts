import type { Type } from 'arktype';
import type { Role } from './roles';

export type LoginHold = 'second_factor_needed' | 'second_factor_required';

/** One endpoint. Its name, such as `'POST /api/classes'`, is the key that it is declared under. */
export interface Endpoint {
  summary: string;
  /** Open to anyone. Every other endpoint needs a live login. */
  public?: true;
  /** Open to a login that is otherwise refused for one of these reasons. */
  despite?: readonly LoginHold[];
  /** A sign-on provider sends the browser here, from its own site, and the answer is a redirect. */
  fromProvider?: true;
  /** Schemas for path parameters that are not ids. */
  params?: Type<object>;
  query?: Type<object>;
  body?: Type<object>;
  /** The body is a file's bytes instead of JSON. */
  upload?: { maxBytes: number /** Others are refused before their bytes are read. */; roles?: readonly Role[] };
  /** Without `reply` or `download` the answer is 204. */
  reply?: Type<object>;
  /** The answer is a file of this media type. */
  download?: string;
}

export type EndpointName = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /api/${string}`;

export function defineEndpoints<const T extends Record<EndpointName, Endpoint>>(declared: T): T {
  return declared;
}
