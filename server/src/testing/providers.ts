import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair } from 'jose';
import Provider from 'oidc-provider';

// Sign-on providers on loopback. Each signs in whoever `person` is, with no page of its own.

async function listening(handler: RequestListener) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => void server.close().closeAllConnections() };
}

/**
 * A real oidc-provider. Call `allow` with the product's address before the first sign-in.
 * With `acceptsSecret`, it takes a signed secret in the form, as Apple does.
 */
export async function startOidc({ acceptsSecret }: { acceptsSecret?: (secret: string) => Promise<boolean> } = {}) {
  let handle: RequestListener;
  let provider: Provider;
  const { url, stop } = await listening((request, response) => handle(request, response));
  const key = await exportJWK((await generateKeyPair('RS256', { extractable: true })).privateKey);
  const service = {
    url,
    stop,
    person: { sub: 'nobody' } as Record<string, unknown>,
    /** Where the last request for a token carried the client's secret. */
    secretIn: undefined as 'header' | 'form' | undefined,
    isDown: false,
    /** All that it has issued, oldest first. */
    refreshTokens: [] as string[],
    isValid: async (refreshToken: string) => (await provider.RefreshToken.find(refreshToken)) !== undefined,
    settings: (id = 'SCHOOL') => ({
      [`OIDC_${id}_CLIENT_ID`]: 'classroom',
      [`OIDC_${id}_CLIENT_SECRET`]: 'secret',
      [`OIDC_${id}_ISSUER`]: url,
    }),
    allow(publicUrl: string) {
      provider = new Provider(url, {
        clients: [
          {
            client_id: 'classroom',
            client_secret: 'secret',
            grant_types: ['authorization_code', 'refresh_token'],
            token_endpoint_auth_method: acceptsSecret ? 'client_secret_post' : 'client_secret_basic',
            redirect_uris: ['school', 'apple', 'google', 'microsoft'].map(
              (id) => `${publicUrl}/api/sign-on/${id}/callback`,
            ),
          },
        ],
        claims: { openid: ['sub'], email: ['email', 'email_verified', 'hd', 'xms_edov'], profile: ['name'] },
        ...(acceptsSecret && { clientAuthMethods: ['client_secret_post'] }),
        cookies: { keys: ['test'] },
        features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
        findAccount: (_context, accountId) => ({ accountId, claims: () => service.person }),
        issueRefreshToken: () => true,
        jwks: { keys: [key] },
        pkce: { required: () => true },
        ttl: { AccessToken: 60, Grant: 60, IdToken: 60, Interaction: 60, RefreshToken: 3_600, Session: 60 },
      });
      if (acceptsSecret) provider.Client.prototype.compareClientSecret = acceptsSecret;
      provider.on('refresh_token.saved', ({ jti }) => service.refreshTokens.push(jti));
      const callback = provider.callback();
      handle = async (request, response) => {
        if (service.isDown) return void response.writeHead(503).end();
        if (request.url === '/token') service.secretIn = request.headers.authorization ? 'header' : 'form';
        if (!request.url.startsWith('/interaction/')) return callback(request, response);
        const grant = new provider.Grant({ accountId: service.person.sub, clientId: 'classroom' });
        grant.addOIDCScope('openid profile email');
        await provider.interactionFinished(request, response, {
          login: { accountId: service.person.sub },
          consent: { grantId: await grant.save() },
        });
      };
    },
  };
  return service;
}

const DISTRICT = 'd'.repeat(24);

/** Clever's sign-on and Data API, as its documentation describes them. */
export async function startClever() {
  const codes = new Map<string, string>();
  const service = {
    person: '',
    me: { district: DISTRICT, authorized_by: 'district' },
    state: 'success',
    data: { schools: [], terms: [], sections: [], users: [] },
    /** Statuses that the next calls to the Data API get. */
    faults: [] as number[],
    calls: [] as string[],
    redirectUri: '',
  };

  function dataAt({ pathname, searchParams }: URL, token: string) {
    const [, , collection, id] = pathname.split('/');
    if (token !== 'district') {
      if (collection === 'me') return { type: 'user', data: { id: token, type: 'user', ...service.me } };
      return collection === 'users' && id === token && { data: service.data.users.find((user) => user.id === id) };
    }
    if (collection === 'districts') return { data: { id, state: service.state } };
    const all = service.data[collection].filter(({ roles }) => !roles || searchParams.get('role') in roles);
    // Short pages, with an empty one among them.
    const page = Number(searchParams.get('starting_after') ?? 0);
    const rows = page === 1 ? [] : all.slice(Math.max(0, page - 1) * 2).slice(0, 2);
    searchParams.set('starting_after', String(page + 1));
    const links =
      Math.max(1, page) * 2 < all.length || page === 1 ? [{ rel: 'next', uri: `${pathname}?${searchParams}` }] : [];
    return { data: rows.map((data) => ({ data })), links: [{ rel: 'self', uri: pathname }, ...links] };
  }

  const { url, stop } = await listening(async (request, response) => {
    const address = new URL(request.url, 'http://clever');
    const { pathname, searchParams } = address;
    const { authorization = '' } = request.headers;
    const send = (status: number, json?: unknown, headers = {}) =>
      response.writeHead(status, headers).end(JSON.stringify(json));
    if (pathname === '/oauth/authorize') {
      const code = randomUUID();
      codes.set(code, service.person);
      service.redirectUri = searchParams.get('redirect_uri');
      return send(302, undefined, {
        location: `${service.redirectUri}?${new URLSearchParams({ code, scope: 'read:user_id', state: searchParams.get('state') })}`,
      });
    }
    if (pathname === '/oauth/tokens') {
      if (authorization !== `Basic ${btoa('classroom:secret')}`) return send(401, { error: 'invalid_client' });
      if (request.method === 'GET')
        return send(200, { data: [{ owner: { type: 'district', id: DISTRICT }, access_token: 'district' }] });
      const form = new URLSearchParams(await text(request));
      const person = codes.get(form.get('code'));
      codes.delete(form.get('code'));
      return person && form.get('redirect_uri') === service.redirectUri
        ? send(200, { access_token: person })
        : send(400, { error: 'invalid_grant' });
    }
    service.calls.push(request.url);
    const fault = service.faults.shift();
    if (fault) return send(fault, undefined, { 'x-ratelimit-reset': Math.ceil(Date.now() / 1000) + 1 });
    const json = pathname.startsWith('/v3.0/') && dataAt(address, authorization.replace('Bearer ', ''));
    return json ? send(200, json) : send(401);
  });
  const settings = {
    CLEVER_CLIENT_ID: 'classroom',
    CLEVER_CLIENT_SECRET: 'secret',
    CLEVER_DISTRICT_ID: DISTRICT,
    CLEVER_URL: url,
    CLEVER_API_URL: url,
  };
  return Object.assign(service, { url, stop, settings });
}

/** Sends the form with which a provider posts its answer. Any other response is returned as it is. */
async function submitted(response: Response): Promise<Response> {
  const page = await response.clone().text();
  const action = /<form method="post" action="(.+?)"/.exec(page)?.[1];
  if (!action) return response;
  const fields = [...page.matchAll(/name="(\w+)" value="(.*?)"/g)].map(([, name, value]) => [name, value]);
  return fetch(action, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

/** Follows redirects as a browser would, with its cookies, until the answer is handed to the app. */
export async function browse(
  start: string,
): Promise<{ landing: URL; answer: string; cookies: string; visited: string[] }> {
  const [jar, visited] = [new Map<string, string>(), [] as string[]];
  const cookies = () => [...jar].map((pair) => pair.join('=')).join('; ');
  let address = new URL(start);
  while (!address.searchParams.has('answer')) {
    visited.push(address.href);
    const response = await submitted(await fetch(address, { redirect: 'manual', headers: { cookie: cookies() } }));
    for (const cookie of response.headers.getSetCookie()) jar.set(...cookie.split(';')[0].split('='));
    if (!response.headers.has('location'))
      throw new Error(`${address} answered ${response.status}: ${await response.text()}`);
    address = new URL(response.headers.get('location'), address);
  }
  return { landing: address, answer: address.searchParams.get('answer'), cookies: cookies(), visited };
}
