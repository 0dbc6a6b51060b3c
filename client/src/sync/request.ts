import { ACCOUNT_HEADER, type AnyInput, createApi, type Name, type Reply } from '@classroom/contract/api';
import { limits } from '@classroom/contract/limits';
import { server } from '@/device/server';
import { isRefusal, NoAnswerError } from './failures';
import { useNetwork } from './network';

const ANSWER_MS = 15_000;
const FILE_ANSWER_MS = 10 * 60_000;
/** For these the server waits on another: a place in the engine's queue and then its answer, or Apple's. */
const RELAYED: Name[] = ['GET /api/translations/:kind/:sourceId', 'POST /api/purchases'];
const RELAYED_ANSWER_MS = 2 * limits.engineSeconds * 1000 + ANSWER_MS;

export interface Credentials {
  userId?: string;
  token?: string | null;
}

/** A token's first use is with the server that gave it. Work that outlives a change of server may still hold one. */
const issuers = new Map<string, string>();

export function headersFor({ userId, token }: Credentials): Record<string, string> {
  if (token && !issuers.has(token)) issuers.set(token, server.url());
  if (token && issuers.get(token) !== server.url()) return {};
  return { ...(userId && { [ACCOUNT_HEADER]: userId }), ...(token && { authorization: `Bearer ${token}` }) };
}

/**
 * One exchange with the server, which ends in an answer, a refusal or a `NoAnswerError`.
 * `stillMoving` starts the wait afresh, so that a slow upload is not mistaken for a dead one.
 */
export async function exchange<T>(
  { waitMs, signal }: { waitMs: number; signal?: AbortSignal },
  send: (signal: AbortSignal, stillMoving: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, waitMs);
  const stillMoving = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, waitMs);
  };
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  // A device can report no network and still reach its server, as a laptop reaches itself.
  const answered = useNetwork.getState().connected ? { answering: true } : { answering: true, connected: true };
  try {
    const asked = server.url();
    const answer = await send(controller.signal, stillMoving);
    // It could hold a token, which would pass for the new server's.
    if (server.url() !== asked) throw new Error('The server changed');
    useNetwork.setState(answered);
    return answer;
  } catch (error) {
    if (isRefusal(error)) {
      useNetwork.setState(answered);
      throw error;
    }
    if (!signal?.aborted) useNetwork.setState({ answering: false });
    throw new NoAnswerError(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

type AnyApi = (name: Name, input: AnyInput) => Promise<unknown>;

/** A call with the given credentials. Screens use `api`, which supplies the current ones. */
export function request<N extends Name>(credentials: Credentials, name: N, input: AnyInput = {}): Promise<Reply<N>> {
  const call = createApi(() => ({ baseUrl: server.url(), headers: headersFor(credentials) })) as AnyApi;
  const waitMs = input.file ? FILE_ANSWER_MS : RELAYED.includes(name) ? RELAYED_ANSWER_MS : ANSWER_MS;
  return exchange({ waitMs, signal: input.signal }, async (signal) => {
    const reply = await call(name, { ...input, signal });
    const mediaType = (reply as Partial<Response> | undefined)?.headers?.get?.('content-type');
    if (mediaType?.startsWith('text/html')) throw new Error("A network's own sign-in page answered");
    return reply as Reply<N>;
  });
}
