import { create } from 'zustand';
import { useCurrent } from './account';

interface Network {
  /** The device has a network. Only then does a failed send use up a retry. */
  connected: boolean;
  /** The server answered the last time that it was asked. */
  answering: boolean;
}

export const useNetwork = create<Network>(() => ({ connected: true, answering: true }));

/** False with no network, or while the server does not answer. */
export function useOnline(): boolean {
  // Signed out, nothing keeps asking the server, so one missed answer would stick.
  const signedIn = useCurrent(({ login }) => login !== null);
  return useNetwork(({ connected, answering }) => connected && (answering || !signedIn));
}
