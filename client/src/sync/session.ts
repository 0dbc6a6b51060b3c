import type { Me } from '@classroom/contract/accounts';
import type { Role } from '@classroom/contract/roles';
import { useRef } from 'react';
import { newId } from '@/device/ids';
import { server } from '@/device/server';
import { storage } from '@/device/storage';
import { tabs } from '@/device/tabs';
import { tokens } from '@/device/token';
import { createAccount, type Login, type Session, useCurrent } from './account';
import { api } from './api';
import { askForCode } from './awaitedCode';
import { coalesce } from './coalesce';
import { createEmitter } from './emitter';
import { endRememberedLogin, forgetToEnd, rememberToEnd } from './endingLogin';
import { inBackground, isRefusal } from './failures';
import { dropContent, hasLostAccess } from './lostAccess';
import { outboxOf } from './outbox';
import { queryCacheOf } from './queryCache';
import { request } from './request';
import { loadDrafts } from './useDraft';
import { wipeAccounts, wipeCachedContent } from './wipe';

export { useUnsentCount } from './outbox';

const KEY = 'session';

type EndedSession = { loginId: null; endedBy: 'user' | 'server'; returningId?: string };

/** The one truth that all tabs share. Each change is written here first, and then shown by `showSavedSession`. */
type SavedSession = { loginId: string; me: Me } | EndedSession;

const signOuts = createEmitter();

/** For a feature to remove what it holds on the device. It runs offline too, and can no longer call the API. */
export function onSignOut(cleanUp: () => Promise<void>): () => void {
  return signOuts.listen(() => inBackground(cleanUp()));
}

export function useSession(): Session {
  return useCurrent(({ session }) => session);
}

/** For screens behind sign-in. */
export function useMe(): Me {
  // A screen may render once more between signing out and being removed.
  const last = useRef<Me>(null);
  last.current = useSession().me ?? last.current;
  if (!last.current) throw new Error('useMe was called with nobody signed in');
  return last.current;
}

async function showSignedIn(loginId: string, me: Me): Promise<void> {
  const { account, login, session } = useCurrent.getState();
  const token = await tokens.read('current');
  if (!token && !tokens.inCookie) {
    // A backup restored to another phone brings the data, and not the token.
    const ended: EndedSession = { loginId: null, endedBy: 'server', returningId: me.id };
    await storage.set(KEY, ended);
    return showSignedOut(ended);
  }
  const shown = {
    login: login?.id === loginId ? login : { id: loginId, userId: me.id, token },
    session: JSON.stringify(session.me) === JSON.stringify(me) ? session : { status: 'signedIn' as const, me },
  };
  if (session.me && account.userId === me.id && account.role === me.role) {
    useCurrent.setState(shown);
    if (hasLostAccess(session.me, me)) inBackground(dropContent(account, { evenOnScreen: true }));
    return;
  }
  const next = createAccount(me);
  await Promise.all([queryCacheOf(next).load(), loadDrafts(next), outboxOf(next).load()]);
  account.close();
  useCurrent.setState({ ...shown, account: next });
}

async function showSignedOut({ endedBy, returningId: id }: EndedSession): Promise<void> {
  const { account, session } = useCurrent.getState();
  const returningId = id ?? null;
  if (session.status === 'signedOut' && session.returningId === returningId) return;
  account.close();
  useCurrent.setState({
    session: { status: 'signedOut', me: null, returningId },
    account: createAccount(null),
    login: null,
  });
  if (session.status === 'signedIn') signOuts.emit();
  await tokens.write('current', null);
  // After an expired login or a changed password, unsent work waits in case the same person signs in again.
  await (endedBy === 'user' ? wipeAccounts() : wipeCachedContent());
}

export const showSavedSession = coalesce(async () => {
  await server.restore();
  const saved = (await storage.get<SavedSession>(KEY)) ?? { loginId: null, endedBy: 'server' };
  await (saved.loginId === null ? showSignedOut(saved) : showSignedIn(saved.loginId, saved.me));
});

async function saveSession(change: (saved: SavedSession | undefined) => SavedSession): Promise<void> {
  await storage.update(KEY, change);
  tabs.tell('session');
  await showSavedSession();
}

/** News about one login must not overwrite a later one, which another tab may have begun. */
function saveIfStill(login: Login, next: SavedSession): Promise<void> {
  return saveSession((saved) => (!saved || saved.loginId === login.id ? next : saved));
}

/** Takes the reply of any endpoint that answers a `Session`. */
export async function signIn({ token }: { token: string | null }): Promise<Me> {
  const credentials = { token: tokens.inCookie ? null : token };
  const me = await request(credentials, 'GET /api/me').catch(async (error: unknown) => {
    // With no token this is only a look at an old cookie, while nothing is on screen to ask with.
    if (!token || !isRefusal(error, 'second_factor_needed')) throw error;
    await askForCode(credentials);
    return request(credentials, 'GET /api/me');
  });
  await wipeAccounts({ except: me.id });
  await forgetToEnd();
  await tokens.write('current', token);
  await saveSession(() => ({ loginId: newId(), me }));
  return me;
}

export async function switchRole(role: Role): Promise<Me> {
  return signIn(await api('PUT /api/sessions/current/role', { body: { role } }));
}

/** Works offline. Warn first if `useUnsentCount()` is above zero. */
export async function signOut(): Promise<void> {
  const { login } = useCurrent.getState();
  if (!login) return;
  await rememberToEnd(login);
  await saveSession(() => ({ loginId: null, endedBy: 'user' }));
  inBackground(endRememberedLogin());
}

/** The socket may have told of the login's end first, which would keep unsent work for a return. */
export async function forgetDeletedAccount(): Promise<void> {
  await saveSession(() => ({ loginId: null, endedBy: 'user' }));
  await wipeAccounts();
}

export function acceptEndOfLogin(login: Login): Promise<void> {
  return saveIfStill(login, { loginId: null, endedBy: 'server', returningId: login.userId });
}

/** Takes a reply that is the account itself, such as that of 'PATCH /api/me'. */
export async function setMe(me: Me): Promise<void> {
  const { login } = useCurrent.getState();
  if (login?.userId === me.id) await saveIfStill(login, { loginId: login.id, me });
}

/** Call it after a write that changes the account's own classes, requests or roles. */
export const refreshMe = coalesce(async () => {
  const { login } = useCurrent.getState();
  if (login) await saveIfStill(login, { loginId: login.id, me: await api('GET /api/me') });
});

export async function restoreSession(): Promise<void> {
  try {
    // Safari clears a site's storage after a week away, and keeps its cookie. Signing out always leaves a record.
    if (tokens.inCookie && !(await storage.get(KEY))) await signIn({ token: null }).catch(() => undefined);
    await showSavedSession();
  } finally {
    // The disk could not be read. Nothing is wiped, as the next try may do better.
    if (useCurrent.getState().session.status === 'loading') {
      useCurrent.setState({ session: { status: 'signedOut', me: null } });
    }
  }
}
