import * as SecureStore from 'expo-secure-store';
import { server } from '../server';
import type { Tokens } from './types';

// Readable while the phone is locked, when a notification wakes the app, and never restored to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Each is kept with its server's address, since a new build may name another server, and the keychain outlives it.
export const tokens: Tokens = {
  inCookie: false,
  async read(slot) {
    const [issuer, token = null] = (await SecureStore.getItemAsync(`token.${slot}`, options))?.split(' ') ?? [];
    return issuer === server.url() ? token : null;
  },
  write: (slot, token) =>
    token === null
      ? SecureStore.deleteItemAsync(`token.${slot}`, options)
      : SecureStore.setItemAsync(`token.${slot}`, `${server.url()} ${token}`, options),
};
