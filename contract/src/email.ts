import { type } from 'arktype';
import { EmailAddress, TypedPassword } from './accounts';
import { defineEndpoints } from './endpoint';
import { LinkToken } from './fields';

export const emailEndpoints = defineEndpoints({
  'POST /api/me/email': {
    summary: "Mail a link that proves an address. It becomes the account's when the link is used",
    body: type({ email: EmailAddress, 'password?': TypedPassword }),
  },
  'POST /api/me/email/confirm': {
    summary: 'Prove an address, from the account that asked. That takes it from anyone who has not proved it',
    body: type({ token: LinkToken }),
    reply: type({ email: 'string' }),
  },
  'POST /api/password-resets': {
    summary: 'Mail a reset link, if an account has proved this address. The answer is the same either way',
    public: true,
    body: type({ email: EmailAddress }),
  },
  'POST /api/unsubscribe/:userId/:signature': {
    summary: 'Stop mail about unread messages, in one click (RFC 8058). The body is not read',
    public: true,
    params: type({ signature: 'string' }),
    upload: { maxBytes: 4_096 },
  },
});
