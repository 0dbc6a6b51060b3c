import { setTimeout as sleep } from 'node:timers/promises';
import { type } from 'arktype';
import type { CleverConfig } from './config/signOn';

const TIMEOUT_MS = 30_000;
const PAGE_SIZE = 1_000;
const MOST_RETRIES = 5;
const FIRST_WAIT_MS = 500;
/** Clever counts requests in windows of a minute. */
const LONGEST_WAIT_MS = 61_000;

/** Clever refused, or answered with something else than it documents. */
export class CleverError extends Error {}

const Page = type({ data: type({ data: 'object' }).array(), 'links?': type({ rel: 'string', uri: 'string' }).array() });

function waitBefore(retry: number, response: Response): number | undefined {
  if (retry >= MOST_RETRIES) return undefined;
  const doubling = FIRST_WAIT_MS * 2 ** retry;
  if ([500, 502, 503].includes(response.status)) return doubling;
  if (response.status !== 429) return undefined;
  const resetsAt = Number(response.headers.get('x-ratelimit-reset')) * 1000;
  return Math.min(LONGEST_WAIT_MS, Math.max(doubling, resetsAt - Date.now() || 0));
}

/** `patient` waits out rate limits and faults, which a job can do and a person signing in cannot. */
async function call(url: string, init: RequestInit, patient: boolean, retry = 0): Promise<unknown> {
  const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (cause) => {
      throw new CleverError('no answer', { cause });
    },
  );
  if (response.ok) return response.json().catch(() => undefined);
  await response.body?.cancel();
  const wait = patient ? waitBefore(retry, response) : undefined;
  if (wait === undefined) throw new CleverError(`status ${response.status}`);
  await sleep(wait);
  return call(url, init, patient, retry + 1);
}

export function shaped<T>(schema: { allows(data: unknown): data is T }, data: unknown): T {
  if (schema.allows(data)) return data;
  throw new CleverError('an unexpected answer');
}

function asApp({ clientId, clientSecret }: CleverConfig): Record<string, string> {
  return { authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}` };
}

/** The Data API, as one person or as the district. */
export class CleverApi {
  readonly #url: string;
  readonly #token: string;
  readonly #patient: boolean;

  private constructor({ apiUrl }: CleverConfig, token: string, patient: boolean) {
    this.#url = apiUrl;
    this.#token = token;
    this.#patient = patient;
  }

  static async forCode(config: CleverConfig, code: string, redirectUri: string): Promise<CleverApi> {
    const body = new URLSearchParams({ code, grant_type: 'authorization_code', redirect_uri: redirectUri });
    const reply = await call(`${config.url}/oauth/tokens`, { method: 'POST', headers: asApp(config), body }, false);
    return new CleverApi(config, shaped(type({ access_token: 'string' }), reply).access_token, false);
  }

  static async forDistrict(config: CleverConfig): Promise<CleverApi> {
    const query = new URLSearchParams({ owner_type: 'district', district: config.districtId });
    const reply = await call(`${config.url}/oauth/tokens?${query}`, { headers: asApp(config) }, true);
    const { data } = shaped(type({ data: type({ access_token: 'string', owner: { id: 'string' } }).array() }), reply);
    const own = data.find(({ owner }) => owner.id === config.districtId);
    if (!own) throw new CleverError('no token for this district');
    return new CleverApi(config, own.access_token, true);
  }

  #get(path: string): Promise<unknown> {
    // The token must not follow a link to another host.
    if (!path.startsWith('/v3.')) throw new CleverError('an unexpected link');
    return call(this.#url + path, { headers: { authorization: `Bearer ${this.#token}` } }, this.#patient);
  }

  async one(path: string): Promise<object> {
    return shaped(type({ data: 'object' }), await this.#get(`/v3.0/${path}`)).data;
  }

  /** A page may be empty and still have a next. */
  async *all(collection: string, filter: Record<string, string> = {}): AsyncGenerator<object> {
    let next: string | undefined =
      `/v3.0/${collection}?${new URLSearchParams({ ...filter, limit: String(PAGE_SIZE) })}`;
    while (next) {
      const page: typeof Page.infer = shaped(Page, await this.#get(next));
      for (const { data } of page.data) yield data;
      next = page.links?.find(({ rel }) => rel === 'next')?.uri;
    }
  }
}

const text = 'string | null' as const;
const Posting = type({ 'sis_id?': text, 'school?': text });

export const CleverUser = type({
  id: 'string',
  'email?': text,
  'name?': { 'first?': text, 'last?': text },
  roles: {
    'teacher?': Posting,
    'student?': Posting.merge({ 'grade?': text, 'student_number?': text }),
    'contact?': {
      'sis_id?': text,
      'student_relationships?': type({ student: 'string', 'relationship?': text, 'type?': text }).array(),
    },
  },
});
export type CleverUser = typeof CleverUser.infer;

/** A roster knows a person by the school's own id, so that Clever's files, its API and its sign-on all agree. */
export function rosterKeyOf(user: CleverUser, role: keyof CleverUser['roles']): string | undefined {
  return user.roles[role] && (user.roles[role].sis_id || user.id);
}
