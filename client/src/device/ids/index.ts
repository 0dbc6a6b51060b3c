import { randomUUID } from 'expo-crypto';

/** A random UUID, for whatever the client may have to send twice. */
export function newId(): string {
  return randomUUID();
}
