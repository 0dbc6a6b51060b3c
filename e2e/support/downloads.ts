import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { opened } from '../../server/src/testing/exports';

/** The zip that pressing this control saves. */
export async function downloadedBy(page: Page, control: Locator): Promise<ReturnType<typeof opened>> {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return opened(await readFile(await download.path()));
}
