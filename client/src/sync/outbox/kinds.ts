import type { Body, Query } from '@classroom/contract/api';
import { api } from '../api';
import { liveEvents } from '../liveEvents';
import { refresh } from '../queryCache';
import type { Item } from './queue';

/** What each kind of item holds, besides its id and its photos. */
export interface Contents {
  story: Omit<Body<'POST /api/stories'>, 'id' | 'photos'>;
  message: { threadId: string; body: string };
  albumPhoto: { albumId: string; classId: string };
  /** `awardedAt` is in milliseconds, by the watch's clock, which the phone sets. */
  watchAward: { classId: string; studentId: string; skillId: string; awardedAt: number; label: string };
}

export type Kind = keyof Contents;

export interface KindRules<K extends Kind> {
  lane(content: Contents[K]): string;
  /** Where its photos are uploaded to, if it can have any. */
  photoPlace?(content: Contents[K]): Query<'PUT /api/photos/:photoId'>;
  /** Must be safe to repeat. It shows the result before it resolves, so that the item never blinks out of its list. */
  send(item: Item<K, Contents[K]>, signal: AbortSignal): Promise<void>;
}

export const kinds: { [K in Kind]: KindRules<K> } = {
  story: {
    lane: () => 'stories',
    photoPlace: ({ classIds }) => ({ classId: classIds[0] }),
    async send({ id, content, photos }, signal) {
      await api('POST /api/stories', { body: { ...content, id, photos }, signal });
      await refresh('GET /api/stories');
    },
  },
  albumPhoto: {
    lane: ({ albumId }) => `album ${albumId}`,
    photoPlace: ({ classId }) => ({ classId }),
    async send({ content: { albumId }, photos }, signal) {
      await api('POST /api/albums/:albumId/photos', { params: { albumId }, body: { photos }, signal });
      await refresh('GET /api/albums/:albumId');
    },
  },
  watchAward: {
    lane: () => 'watch',
    async send({ id, content: { classId, studentId, skillId, awardedAt } }, signal) {
      const secondsAgo = Math.max(0, Math.round((Date.now() - awardedAt) / 1000));
      await api('POST /api/classes/:classId/awards', {
        params: { classId },
        body: { id, skillId, studentIds: [studentId], source: 'watch', secondsAgo },
        signal,
      });
      await refresh('GET /api/classes/:classId/points');
    },
  },
  message: {
    lane: ({ threadId }) => `thread ${threadId}`,
    photoPlace: ({ threadId }) => ({ threadId }),
    async send({ id, content: { threadId, body }, photos }, signal) {
      const message = await api('POST /api/threads/:threadId/messages', {
        params: { threadId },
        body: { id, body, photoId: photos[0]?.id },
        signal,
      });
      liveEvents.emit({ channel: 'messages', threadId, seq: message.seq, message });
    },
  },
};
