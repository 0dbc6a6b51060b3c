import type { OutboxPhoto } from '@/sync/outbox';
import { type Draft, useDraft } from '@/sync/useDraft';
import type { SendTime } from '../scheduling/SendLater';

export interface StoryDraft {
  /** Only an announcement has one. */
  title?: string;
  text: string;
  photos: OutboxPhoto[];
  commentsOpen: boolean;
  /** Until they are chosen, the story goes to the class in the switcher. */
  classIds?: string[];
  albumId?: string;
  sendAt?: SendTime;
}

export function useNewStoryDraft(): Draft<StoryDraft> {
  return useDraft<StoryDraft>('story', { text: '', photos: [], commentsOpen: false });
}

export function isBlank({ title = '', text, photos }: StoryDraft): boolean {
  return (title + text).trim() === '' && photos.length === 0;
}
