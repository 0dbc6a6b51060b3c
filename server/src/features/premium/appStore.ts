import type {
  Environment,
  JWSRenewalInfoDecodedPayload,
  JWSTransactionDecodedPayload,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { ApiError } from '@classroom/contract/errors';
import { type Plan, plans } from '@classroom/contract/plans';
import type { AppStoreConfig } from '../../platform/config/appStore';

/** What Apple has signed about one paid period. */
export interface Statement {
  id: string;
  subscriptionId: string;
  /** The account that was signed in when it was bought. */
  buyerId?: string;
  plan: Plan;
  purchasedAt: string;
  expiresAt: string;
  revoked: boolean;
  sandbox: boolean;
  signedAt: string;
  grace?: { graceUntil: string | null; graceSignedAt: string };
}

/** Kept, since each remembers Apple's answers about its certificates. */
const verifiers = new WeakMap<AppStoreConfig, SignedDataVerifier[]>();

export function productIdOf({ bundleId }: AppStoreConfig, plan: Plan): string {
  return `${bundleId}.${plan}`;
}

/** Tries each environment that the operator allows. A token never chooses its own. */
async function verified<T>(store: AppStoreConfig, decode: (verifier: SignedDataVerifier) => Promise<T>): Promise<T> {
  // Large, and of no use to most districts.
  const apple = await import('@apple/app-store-server-library');
  const allowed =
    verifiers.get(store) ??
    store.environments.map(
      (name) =>
        new apple.SignedDataVerifier(
          [store.root],
          name === 'Production',
          name as Environment,
          store.bundleId,
          store.appAppleId,
        ),
    );
  verifiers.set(store, allowed);
  let unreachable = false;
  for (const verifier of allowed) {
    try {
      return await decode(verifier);
    } catch (error) {
      if (!(error instanceof apple.VerificationException)) throw error;
      unreachable ||= error.status === apple.VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    }
  }
  throw new ApiError(unreachable ? 'store_unreachable' : 'purchase_invalid');
}

const instant = (milliseconds: number): string => new Date(milliseconds).toISOString();

/** Nothing for a product that is not one of the plans. The library checks neither that, nor expiry, nor the owner. */
function statementOf(
  store: AppStoreConfig,
  transaction: JWSTransactionDecodedPayload,
  renewal?: JWSRenewalInfoDecodedPayload,
): Statement | undefined {
  const { transactionId, originalTransactionId, purchaseDate, expiresDate, signedDate } = transaction;
  const plan = plans.find((one) => productIdOf(store, one) === transaction.productId);
  if (!plan || !transactionId || !originalTransactionId || !purchaseDate || !expiresDate || !signedDate)
    return undefined;
  const graceEnd = renewal?.gracePeriodExpiresDate;
  return {
    id: transactionId,
    subscriptionId: originalTransactionId,
    buyerId: transaction.appAccountToken?.toLowerCase() || undefined,
    plan,
    purchasedAt: instant(purchaseDate),
    expiresAt: instant(expiresDate),
    revoked: transaction.revocationDate !== undefined || transaction.isUpgraded === true,
    sandbox: transaction.environment !== 'Production',
    signedAt: instant(signedDate),
    grace: renewal && {
      graceUntil: graceEnd ? instant(graceEnd) : null,
      graceSignedAt: instant(renewal.signedDate ?? signedDate),
    },
  };
}

export function readTransaction(store: AppStoreConfig, signed: string): Promise<Statement | undefined> {
  return verified(store, async (verifier) => statementOf(store, await verifier.verifyAndDecodeTransaction(signed)));
}

/** Its type is not needed: the transaction inside says how the period stands. */
export function readNotification(store: AppStoreConfig, signed: string): Promise<Statement | undefined> {
  return verified(store, async (verifier) => {
    const { signedTransactionInfo, signedRenewalInfo } =
      (await verifier.verifyAndDecodeNotification(signed)).data ?? {};
    if (!signedTransactionInfo) return undefined;
    const renewal = signedRenewalInfo ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo) : undefined;
    return statementOf(store, await verifier.verifyAndDecodeTransaction(signedTransactionInfo), renewal);
  });
}
