import type { Tokens } from './types';

export const tokens: Tokens = { inCookie: true, read: async () => null, write: async () => undefined };
