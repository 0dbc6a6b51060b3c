import type { OwnLanguage } from '@classroom/contract/languages';
import { ownLanguages } from '@classroom/contract/languages';
import { translatePhrases } from '@classroom/contract/phrases/translate';

export interface Translator {
  /** As BCP 47 tags. */
  languages(): Promise<readonly string[]>;
  /** Between two of its `languages`. The whole text, or nothing; it rejects if it could not be asked. */
  translate(text: string, from: string, to: string): Promise<string | undefined>;
}

export const dictionary: Translator = {
  languages: async () => ownLanguages,
  translate: async (text, from, to) => translatePhrases(text, from as OwnLanguage, to as OwnLanguage),
};

/** A call to an engine. An error says only its status, since a body may repeat what a family wrote. */
export async function askEngine(
  url: string,
  { timeoutMs, body, bearer }: { timeoutMs: number; body?: object; bearer?: string },
): Promise<unknown> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', ...(bearer && { authorization: `Bearer ${bearer}` }) },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (response.ok) return response.json().catch(() => undefined);
  await response.body?.cancel();
  throw new Error(`The translation engine answered ${response.status}`);
}
