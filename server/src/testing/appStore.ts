// The phone tests use this too, so it imports no test runner.
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as x509 from '@peculiar/x509';
import { DAY } from '../platform/clock';

export const BUNDLE_ID = 'example.school.classroom';

const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const marker = (oid) => new x509.Extension(oid, false, new Uint8Array([5, 0]));
const base64url = (data) => Buffer.from(data).toString('base64url');
const authority = new x509.BasicConstraintsExtension(true);

async function certify(subject, issuer, extensions) {
  const keys = await crypto.subtle.generateKey(algorithm, false, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: algorithm,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { keys, certificate };
}

/** A chain shaped like Apple's, with its two marker extensions. Every chain has the same names and other keys. */
export async function aSigner({ ocsp }: { ocsp?: string } = {}) {
  const status = ocsp ? [new x509.AuthorityInfoAccessExtension({ ocsp })] : [];
  const root = await certify('CN=Test root', undefined, [authority]);
  const middle = await certify('CN=Test middle', root, [authority, marker('1.2.840.113635.100.6.2.1'), ...status]);
  const leaf = await certify('CN=Test leaf', middle, [marker('1.2.840.113635.100.6.11.1'), ...status]);
  const x5c = [leaf, middle, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root: Buffer.from(root.certificate.rawData),
    async sign(payload): Promise<string> {
      const signed = [{ alg: 'ES256', x5c }, payload].map((part) => base64url(JSON.stringify(part))).join('.');
      return `${signed}.${base64url(await crypto.subtle.sign(algorithm, leaf.keys.privateKey, Buffer.from(signed)))}`;
    },
  };
}

/** The one that servers under test trust. */
export const trusted = aSigner();

/** The fields of a month's purchase in the sandbox, made at `now`. With negative `days` it ended so long ago. */
export function aTransaction(now: string, buyer?: { id: string }, { plan = 'monthly', days = 30, ...fields } = {}) {
  const id = randomUUID();
  return {
    transactionId: id,
    originalTransactionId: id,
    bundleId: BUNDLE_ID,
    productId: `${BUNDLE_ID}.${plan}`,
    type: 'Auto-Renewable Subscription',
    environment: 'Sandbox',
    appAccountToken: buyer?.id.toUpperCase(),
    signedDate: Date.parse(now),
    purchaseDate: Date.parse(now) + (days < 0 ? days - 30 : 0) * DAY,
    expiresDate: Date.parse(now) + days * DAY,
    ...fields,
  };
}

export async function aNotification(notificationType, transaction, renewal = {}, signer = trusted): Promise<string> {
  const { sign } = await signer;
  const { signedDate, environment, bundleId } = transaction;
  const data = {
    environment,
    bundleId,
    signedTransactionInfo: await sign(transaction),
    signedRenewalInfo: await sign({ environment, signedDate, ...renewal }),
  };
  return (await trusted).sign({ notificationType, notificationUUID: randomUUID(), signedDate, data });
}

/** Settings for a server that takes sandbox purchases from `trusted`. */
export async function appStoreSettings(folder: string) {
  const path = join(folder, 'root.cer');
  await writeFile(path, (await trusted).root);
  return { APPLE_BUNDLE_ID: BUNDLE_ID, APPLE_ROOT_CERTIFICATE: path, APPLE_ENVIRONMENTS: 'sandbox' };
}
