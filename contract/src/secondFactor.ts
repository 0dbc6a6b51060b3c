import { type } from 'arktype';
import { defineEndpoints } from './endpoint';

/** Six digits from an authenticator app, or a recovery code. */
const Code = type({ code: type(/\S/).atMostLength(40) });
const Requirement = type({ required: 'boolean' });

export const secondFactorEndpoints = defineEndpoints({
  'POST /api/sessions/current/second-factor': {
    summary: 'Complete a sign-in. Until then its token is refused with `second_factor_needed`',
    despite: ['second_factor_needed'],
    body: Code,
  },
  'POST /api/me/second-factor': {
    summary: 'A new TOTP secret for a member of staff. It counts once it is confirmed',
    despite: ['second_factor_required'],
    body: type({ 'password?': 'string <= 200' }),
    reply: type({ secret: 'string', uri: 'string' }),
  },
  'POST /api/me/second-factor/confirm': {
    summary: 'Turn the second factor on, and sign out other devices. The recovery codes are shown only now',
    despite: ['second_factor_required'],
    body: Code,
    reply: type({ recoveryCodes: 'string[]' }),
  },
  'POST /api/me/second-factor/off': { summary: 'Turn the second factor off', body: Code },
  'GET /api/district/second-factor': {
    summary: 'Whether district admins and principals need a second factor',
    reply: Requirement,
  },
  'PUT /api/district/second-factor': {
    summary: 'Require it of them, or stop requiring it',
    body: Requirement,
    reply: Requirement,
  },
});
