import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../../platform/secrets';

/** Argon2id, at the library's defaults of 19 MiB and two passes. Keyboards differ in how they compose accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

let decoy: Promise<string> | undefined;

/** Takes as long when there is no hash, so that timing does not tell which accounts exist. */
export async function isPassword(passwordHash: string | null | undefined, typed: string): Promise<boolean> {
  decoy ??= hashPassword(randomToken());
  return verify(passwordHash ?? (await decoy), typed.normalize('NFKC'));
}
