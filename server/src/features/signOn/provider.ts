/** What one attempt sends to a provider, and checks its answer against. */
export interface Attempt {
  state: string;
  nonce: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  name: string;
  /** As the provider gave it. It only labels the identity. */
  email?: string;
  /** Whether the provider can be believed about that address. */
  emailVouched: boolean;
  /** Only from a provider that wants it revoked when the person leaves. */
  refreshToken?: string;
  /** Only from a roster service: the person's keys in the roster that came from it, the most senior role first. */
  rosterKeys?: { kind: 'teacher' | 'guardian' | 'student'; key: string }[];
}

export interface Provider {
  id: string;
  name: string;
  authorizationUrl(attempt: Attempt): Promise<string>;
  /** Rejects unless the provider confirms the answer. */
  identify(answer: URLSearchParams, attempt: Attempt): Promise<Identity>;
  /** Harmless to repeat. */
  revoke?(refreshToken: string): Promise<void>;
}
