import { writeFile } from 'node:fs/promises';
import type { BrowserContext, LaunchOptions } from '@playwright/test';
import { encode } from 'uqr';
import { findChromium } from '../../scripts/chromium';

export const sizes = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
  desktop: { width: 1366, height: 900 },
};

/** The camera shows Chromium's moving test pattern, or else the given film. */
export function launchOptions(cameraFilm?: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ...(cameraFilm ? [`--use-file-for-fake-video-capture=${cameraFilm}`] : []),
    ],
  };
}

/** One grey frame in the Y4M format, which Chromium loops. */
export async function writeQrFilm(path: string, text: string): Promise<string> {
  const [width, height] = [640, 480];
  const { data, size } = encode(text, { border: 4 });
  const scale = Math.floor((height * 0.8) / size);
  const moduleAt = (pixel: number, side: number): number => Math.floor((pixel - (side - size * scale) / 2) / scale);
  const luma = Uint8Array.from({ length: width * height }, (_, at) =>
    data[moduleAt(Math.floor(at / width), height)]?.[moduleAt(at % width, width)] ? 16 : 235,
  );
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(path, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
  return path;
}

/** Notes what must never happen on any page: an uncaught error, or a call to another host. */
export function watchForFaults(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (fault) => faults.push(`Uncaught: ${fault.error().stack ?? fault.error()}`));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    const leaves = protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname);
    if (leaves) faults.push(`Request to another host: ${request.url()}`);
  });
  // What the page's own policy blocks never becomes a request. ArkType's one probe for `eval` is harmless.
  context.on('console', (message) => {
    const text = message.text();
    if (text.includes('Content Security Policy') && !text.includes('unsafe-eval')) faults.push(text);
  });
}
