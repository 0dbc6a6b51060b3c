import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { OperatorError } from '../operatorError';
import { isLoopback } from './addresses';

export interface OidcConfig {
  /** `google`, `apple`, `microsoft`, or the operator's own name for another provider. It is part of the redirect URI. */
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  /** Apple takes a token signed with a key, where others take a secret. */
  credential: string | { teamId: string; keyId: string; key: KeyObject };
}

export interface CleverConfig {
  clientId: string;
  clientSecret: string;
  districtId: string;
  url: string;
  apiUrl: string;
}

const KNOWN: Record<string, { name: string; issuer: string }> = {
  google: { name: 'Google', issuer: 'https://accounts.google.com' },
  apple: { name: 'Apple', issuer: 'https://appleid.apple.com' },
  microsoft: { name: 'Microsoft', issuer: 'https://login.microsoftonline.com/common/v2.0' },
};

function needed(env: NodeJS.ProcessEnv, name: string, fallback?: string): string {
  const value = env[name] || fallback;
  if (value) return value;
  throw new OperatorError(`${name} must be set too.`);
}

function secureUrl(env: NodeJS.ProcessEnv, name: string, fallback?: string): string {
  const url = needed(env, name, fallback);
  if (URL.canParse(url) && (url.startsWith('https://') || (url.startsWith('http://') && isLoopback(url)))) return url;
  throw new OperatorError(`${name} must be an https:// address, not "${url}".`);
}

function readAppleKey(env: NodeJS.ProcessEnv): OidcConfig['credential'] {
  const [teamId, keyId, path] = [
    needed(env, 'OIDC_APPLE_TEAM_ID'),
    needed(env, 'OIDC_APPLE_KEY_ID'),
    needed(env, 'OIDC_APPLE_KEY_FILE'),
  ];
  try {
    return { teamId, keyId, key: createPrivateKey(readFileSync(path)) };
  } catch {
    throw new OperatorError("OIDC_APPLE_KEY_FILE must be the path of Apple's .p8 key.");
  }
}

/** One provider for each `OIDC_<NAME>_CLIENT_ID`. */
export function readOidc(env: NodeJS.ProcessEnv): OidcConfig[] {
  const names = Object.keys(env).flatMap((key) => (env[key] && /^OIDC_(.+)_CLIENT_ID$/.exec(key)?.[1]) || []);
  return names.sort().map((upper) => {
    const [id, prefix] = [upper.toLowerCase(), `OIDC_${upper}`];
    if (!/^[a-z][a-z0-9]{0,30}$/.test(id) || id === 'clever')
      throw new OperatorError(`In ${prefix}_CLIENT_ID, name the provider with letters and digits, and not CLEVER.`);
    return {
      id,
      name: needed(env, `${prefix}_NAME`, KNOWN[id]?.name),
      issuer: secureUrl(env, `${prefix}_ISSUER`, KNOWN[id]?.issuer),
      clientId: needed(env, `${prefix}_CLIENT_ID`),
      credential: id === 'apple' ? readAppleKey(env) : needed(env, `${prefix}_CLIENT_SECRET`),
    };
  });
}

export function readClever(env: NodeJS.ProcessEnv): CleverConfig | undefined {
  if (!env.CLEVER_CLIENT_ID) return undefined;
  return {
    clientId: env.CLEVER_CLIENT_ID,
    clientSecret: needed(env, 'CLEVER_CLIENT_SECRET'),
    districtId: needed(env, 'CLEVER_DISTRICT_ID'),
    url: new URL(secureUrl(env, 'CLEVER_URL', 'https://clever.com')).origin,
    apiUrl: new URL(secureUrl(env, 'CLEVER_API_URL', 'https://api.clever.com')).origin,
  };
}
