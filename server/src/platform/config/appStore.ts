import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { OperatorError } from '../operatorError';

export interface AppStoreConfig {
  bundleId: string;
  appAppleId?: number;
  /** DER. */
  root: Buffer;
  /** Apple's library has two more, in which it checks no signature at all. */
  environments: ('Production' | 'Sandbox')[];
}

const APPLE_ROOT_G3 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

function readRoot(path = ''): X509Certificate {
  try {
    return new X509Certificate(readFileSync(path));
  } catch {
    throw new OperatorError('APPLE_ROOT_CERTIFICATE must be the path of the file "Apple Root CA - G3".');
  }
}

function readEnvironment(typed: string): AppStoreConfig['environments'][number] {
  const known = (['Production', 'Sandbox'] as const).find((name) => name.toLowerCase() === typed.toLowerCase());
  if (known) return known;
  throw new OperatorError(`APPLE_ENVIRONMENTS may list only production and sandbox, not "${typed}".`);
}

export function readAppStore(env: NodeJS.ProcessEnv): AppStoreConfig | undefined {
  const bundleId = env.APPLE_BUNDLE_ID;
  if (!bundleId) return undefined;
  const environments = (env.APPLE_ENVIRONMENTS?.match(/[^\s,]+/g) ?? ['production']).map(readEnvironment);
  const root = readRoot(env.APPLE_ROOT_CERTIFICATE);
  if (!environments.includes('Production')) return { bundleId, root: root.raw, environments };
  if (root.fingerprint256.replaceAll(':', '').toLowerCase() !== APPLE_ROOT_G3)
    throw new OperatorError('APPLE_ROOT_CERTIFICATE is not "Apple Root CA - G3", which production needs.');
  if (!/^\d+$/.test(env.APPLE_APP_ID ?? ''))
    throw new OperatorError("APPLE_APP_ID must be the app's number in App Store Connect.");
  return { bundleId, appAppleId: Number(env.APPLE_APP_ID), root: root.raw, environments };
}
