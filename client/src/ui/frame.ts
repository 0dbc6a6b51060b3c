import { createContext } from 'react';

/** Which part of a `SplitView` a screen fills. */
export const PaneContext = createContext<'whole' | 'list' | 'detail'>('whole');

type Tabs = {
  shown: boolean;
  /** Hides the bottom tabs until the returned function is called. */
  hide: () => () => void;
};

/** How a screen and the bottom tabs share the foot of a phone. */
export const TabsContext = createContext<Tabs>({ shown: false, hide: () => () => {} });

/** True while the lock's cover hides the app. Nothing may count as seen then. */
export const CoveredContext = createContext(false);
