import { randomUUID } from 'node:crypto';
import { beforeAll } from 'vitest';
import { type S3Server, startSeaweed } from '../../scripts/seaweed';
import type { Env } from '../../server/src/platform/config';

export const hasS3 = Boolean(process.env.TEST_SEAWEEDFS);

/** A real S3 server for one test file. */
export function useS3(): { newBucket(): Promise<Env>; signal: S3Server['signal'] } {
  let server: S3Server;
  beforeAll(async () => {
    server = await startSeaweed(process.env.TEST_SEAWEEDFS);
    return server.stop;
  });
  return { newBucket: () => server.newBucket(randomUUID()), signal: (signal) => server.signal(signal) };
}
