import { router } from 'expo-router';
import { signOnBrowser } from '@/device/signOn';
import { storage } from '@/device/storage';
import { api } from '@/sync/api';
import { signIn } from '@/sync/session';

const KEY = 'sign-on';

/** On disk, since the app may be gone by the time that the provider answers. A browser has its secret in a cookie. */
type Remembered = { secret?: string; next?: string };

export async function leaveFor({ url, secret }: { url: string; secret: string }, next?: string): Promise<void> {
  await storage.set(KEY, { next, ...(signOnBrowser.client === 'app' && { secret }) } satisfies Remembered);
  const answered = await signOnBrowser.open(url);
  if (answered) router.navigate(`/sign-on${answered.slice(answered.indexOf('?'))}`);
}

async function finishOnce(answer: string, linking: boolean, language: string | undefined): Promise<string | undefined> {
  const { secret, next } = (await storage.get<Remembered>(KEY)) ?? {};
  await storage.set(KEY, {});
  if (linking) await api('POST /api/me/identities', { body: { answer, secret } });
  else await signIn(await api('POST /api/sign-on/finish', { body: { answer, secret, language } }));
  return next;
}

let latest: { answer: string; done: Promise<string | undefined> } | undefined;

/** Answers with where to go next. Android delivers an answer twice, and it can be used once. */
export function finish(answer: string, linking: boolean, language: string | undefined): Promise<string | undefined> {
  if (latest?.answer !== answer) latest = { answer, done: finishOnce(answer, linking, language) };
  return latest.done;
}
