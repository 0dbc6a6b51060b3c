import { createHmac, createSecretKey, hkdfSync, type KeyObject, timingSafeEqual } from 'node:crypto';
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
  readonly #verified = new LRUCache<string, Actor>({ max: 20_000 });

  constructor(secret: string) {
    const keyFor = (use: string): KeyObject => createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', use, 32)));
    this.#sessionKey = keyFor('sessions');
    this.#linkKey = keyFor('links');
  }

  issue({ userId, role, loginId }: Actor): Promise<string> {
    return new SignJWT({ role, sid: loginId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .sign(this.#sessionKey);
  }

  async read(token: string): Promise<Actor | undefined> {
    const known = this.#verified.get(token);
    if (known) return known;
    const verified = await jwtVerify<{ sub: string; role: Role; sid: string }>(token, this.#sessionKey, {
      algorithms: ['HS256'],
    }).catch(() => undefined);
    if (!verified) return undefined;
    const actor = { userId: verified.payload.sub, role: verified.payload.role, loginId: verified.payload.sid };
    this.#verified.set(token, actor);
    return actor;
  }

  /** The first part names the kind of link, so that one kind's signature is no good for another. */
  signLink(parts: string[]): string {
    return createHmac('sha256', this.#linkKey).update(JSON.stringify(parts)).digest('base64url');
  }

  isSignedLink(parts: string[], signature: string): boolean {
    const [expected, given] = [Buffer.from(this.signLink(parts)), Buffer.from(signature)];
    return expected.length === given.length && timingSafeEqual(expected, given);
  }
}
