import type { OutboxPhoto } from '@/sync/outbox';
import { type Draft, useDraft } from '@/sync/useDraft';

export interface StoryDraft {
  text: string;
  photos: OutboxPhoto[];
  commentsOpen: boolean;
  /** Until they are chosen, the story goes to the class in the switcher. */
  classIds?: string[];
  albumId?: string;
}

export function useNewStoryDraft(): Draft<StoryDraft> {
  return useDraft<StoryDraft>('story', { text: '', photos: [], commentsOpen: false });
}

export function isBlank({ text, photos }: StoryDraft): boolean {
  return text.trim() === '' && photos.length === 0;
}
