import type { Shown } from '@classroom/contract/answers';
import type { Story } from '@classroom/contract/stories';
import { t } from '@lingui/core/macro';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { refresh } from '@/sync/useQuery';
import { toast } from '@/ui/toast';
import { useWantsTranslation } from '../translation/Translatable';

/** The words that the reader has before them, which their answer is tied to. */
export function useShown({ id, text, announcement }: Story): Shown {
  const { language } = useMe();
  const translated = useWantsTranslation(id, announcement?.urgent);
  return { title: announcement?.title ?? '', text, readIn: translated ? language : undefined };
}

export function showAnswered(): Promise<unknown> {
  toast(t`Your answer was sent`);
  return refresh('GET /api/stories', 'GET /api/stories/:storyId', 'GET /api/todo');
}

export async function acknowledge(storyId: string, body: Shown): Promise<void> {
  await api('PUT /api/stories/:storyId/acknowledgement', { params: { storyId }, body });
  await showAnswered();
}
