import { storage } from '@/device/storage';
import { tokens } from '@/device/token';
import type { Login } from './account';
import { coalesce } from './coalesce';
import { isRefusal } from './failures';
import { request } from './request';

const KEY = 'endingLogin';

/** Signing out works offline, so the server may have to be told later. */
export async function rememberToEnd({ userId, token }: Login): Promise<void> {
  await tokens.write('ending', token);
  await storage.set(KEY, userId);
}

export async function forgetToEnd(): Promise<void> {
  await storage.remove(KEY);
  await tokens.write('ending', null);
}

export const endRememberedLogin = coalesce(async () => {
  const userId = await storage.get<string>(KEY);
  if (!userId) return;
  try {
    await request({ userId, token: await tokens.read('ending') }, 'DELETE /api/sessions/current');
  } catch (error) {
    if (!isRefusal(error, 'signed_out')) throw error;
  }
  await forgetToEnd();
});
