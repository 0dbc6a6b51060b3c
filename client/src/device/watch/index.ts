import type { Watch } from './types';

/** The companion is for Apple Watch, so a browser and Android have none. */
export const watch: Watch | undefined = undefined;
