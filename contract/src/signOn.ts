import { type } from 'arktype';
import { Session } from './accounts';
import { defineEndpoints } from './endpoint';
import { Id, Instant, Language, LinkToken } from './fields';

const ProviderId = type(/^[a-z][a-z0-9]{0,30}$/);
const params = type({ provider: ProviderId });

const Start = type({
  /** Where the provider's answer is handed over: the web app, or the phone app's own scheme. */
  client: "'web' | 'app'",
});
/** A browser also gets the secret as a cookie, and need not keep it. */
const Started = type({ url: 'string', secret: 'string' });

const Finish = type({ answer: '0 < string <= 8000', 'secret?': LinkToken });

const callback = {
  summary: 'Where a provider sends its answer, which is passed on to the app',
  public: true,
  params,
  fromProvider: true,
} as const;

export const signOnEndpoints = defineEndpoints({
  'POST /api/sign-on/:provider/start': {
    summary: 'Begin signing in through a provider',
    public: true,
    params,
    body: Start,
    reply: Started,
  },
  'GET /api/sign-on/:provider/callback': callback,
  'POST /api/sign-on/:provider/callback': { ...callback, upload: { maxBytes: 8000 } },
  'POST /api/sign-on/finish': {
    summary:
      'Sign in with the answer, on the device that began. An unknown person becomes a parent, except through Clever',
    public: true,
    body: Finish.merge({ 'language?': Language }),
    reply: Session,
  },
  'GET /api/me/identities': {
    summary: 'The outside accounts that sign in to this one',
    reply: type({ items: type({ id: Id, provider: 'string', label: 'string', linkedAt: Instant }).array() }),
  },
  'POST /api/me/identities/:provider/start': {
    summary: 'Begin linking an outside account',
    params,
    body: Start.merge({ 'password?': 'string <= 200' }),
    reply: Started,
  },
  'POST /api/me/identities': { summary: 'Finish linking an outside account', body: Finish },
  'DELETE /api/me/identities/:identityId': { summary: 'Unlink an outside account, unless it is the only way in' },
});
