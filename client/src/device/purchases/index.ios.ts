import * as iap from 'expo-iap';
import type { Receipt, Store } from './types';

type Outcome = Awaited<ReturnType<Store['buy']>>;

const outcomes: Partial<Record<string, Outcome>> = {
  [iap.ErrorCode.UserCancelled]: 'cancelled',
  [iap.ErrorCode.DeferredPayment]: 'waiting',
  [iap.ErrorCode.Pending]: 'waiting',
  [iap.ErrorCode.AlreadyOwned]: 'owned',
};

let connection: Promise<unknown> | undefined;

function connect(): Promise<unknown> {
  connection ??= iap.initConnection().catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

/** On iOS the purchase token is the signed transaction. */
function receiptOf(purchase: iap.Purchase): Receipt | undefined {
  if (!purchase.purchaseToken || purchase.purchaseState === 'pending') return undefined;
  return { signed: purchase.purchaseToken, finish: () => iap.finishTransaction({ purchase, isConsumable: false }) };
}

export const store: Store | undefined = {
  async prices(skus) {
    await connect();
    const products = (await iap.fetchProducts({ skus, type: 'subs' })) ?? [];
    return Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice]));
  },

  async buy(sku, appAccountToken) {
    await connect();
    const listeners: { remove(): void }[] = [];
    // The result comes to the listeners, not from the call.
    return new Promise<Outcome>((resolve, reject) => {
      const failed = (error: { code?: string }): void => {
        const outcome = outcomes[error.code ?? ''];
        if (outcome) resolve(outcome);
        else reject(error);
      };
      listeners.push(
        iap.purchaseUpdatedListener((purchase) => resolve(receiptOf(purchase) ?? 'waiting'), {
          dedupeTransactionIOS: false,
        }),
        iap.purchaseErrorListener(failed),
      );
      iap.requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } }).catch(failed);
    }).finally(() => {
      for (const listener of listeners) listener.remove();
    });
  },

  async restore() {
    await connect();
    await iap.restorePurchases();
    return (await iap.getAvailablePurchases()).flatMap((purchase) => receiptOf(purchase) ?? []);
  },

  listen(onReceipt) {
    const listener = iap.purchaseUpdatedListener((purchase) => {
      const receipt = receiptOf(purchase);
      if (receipt) onReceipt(receipt);
    });
    // An unreachable store changes nothing, and the next launch asks again.
    connect().catch(() => undefined);
    return () => listener.remove();
  },

  manage: () => iap.deepLinkToSubscriptions(),
};
