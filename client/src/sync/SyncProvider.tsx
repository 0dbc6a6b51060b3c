import { type ReactNode, useEffect } from 'react';
import { connection } from '@/device/connection';
import { tabs } from '@/device/tabs';
import { useAccount, useCurrent } from './account';
import { loginRefused } from './api';
import { endRememberedLogin } from './endingLogin';
import { inBackground } from './failures';
import { sweepKeptPhotos } from './keptPhotos';
import { useNetwork } from './network';
import { refreshAll } from './queryCache';
import { followReleases } from './release';
import { acceptEndOfLogin, restoreSession, showSavedSession } from './session';
import { stayLive } from './stayLive';

const END_LOGIN_EVERY_MS = 30_000;

function followSession(): () => void {
  const show = (): void => inBackground(showSavedSession());
  const stops = [
    connection.watch((connected) => useNetwork.setState({ connected })),
    loginRefused.listen((login) => inBackground(acceptEndOfLogin(login))),
    tabs.listen('session', show),
    connection.onForeground(show),
  ];
  inBackground(restoreSession());
  return () => {
    for (const stop of stops) stop();
  };
}

function whileSignedOut(): () => void {
  const endLogin = (): void => inBackground(endRememberedLogin());
  const timer = setInterval(endLogin, END_LOGIN_EVERY_MS);
  const stopWatching = useNetwork.subscribe(({ connected }, before) => {
    if (!connected || before.connected) return;
    endLogin();
    inBackground(refreshAll());
  });
  endLogin();
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** Restores the session and keeps it live. Its children render at once: `useSession()` says when that is done. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const login = useCurrent((current) => current.login);
  const signedOut = useCurrent(({ session }) => session.status === 'signedOut');

  useEffect(followSession, []);
  useEffect(followReleases, []);
  useEffect(() => (login ? stayLive(account, login) : undefined), [account, login]);
  useEffect(() => (signedOut ? whileSignedOut() : undefined), [signedOut]);
  useEffect(() => inBackground(sweepKeptPhotos(account)), [account]);
  return children;
}
