import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { readConfig } from '../../platform/config';
import { aNotification, aSigner, aTransaction, BUNDLE_ID, trusted } from '../../testing/appStore';
import { useService } from '../../testing/outside';
import { aPerson } from '../../testing/people';
import { grantPremium } from '../../testing/premium';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';
import { useAppStore } from '../../testing/useAppStore';

const ocsp = useService(() => ({ status: 503 }));
const store = useAppStore();
const server = useServer(() => store.settings);

const bought = (buyer, fields) => aTransaction(server.clock.now(), buyer, fields);
const outcome = (call) => call.then(() => 'accepted').catch((error) => error.code);
const submit = ({ api }, signedTransaction) => outcome(api('POST /api/purchases', { body: { signedTransaction } }));
const claim = async (who, transaction, signer = trusted) => submit(who, await (await signer).sign(transaction));
const tell = async (...news) =>
  outcome(
    server.anonymous('POST /api/app-store/notifications', { body: { signedPayload: await aNotification(...news) } }),
  );
const untilOf = async ({ api }) => Date.parse((await api('GET /api/me')).premium.until) || null;
const later = (transaction, fields) => ({ ...transaction, signedDate: transaction.signedDate + 1000, ...fields });

function reconfigure(appStore) {
  const before = server.app.config.appStore;
  server.app.config.appStore = appStore;
  onTestFinished(() => {
    server.app.config.appStore = before;
  });
}

test('a purchase gives premium until it expires, and a repeat changes nothing', async () => {
  const parent = await aPerson(server);
  const transaction = bought(parent, { plan: 'annual', days: 2 });
  expect([await claim(parent, transaction), await claim(parent, transaction)]).toEqual(['accepted', 'accepted']);
  expect(await parent.api('GET /api/me/subscription')).toMatchObject({
    own: { plan: 'annual', until: new Date(transaction.expiresDate).toISOString() },
    products: ['monthly', 'annual', 'family_annual'].map((plan) => ({ plan, id: `${BUNDLE_ID}.${plan}` })),
  });
  server.clock.advance(2 * DAY);
  expect([await untilOf(parent), await claim(parent, transaction)]).toEqual([null, 'purchase_expired']);
});

test('a forged transaction is refused', async () => {
  const parent = await aPerson(server);
  const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
  const [header, , signature] = (await (await trusted).sign(bought(parent))).split('.');
  const lifelong = encode(bought(parent, { days: 9999 }));
  const outcomes = [
    await claim(parent, bought(parent), aSigner()),
    await submit(parent, `${header}.${lifelong}.${signature}`),
    await submit(parent, `${encode({ ...JSON.parse(Buffer.from(header, 'base64url')), alg: 'none' })}.${lifelong}.`),
    await submit(parent, 'nonsense'),
    await claim(parent, bought(parent, { bundleId: 'another.app' })),
    await claim(parent, bought(parent, { plan: 'stickers' })),
    await claim(parent, bought(parent, { environment: 'Xcode' })),
    await claim(parent, bought(parent, { environment: 'LocalTesting' })),
    await claim(parent, bought(parent, { environment: 'Production' })),
    await tell('SUBSCRIBED', bought(parent), {}, aSigner()),
  ];
  expect(outcomes).toEqual(Array(10).fill('purchase_invalid'));
  expect(await untilOf(parent)).toBeNull();
});

test("someone else's purchase has one owner, whoever sends it first", async () => {
  const [buyer, borrower] = [await aPerson(server), await aPerson(server)];
  const transaction = bought(buyer);
  expect([await claim(borrower, transaction), await claim(buyer, transaction)]).toEqual([
    'purchase_owned_elsewhere',
    'accepted',
  ]);
  expect(await untilOf(borrower)).toBeNull();
});

test('a purchase that names no buyer goes to one claimant, and so do its renewals', async () => {
  const rivals = [await aPerson(server), await aPerson(server)];
  const transaction = bought(undefined);
  const outcomes = await Promise.all(rivals.map((rival) => claim(rival, transaction)));
  expect([...outcomes].sort()).toEqual(['accepted', 'purchase_owned_elsewhere']);
  const renewal = bought(undefined, { days: 60, originalTransactionId: transaction.transactionId });
  await tell('DID_RENEW', renewal);
  expect(await Promise.all(rivals.map(untilOf))).toEqual(
    outcomes.map((one) => (one === 'accepted' ? renewal.expiresDate : null)),
  );
});

test.each([
  [0, 1],
  [1, 0],
])('of an active and an expired transaction, the later expiry holds (%i, %i)', async (...order) => {
  const parent = await aPerson(server);
  const active = bought(parent);
  const both = [active, later(bought(parent, { days: -1, originalTransactionId: active.transactionId }))];
  for (const index of order) await claim(parent, both[index]);
  expect(await untilOf(parent)).toBe(active.expiresDate);
});

test('after a refund the old token grants nothing, until the refund is reversed', async () => {
  const parent = await aPerson(server);
  const transaction = bought(parent);
  await claim(parent, transaction);
  const socket = await listen(server, parent);
  const refund = later(transaction, { revocationDate: transaction.signedDate + 500 });
  expect(await tell('REFUND', refund)).toBe('accepted');
  expect(await socket.heard('access')).toHaveLength(1);
  await tell('SUBSCRIBED', transaction);
  expect([await claim(parent, transaction), await untilOf(parent)]).toEqual(['purchase_revoked', null]);
  await tell('REFUND_REVERSED', later(later(transaction)));
  expect(await untilOf(parent)).toBe(transaction.expiresDate);
});

test('an upgrade ends the plan that it replaces, even if another account made it and it was refunded', async () => {
  const [first, second] = [await aPerson(server), await aPerson(server)];
  const annual = bought(first, { plan: 'annual', days: 365 });
  await claim(first, annual);
  server.clock.advance(DAY);
  const upgrade = bought(second, { plan: 'family_annual', days: 365, originalTransactionId: annual.transactionId });
  await tell('DID_CHANGE_RENEWAL_PREF', upgrade);
  expect([await untilOf(first), await untilOf(second)]).toEqual([null, upgrade.expiresDate]);
  await tell('REFUND', later(upgrade, { revocationDate: upgrade.signedDate }));
  expect(await claim(first, annual)).toBe('purchase_expired');
  expect([await untilOf(first), await untilOf(second)]).toEqual([null, null]);
});

test('a refund that arrives before any claim is remembered', async () => {
  const parent = await aPerson(server);
  const transaction = bought(undefined);
  await tell('REFUND', later(transaction, { revocationDate: transaction.signedDate }));
  expect(await claim(parent, transaction)).toBe('purchase_revoked');
});

test('grace outlasts the period and a restore, and ends when the store says', async () => {
  const parent = await aPerson(server);
  const lapsed = bought(parent, { days: -1 });
  const gracePeriodExpiresDate = lapsed.expiresDate + 16 * DAY;
  await tell('DID_FAIL_TO_RENEW', lapsed, { gracePeriodExpiresDate });
  expect([await claim(parent, later(lapsed)), await untilOf(parent)]).toEqual(['accepted', gracePeriodExpiresDate]);
  await tell('EXPIRED', later(later(lapsed)));
  await tell('DID_FAIL_TO_RENEW', lapsed, { gracePeriodExpiresDate });
  expect(await untilOf(parent)).toBeNull();
});

test('a sandbox purchase counts only while the operator allows it', async () => {
  const parent = await aPerson(server);
  await claim(parent, bought(parent));
  reconfigure({ ...server.app.config.appStore, environments: ['Production'], appAppleId: 1 });
  expect([await untilOf(parent), await claim(parent, bought(parent))]).toEqual([null, 'purchase_invalid']);
});

test('an unreachable store takes no new purchase, and keeps what is held', async () => {
  const parent = await aPerson(server);
  await grantPremium(server, parent, 10);
  const held = await untilOf(parent);
  const signer = await aSigner({ ocsp: ocsp.url });
  reconfigure({ bundleId: BUNDLE_ID, root: signer.root, environments: ['Production'], appAppleId: 1 });
  expect(await claim(parent, bought(parent, { environment: 'Production' }), signer)).toBe('store_unreachable');
  expect(await untilOf(parent)).toBe(held);
});

test('with no store, nothing is on sale', async () => {
  const parent = await aPerson(server);
  reconfigure(undefined);
  expect((await parent.api('GET /api/me/subscription')).products).toEqual([]);
  expect(await claim(parent, bought(parent))).toBe('store_off');
});

describe('settings', () => {
  test.each([
    [{ APPLE_ENVIRONMENTS: 'Xcode' }, /only production and sandbox/],
    [{ APPLE_ENVIRONMENTS: 'sandbox,LocalTesting' }, /only production and sandbox/],
    [{ APPLE_ENVIRONMENTS: '', APPLE_APP_ID: '1' }, /is not "Apple Root CA - G3"/],
    [{ APPLE_ROOT_CERTIFICATE: '' }, /must be the path/],
  ])('%o is refused', (wrong, sentence) => {
    expect(() => readConfig({ ...store.settings, ...wrong })).toThrow(sentence);
  });
});
