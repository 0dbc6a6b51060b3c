import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { TimeZone } from './fields';

export const DigestSettings = type({ enabled: 'boolean', hour: '0 <= number.integer <= 23' });
export type DigestSettings = typeof DigestSettings.infer;

export const digestEndpoints = defineEndpoints({
  'GET /api/me/digest': { summary: "Whether and when a parent gets the day's news by mail", reply: DigestSettings },
  'PUT /api/me/digest': { summary: 'Change that', body: DigestSettings.merge({ timeZone: TimeZone }) },
  'POST /api/unsubscribe-digest/:userId/:signature': {
    summary: 'Stop the digest, in one click (RFC 8058). The body is not read',
    public: true,
    params: type({ signature: 'string' }),
    upload: { maxBytes: 4_096 },
  },
});
