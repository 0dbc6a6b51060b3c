// What a phone's owner does outside the app's own screens.

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DeepLink } from '@classroom/contract/links';
import { File, Paths } from 'expo-file-system';
import { act } from 'expo-router/testing-library';
import { type Picture, phone, system } from './native';

/** One event at a time, each drawn before the next. */
export async function setAppState(...states: ('active' | 'inactive' | 'background')[]): Promise<void> {
  for (const state of states) {
    phone.appState = state;
    await act(async () => void system.emit('appState', state));
  }
}

export async function setConnected(connected: boolean): Promise<void> {
  phone.connected = connected;
  await act(async () => void system.emit('network'));
}

export function aTap(data: DeepLink): object {
  return { notification: { request: { identifier: randomUUID(), content: { data } } } };
}

export async function tapNotification(tap: object): Promise<void> {
  await act(async () => void system.emit('tap', tap));
}

/** A file in the cache folder, where the picker leaves them. */
export function aPicture(details: Partial<Picture> = {}, source = join(__dirname, 'photo.jpg')): Picture {
  const file = new File(Paths.cache, randomUUID());
  const bytes = new Uint8Array(readFileSync(source));
  file.write(bytes);
  return { uri: file.uri, fileName: 'photo.jpg', type: 'image/jpeg', width: 16, fileSize: bytes.length, ...details };
}
