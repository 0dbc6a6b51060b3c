import type { Store } from './types';

/** Only Apple's store is supported, so a browser and Android have none. */
export const store: Store | undefined = undefined;
