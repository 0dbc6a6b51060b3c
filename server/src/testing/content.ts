import { randomUUID } from 'node:crypto';
import type { Body, Query } from '@classroom/contract/api';
import type { Message } from '@classroom/contract/messages';
import type { Photo } from '@classroom/contract/photos';
import type { Comment, Story } from '@classroom/contract/stories';
import sharp from 'sharp';
import type { Person, Room } from './people';

export function aJpeg(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#4c9f70' } })
    .jpeg()
    .toBuffer();
}

export async function upload(
  by: Person,
  query: Query<'PUT /api/photos/:photoId'>,
  bytes?: Buffer,
  photoId: string = randomUUID(),
): Promise<Photo> {
  return by.api('PUT /api/photos/:photoId', { params: { photoId }, query, file: new Blob([bytes ?? (await aJpeg())]) });
}

export function aStory({ teacher, classId }: Room, story: Partial<Body<'POST /api/stories'>> = {}): Promise<Story> {
  return teacher.api('POST /api/stories', {
    body: { id: randomUUID(), classIds: [classId], text: 'We planted beans', photos: [], ...story },
  });
}

export function comment(by: Person, storyId: string, text: string, replyToId?: string): Promise<Comment> {
  return by.api('POST /api/stories/:storyId/comments', {
    params: { storyId },
    body: { id: randomUUID(), text, replyToId },
  });
}

export async function aThread(one: Person, other: Person): Promise<string> {
  return (await one.api('POST /api/threads', { body: { userId: other.id } })).id;
}

export function send(
  by: Person,
  threadId: string,
  body: string,
  more: { id?: string; photoId?: string } = {},
): Promise<Message> {
  return by.api('POST /api/threads/:threadId/messages', {
    params: { threadId },
    body: { id: randomUUID(), body, ...more },
  });
}
