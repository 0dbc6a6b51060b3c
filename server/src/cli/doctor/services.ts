import { randomUUID, X509Certificate } from 'node:crypto';
import { discover } from '../../features/signOn/oidc';
import { CleverApi } from '../../platform/clever';
import type { Config } from '../../platform/config';
import { isLoopback } from '../../platform/config/addresses';
import type { AppStoreConfig } from '../../platform/config/appStore';
import type { EngineConfig } from '../../platform/config/translation';
import { smtpTransport } from '../../platform/mail';
import { reasonOf } from '../../platform/operatorError';
import { postToExpo } from '../../platform/push/expo';
import { chatModel } from '../../platform/translation/chatModel';
import { libreTranslate } from '../../platform/translation/libreTranslate';
import { version } from '../../platform/version';
import { type Finding, ok, tried, warn } from './finding';

const TIMEOUT_MS = 10_000;

/** Only a warning, since the server may not have been started yet. */
export async function examineAddress({ publicUrl, host, port }: Config): Promise<Finding> {
  const subject = 'PUBLIC_URL';
  if (isLoopback(publicUrl))
    return warn(subject, `Only this machine can open ${publicUrl}`, 'Set it to the https address of your proxy.');
  try {
    const response = await fetch(`${publicUrl}/api/health`, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`it answered ${response.status}`);
    const running = ((await response.json()) as { version?: string }).version;
    if (running === version) return ok(subject, `${publicUrl} answers`);
    return warn(subject, `${publicUrl} runs release ${running}, and this is ${version}`, 'Restart the server.');
  } catch (error) {
    const mend = `Start the server, and check the name's DNS record, its certificate, and that the proxy passes to ${host}:${port}.`;
    return warn(subject, `${publicUrl} cannot be reached: ${reasonOf(error)}`, mend);
  }
}

async function translateOnce(engine: EngineConfig): Promise<string> {
  const translator = engine.kind === 'libretranslate' ? libreTranslate(engine) : chatModel(engine);
  const target = (await translator.languages()).find((language) => language !== 'en');
  if (!target || !(await translator.translate('Good morning', 'en', target))) throw new Error('It gave no translation');
  return `${engine.host} translated a greeting`;
}

async function askExpo(expo: NonNullable<Config['expoPush']>): Promise<string> {
  const response = await postToExpo(expo, 'getReceipts', { ids: [randomUUID()] });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`It answered ${response.status}`);
  return `${expo.url} answers`;
}

async function readAppleRoot({ root, environments }: AppStoreConfig): Promise<string> {
  const { validTo } = new X509Certificate(root);
  if (Date.parse(validTo) < Date.now()) throw new Error(`The root certificate expired on ${validTo}`);
  return `${environments.join(' and ')}, with a root certificate that lasts until ${validTo}`;
}

/** Each service that is configured, and no other host. Nothing is sent to a person. */
export function examineServices({ smtp, engine, expoPush, oidc, clever, appStore }: Config): Promise<Finding[]> {
  const checks = [
    smtp &&
      tried(
        'Mail',
        'Check the host, port, user and password in SMTP_URL, and that the firewall lets it out.',
        async () => {
          await (await smtpTransport(smtp.url)).verify();
          return `${new URL(smtp.url).host} accepts the connection`;
        },
      ),
    engine &&
      tried(
        'Translation',
        'Check that the engine is running, and TRANSLATE_URL, TRANSLATE_KEY and TRANSLATE_MODEL.',
        () => translateOnce(engine),
      ),
    expoPush && tried('Expo push', 'Check EXPO_PUSH_URL and EXPO_ACCESS_TOKEN.', () => askExpo(expoPush)),
    ...oidc.map((provider) =>
      tried(`Sign-on with ${provider.name}`, `Check OIDC_${provider.id.toUpperCase()}_ISSUER.`, async () => {
        await discover(provider);
        return `${provider.issuer} answers; only a sign-in can try the client's id and secret`;
      }),
    ),
    clever &&
      tried('Clever', 'Check CLEVER_CLIENT_ID, CLEVER_CLIENT_SECRET and CLEVER_DISTRICT_ID.', async () => {
        await CleverApi.forDistrict(clever);
        return "It gave the district's token";
      }),
    appStore && tried('App Store', 'Replace the file in APPLE_ROOT_CERTIFICATE.', () => readAppleRoot(appStore)),
  ];
  return Promise.all(checks.filter((check) => check !== undefined));
}
