import type { Tabs } from './types';

/** A phone runs one copy of the app. */
export const tabs: Tabs = { tell: () => undefined, listen: () => () => undefined };
