import { type } from 'arktype';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as oidc from 'openid-client';
import { MINUTE } from '../../platform/clock';
import type { OidcConfig } from '../../platform/config/signOn';
import type { Provider } from './provider';

const TIMEOUT_SECONDS = 10;

/** Google also offers the Basic header, but is reported not to undo its escaping of the dots in a client's id. */
const SECRET_IN_FORM = ['google', 'microsoft'];

/** Apple sends the name once, beside the code and unsigned. */
const AppleUser = type('string.json.parse').to({ name: { 'firstName?': 'string', 'lastName?': 'string' } });

function appleName(answer: URLSearchParams): string {
  const user = AppleUser(answer.get('user'));
  return user instanceof type.errors ? '' : [user.name.firstName, user.name.lastName].join(' ').trim();
}

/** Microsoft's address can be anything that a tenant's admin typed, and Google vouches only for domains that it runs. */
function vouchesFor(providerId: string, claims: Record<string, unknown>): boolean {
  // Apple may send the words "true" and "false".
  const verified = String(claims.email_verified) === 'true';
  if (providerId === 'microsoft') return claims.xms_edov === true;
  if (providerId === 'google') return verified && (Boolean(claims.hd) || String(claims.email).endsWith('@gmail.com'));
  return verified;
}

async function clientSecretOf({ credential, clientId, issuer }: OidcConfig): Promise<string> {
  if (typeof credential === 'string') return credential;
  return new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: credential.keyId })
    .setIssuer(credential.teamId)
    .setSubject(clientId)
    .setAudience(issuer)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(credential.key);
}

/** openid-client itself resolves Microsoft's `{tenantid}` issuer from each token. */
export async function discover(config: OidcConfig): Promise<oidc.Configuration> {
  const secret = await clientSecretOf(config);
  // Settings allow plain HTTP on loopback only.
  const execute = [
    oidc.enableNonRepudiationChecks,
    ...(config.issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : []),
  ];
  const authenticate: oidc.ClientAuth = (server, ...rest) => {
    const offered = server.token_endpoint_auth_methods_supported ?? ['client_secret_basic'];
    const inForm = SECRET_IN_FORM.includes(config.id) || !offered.includes('client_secret_basic');
    return (inForm ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...rest);
  };
  return oidc.discovery(new URL(config.issuer), config.clientId, undefined, authenticate, {
    execute,
    timeout: TIMEOUT_SECONDS,
  });
}

export function oidcProvider(config: OidcConfig): Provider {
  const isApple = config.id === 'apple';
  // Shorter than the life of Apple's client secret.
  const discovered = new LRUCache<string, oidc.Configuration>({
    max: 1,
    ttl: 5 * MINUTE,
    fetchMethod: () => discover(config),
  });
  return {
    id: config.id,
    name: config.name,

    async authorizationUrl({ state, nonce, codeVerifier, redirectUri }) {
      const asking: Record<string, string> = isApple
        ? { scope: 'openid name email', response_mode: 'form_post' }
        : { scope: 'openid profile email' };
      const challenge = {
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      };
      return oidc.buildAuthorizationUrl(await discovered.forceFetch(''), {
        redirect_uri: redirectUri,
        state,
        nonce,
        ...asking,
        ...challenge,
      }).href;
    },

    async identify(answer, { state, nonce, codeVerifier, redirectUri }) {
      const client = await discovered.forceFetch('');
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
      const tokens = await oidc.authorizationCodeGrant(client, new URL(`${redirectUri}?${answer}`), checks);
      const token = tokens.claims() as oidc.IDToken;
      const asksFurther = token.email === undefined && client.serverMetadata().userinfo_endpoint;
      const claims = asksFurther ? await oidc.fetchUserInfo(client, tokens.access_token, token.sub) : token;
      return {
        issuer: token.iss,
        subject: token.sub,
        name: typeof claims.name === 'string' ? claims.name : appleName(answer),
        email: typeof claims.email === 'string' ? claims.email : undefined,
        emailVouched: vouchesFor(config.id, claims),
        refreshToken: isApple ? tokens.refresh_token : undefined,
      };
    },

    async revoke(refreshToken) {
      await oidc.tokenRevocation(await discovered.forceFetch(''), refreshToken, { token_type_hint: 'refresh_token' });
    },
  };
}
