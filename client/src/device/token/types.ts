/** `ending` is a login that was signed out of, and that the server has yet to hear about. */
export type TokenSlot = 'current' | 'ending';

export interface Tokens {
  /** True in browsers, where the token lives in an HttpOnly cookie and nothing is kept here. */
  inCookie: boolean;
  read(slot: TokenSlot): Promise<string | null>;
  write(slot: TokenSlot, token: string | null): Promise<void>;
}
