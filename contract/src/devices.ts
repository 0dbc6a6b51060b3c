import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Id, Instant } from './fields';

export const Device = type({
  id: Id,
  /** Such as "Firefox · Windows". Empty if the device did not say. */
  name: 'string',
  signedInAt: Instant,
  /** True to the day. */
  lastUsedAt: Instant,
  current: 'boolean',
});
export type Device = typeof Device.infer;

export const deviceEndpoints = defineEndpoints({
  'GET /api/me/devices': { summary: 'Where the account is signed in', reply: type({ items: Device.array() }) },
  'DELETE /api/me/devices/:deviceId': { summary: 'Sign one device out' },
  'DELETE /api/me/devices': { summary: 'Sign out every device but this one' },
});
