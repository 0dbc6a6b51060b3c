import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

// Source text, so that the bundled command stays one file. It decodes only what is within the pixel limit.
const DECODER = `
  const { parentPort, workerData: { library, buffer, mostPixels } } = require('node:worker_threads');
  require(library).all({ buffer }).then(async ([{ width, height, decode }]) => {
    const data = width * height > mostPixels ? undefined : (await decode()).data;
    parentPort.postMessage({ width, height, data }, data && [data.buffer]);
  });
`;

export interface DecodedHeic {
  width: number;
  height: number;
  /** Upright RGBA pixels. Absent if there are too many. */
  data?: Uint8ClampedArray;
}

/** sharp's builds have no HEVC decoder. This one is synchronous and keeps its memory, so it gets a thread for one photo. */
export async function decodeHeic(buffer: Buffer, mostPixels: number): Promise<DecodedHeic> {
  const library = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(DECODER, { eval: true, workerData: { library, buffer, mostPixels }, stdout: true });
  // The library prints why a file is damaged, which does not belong in the server's log.
  worker.stdout.resume();
  try {
    const [decoded] = await once(worker, 'message', { signal: AbortSignal.timeout(60_000) });
    return decoded;
  } finally {
    await worker.terminate();
  }
}
