import * as SecureStore from 'expo-secure-store';
import type { Tokens } from './types';

// Readable while the phone is locked, when a notification wakes the app, and never restored to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: Tokens = {
  inCookie: false,
  read: (slot) => SecureStore.getItemAsync(`token.${slot}`, options),
  write: (slot, token) =>
    token === null
      ? SecureStore.deleteItemAsync(`token.${slot}`, options)
      : SecureStore.setItemAsync(`token.${slot}`, token, options),
};
