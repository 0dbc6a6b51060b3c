import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import type { S3Config } from './config/s3';
import { Outage } from './outage';
import { type Storage, unlessMissing } from './storage';

const ANSWER_MS = 15_000;
/** An upload gets more time by its size, at 100 kB a second. */
const SLOWEST_BYTES_PER_MS = 100;
/** S3 answers a small share of requests with a 500 or 503, and expects them to be sent again. */
const RETRIES = 2;

interface Listing {
  Contents?: { Key: string; Size: string; ETag: string }[];
  NextContinuationToken?: string;
}

const xml = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });

async function failureOf(response: Response): Promise<Error> {
  const code = /<Code>(\w+)</.exec(await response.text())?.[1];
  if (code === 'NoSuchKey') return Object.assign(new Error('The S3 store has no such file'), { code: 'ENOENT' });
  const message = `The S3 store answered ${response.status} ${code ?? ''}`.trim();
  if (response.status === 507) return new Outage('storage_full', message);
  return response.status >= 500 || response.status === 429 ? new Outage('unavailable', message) : new Error(message);
}

/** Holds the last chunk back until the source has ended well. The store keeps an upload once it has all its bytes. */
async function* withEndChecked(source: Readable): AsyncGenerator<Buffer> {
  let held: Buffer | undefined;
  for await (const chunk of source) {
    if (held) yield held;
    held = chunk;
  }
  if (held) yield held;
}

/** Files in a bucket. The client only signs, with the keys that it is given, so it calls no host but the bucket's. */
export function s3Storage({ url, ...keys }: S3Config): Storage {
  const retrying = new AwsClient({ ...keys, service: 's3', retries: RETRIES });
  const forStreams = new AwsClient({ ...keys, service: 's3', retries: 0 });
  const addressOf = (path: string): string => `${url}/${path.split('/').map(encodeURIComponent).join('/')}`;

  async function call(address: string, request: RequestInit = {}, size = 0): Promise<Response> {
    // The wait ends with the answer's head, since a download lasts as long as its reader takes.
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), ANSWER_MS + size / SLOWEST_BYTES_PER_MS);
    const response = await (request.duplex ? forStreams : retrying)
      .fetch(address, { ...request, redirect: 'error', signal: patience.signal })
      .catch((cause: unknown) => {
        throw new Outage('unavailable', 'The S3 store did not answer', cause);
      })
      .finally(() => clearTimeout(timer));
    if (response.ok) return response;
    throw await failureOf(response);
  }

  async function change(path: string, request: RequestInit, size?: number): Promise<void> {
    await (await call(addressOf(path), request, size)).arrayBuffer();
  }

  return {
    put(path, bytes) {
      // The store then refuses bytes that were damaged on the way.
      const headers = { 'x-amz-content-sha256': createHash('sha256').update(bytes).digest('hex') };
      return change(path, { method: 'PUT', headers, body: bytes }, bytes.length);
    },
    async putStream(path, source, size) {
      const body = withEndChecked(source);
      const request = { method: 'PUT', headers: { 'content-length': String(size) }, body, duplex: 'half' } as const;
      await change(path, request, size).catch((error: unknown) => {
        throw source.errored ?? error;
      });
    },
    async read(path) {
      const { body } = await call(addressOf(path));
      return body ? Readable.fromWeb(body) : Readable.from([]);
    },
    remove: (path) => change(path, { method: 'DELETE' }).catch(unlessMissing),
    async *list(prefix = '') {
      const query = new URLSearchParams({ 'list-type': '2', prefix });
      while (true) {
        const page: Listing = xml.parse(await (await call(`${url}/?${query}`)).text()).ListBucketResult;
        for (const { Key, Size, ETag } of page.Contents ?? []) {
          // Some stores list folders as objects.
          if (!Key.endsWith('/')) yield { path: Key, size: Number(Size), version: ETag };
        }
        if (!page.NextContinuationToken) return;
        query.set('continuation-token', page.NextContinuationToken);
      }
    },
  };
}
