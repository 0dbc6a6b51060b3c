import { createHmac, createSecretKey, hash, hkdfSync, type KeyObject, timingSafeEqual } from 'node:crypto';
import type { Role } from '@classroom/contract/roles';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

/** Who is asking: a person, in one of their roles, on one signed-in device. */
export interface Actor {
  userId: string;
  role: Role;
  loginId: string;
}

/** Enough to ask the access views, for work that no device is waiting for. */
export type Viewer = Pick<Actor, 'userId' | 'role'>;

/** Signs session tokens and links. A good signature only says who asks; whether they still may is the database's to say. */
export class Tokens {
  readonly #sessionKey: KeyObject;
  readonly #linkKey: KeyObject;
  readonly #threeLinksKey: string;
  readonly #verified = new LRUCache<string, Promise<Actor | undefined>>({ max: 20_000 });

  constructor(secret: string) {
    const keyFor = (use: string): KeyObject => createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', use, 32)));
    this.#sessionKey = keyFor('sessions');
    this.#linkKey = keyFor('links');
    this.#threeLinksKey = keyFor('three links').export().toString('base64url');
  }

  issue({ userId, role, loginId }: Actor): Promise<string> {
    return new SignJWT({ role, sid: loginId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .sign(this.#sessionKey);
  }

  /** The requests with which an app opens arrive together, and share one check. */
  read(token: string): Promise<Actor | undefined> {
    const actor = this.#verified.get(token) ?? this.#verify(token);
    this.#verified.set(token, actor);
    return actor;
  }

  async #verify(token: string): Promise<Actor | undefined> {
    try {
      const { payload } = await jwtVerify<{ sub: string; role: Role; sid: string }>(token, this.#sessionKey, {
        algorithms: ['HS256'],
      });
      return { userId: payload.sub, role: payload.role, loginId: payload.sid };
    } catch {
      this.#verified.delete(token);
      return undefined;
    }
  }

  /** The first part names the kind of link, so that one kind's signature is no good for another. */
  signLink(parts: string[]): string {
    return createHmac('sha256', this.#linkKey).update(JSON.stringify(parts)).digest('base64url');
  }

  isSignedLink(parts: string[], signature: string): boolean {
    return isSameSignature(this.signLink(parts), signature);
  }

  /**
   * Three signatures of 168 bits for the price of one. None tells anything of the others. SHA-3 cannot be extended, so
   * a key in front makes it a MAC, at a fraction of what setting up an HMAC costs.
   */
  signThreeLinks(parts: string[]): [string, string, string] {
    const whole = hash('sha3-512', this.#threeLinksKey + JSON.stringify(parts), 'base64url');
    return [whole.slice(0, 28), whole.slice(28, 56), whole.slice(56, 84)];
  }
}

export function isSameSignature(expected: string, given: string): boolean {
  const [ours, theirs] = [Buffer.from(expected), Buffer.from(given)];
  return ours.length === theirs.length && timingSafeEqual(ours, theirs);
}
