import type { endpoints } from './endpoints';
import { ApiError, type ErrorBody, errorStatus } from './errors';

// Only types come from the schemas, so that a caller loads no validator.

export type Endpoints = typeof endpoints;
export type Name = keyof Endpoints;

type ParamNames<Path> = Path extends `${string}/:${infer Rest}`
  ? Rest extends `${infer Param}/${infer Tail}`
    ? Param | ParamNames<`/${Tail}`>
    : Rest
  : never;

export type Params<N extends Name> = Record<ParamNames<N>, string>;
export type Body<N extends Name> = Endpoints[N] extends { body: { inferIn: infer In } } ? In : never;
export type Query<N extends Name> = Endpoints[N] extends { query: { infer: infer Out } } ? Out : never;
export type Reply<N extends Name> = Endpoints[N] extends { reply: { infer: infer Out } }
  ? Out
  : Endpoints[N] extends { download: string }
    ? Response
    : undefined;

export type Input<N extends Name> = ([ParamNames<N>] extends [never] ? unknown : { params: Params<N> }) &
  ([Query<N>] extends [never] ? unknown : object extends Query<N> ? { query?: Query<N> } : { query: Query<N> }) &
  ([Body<N>] extends [never] ? unknown : { body: Body<N> }) &
  (Endpoints[N] extends { upload: object } ? { file: Blob } : unknown) & { signal?: AbortSignal };

/** The input may be left out where nothing in it is required. */
export type InputArgs<N extends Name> = object extends Input<N> ? [input?: Input<N>] : [input: Input<N>];

export type Api = <N extends Name>(name: N, ...input: InputArgs<N>) => Promise<Reply<N>>;

export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: Blob;
  signal?: AbortSignal;
}

/** Names the account that the caller believes it is. A tab left open then never acts as whoever signed in after it. */
export const ACCOUNT_HEADER = 'x-account';

export function requestLine(name: Name, { params = {}, query = {} }: AnyInput = {}): { method: string; path: string } {
  const [method = '', pattern = ''] = name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params[param] ?? ''));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([key, value]): [string, string] => [key, String(value)])).toString();
  return { method, path: search ? `${path}?${search}` : path };
}

/** The server's refusal, or `server_error` for an answer that came from something in between. */
export function refusalFrom(text: string): ApiError {
  try {
    const { error, ...details } = JSON.parse(text) as ErrorBody;
    return error in errorStatus ? new ApiError(error, details) : new ApiError('server_error');
  } catch {
    return new ApiError('server_error');
  }
}

export interface Connection {
  baseUrl: string;
  headers?: Record<string, string>;
}

/** A typed caller of every endpoint, for the app, the demo, the benchmark and the tests. */
export function createApi(connection: () => Connection): Api {
  const call = async (name: Name, input: AnyInput = {}): Promise<unknown> => {
    const { baseUrl, headers } = connection();
    const { method, path } = requestLine(name, input);
    const { body, file, signal } = input;
    const contentType = file ? 'application/octet-stream' : body === undefined ? undefined : 'application/json';
    const response = await fetch(baseUrl + path, {
      method,
      signal,
      headers: { ...headers, ...(contentType && { 'content-type': contentType }) },
      body: file ?? JSON.stringify(body),
    });
    if (!response.ok) throw refusalFrom(await response.text());
    if (response.status === 204) return undefined;
    return response.headers.get('content-type')?.startsWith('application/json') ? response.json() : response;
  };
  return call as Api;
}
