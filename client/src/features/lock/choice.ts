import { createContext } from 'react';
import { type Draft, useDraft } from '@/sync/useDraft';

/** This account's choice on this device. It is read before the first screen, so nothing shows ahead of the lock. */
export function useLockChoice(): Draft<boolean> {
  return useDraft('lock', false);
}

/** Asks the device's owner to show who they are. */
export const VerifyContext = createContext<() => Promise<boolean>>(async () => false);
