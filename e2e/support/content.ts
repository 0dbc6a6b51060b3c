import { randomUUID } from 'node:crypto';
import type { EventContent } from '@classroom/contract/calendar';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { Person, TestClass } from './school';

export function jpeg(background = '#4c9f70', width = 640, height = 480): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function aStory({ teacher, classId }: TestClass, text: string, descriptions: string[] = []) {
  const photos = [];
  for (const description of descriptions) {
    const { id } = await teacher.api('PUT /api/photos/:photoId', {
      params: { photoId: randomUUID() },
      query: { classId },
      file: new Blob([await jpeg()]),
    });
    photos.push({ id, description });
  }
  return teacher.api('POST /api/stories', { body: { id: randomUUID(), classIds: [classId], text, photos } });
}

const dayIn = (days: number): string => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

export function aParty(
  { teacher, classId }: TestClass,
  title: string,
  inDays: number,
  jobs: EventContent['jobs'] = [],
) {
  const blank = { location: '', notes: '', hours: null, reminderMinutes: null, jobs, slotMinutes: null };
  const day = dayIn(inDays);
  return teacher.api('POST /api/events', {
    body: { ...blank, id: randomUUID(), classIds: [classId], type: 'party', title, startDay: day, endDay: day },
  });
}

export function aSlip({ teacher, classId }: TestClass, title: string, dueInDays: number) {
  const ask = { kind: 'permission' as const, dueDay: dayIn(dueInDays), questions: [] };
  return teacher.api('POST /api/announcements', {
    body: { id: randomUUID(), classIds: [classId], title, text: 'Please sign the permission slip.', photos: [], ask },
  });
}

export async function aThread(one: Person, other: Person): Promise<string> {
  return (await one.api('POST /api/threads', { body: { userId: other.id } })).id;
}

export function send(by: Person, threadId: string, body: string) {
  return by.api('POST /api/threads/:threadId/messages', { params: { threadId }, body: { id: randomUUID(), body } });
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

/** Text that the reader can see. The screen behind the open one stays in the page, hidden. */
export function shown(within: Page | Locator, text: string | RegExp): Locator {
  return within.getByText(text, { exact: true }).filter({ visible: true });
}

export async function chooseFiles(
  page: Page,
  opener: Locator,
  files: { name: string; buffer: Buffer }[],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files.map((file) => ({ ...file, mimeType: 'image/jpeg' })));
}

export async function expectPhotos(within: Locator, count: number): Promise<void> {
  await expect
    .poll(() => within.locator('img').evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length))
    .toBe(count);
}
