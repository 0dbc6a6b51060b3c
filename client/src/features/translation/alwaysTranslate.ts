import { api } from '@/sync/api';
import { setMe } from '@/sync/session';

export async function setAlwaysTranslate(alwaysTranslate: boolean): Promise<void> {
  await setMe(await api('PATCH /api/me', { body: { alwaysTranslate } }));
}
