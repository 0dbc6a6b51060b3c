import type { ReactNode } from 'react';

/** A browser has no lock. */
export function AppLock({ children }: { children: ReactNode }) {
  return children;
}
