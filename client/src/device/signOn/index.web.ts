import type { SignOnBrowser } from './types';

export const signOnBrowser: SignOnBrowser = { client: 'web', open: async (url) => void location.assign(url) };
