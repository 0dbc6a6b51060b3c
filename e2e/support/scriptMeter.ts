import { expect, type Page, type Response } from '@playwright/test';

/** What the page itself asks for. The service worker fetches the rest of the app later, in the background. */
export function scriptMeter() {
  const scripts = new Map<string, Response>();
  return {
    prepare: (page: Page) =>
      page.on('response', (response) => {
        if (new URL(response.url()).pathname.endsWith('.js')) scripts.set(response.url(), response);
      }),
    async kilobytes() {
      expect(scripts.size).toBeGreaterThan(0);
      let bytes = 0;
      for (const response of scripts.values()) {
        expect(await response.headerValue('content-encoding'), response.url()).toBe('br');
        bytes += (await response.request().sizes()).responseBodySize;
      }
      return bytes / 1000;
    },
  };
}
