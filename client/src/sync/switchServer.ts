import { createApi } from '@classroom/contract/api';
import { server } from '@/device/server';
import { createAccount, currentAccount, useCurrent } from './account';
import { useAwaitedCode } from './awaitedCode';
import { endRememberedLogin, forgetToEnd } from './endingLogin';
import { signOut } from './session';
import { wipeAccounts } from './wipe';

const ANSWER_MS = 15_000;

/** Asks with no credentials, and apart from `exchange`, whose failures would mark the current server as down. */
export async function isClassroomServer(baseUrl: string): Promise<boolean> {
  const asking = new AbortController();
  const timer = setTimeout(() => asking.abort(), ANSWER_MS);
  try {
    const reply = await createApi(() => ({ baseUrl }))('GET /api/server', { signal: asking.signal });
    return typeof reply.needsSetup === 'boolean';
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** Leaves nothing of the old server's on the device: no token, no content and no unsent work. */
export async function switchServer(url: string): Promise<void> {
  useAwaitedCode.getState()?.cancel();
  await signOut();
  // The last chance to tell the old server. Out of reach, it lets the login expire.
  await endRememberedLogin().catch(() => undefined);
  await forgetToEnd();
  await wipeAccounts();
  await server.choose?.(url);
  // What was read while signed out came from the old server too.
  currentAccount().close();
  useCurrent.setState({ account: createAccount(null) });
}
