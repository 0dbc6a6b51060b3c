// Stands for expo-iap's native half, so that its JavaScript runs as on a phone. The shapes are from its Swift and types.
import { EventEmitter } from 'node:events';
import { aTransaction, BUNDLE_ID, trusted } from '../../../server/src/testing/appStore';

const prices = { monthly: '4,99 €', annual: '39,99 €', family_annual: '59,99 €' };
const events = new EventEmitter();

/** The phone's Apple Account, and what its owner does at the payment sheet. */
export const appleAccount = {
  cancels: undefined as Promise<void> | undefined,
  purchases: [],
  unfinished: new Set<string>(),
};

beforeEach(() => {
  Object.assign(appleAccount, { cancels: undefined, purchases: [], unfinished: new Set() });
});

export async function charge(productId: string, accountId: string) {
  const transaction = aTransaction(new Date().toISOString(), { id: accountId }, { productId });
  const { transactionId, purchaseDate } = transaction;
  const purchase = {
    id: transactionId,
    transactionId,
    productId,
    transactionDate: purchaseDate,
    store: 'apple',
    quantity: 1,
    isAutoRenewing: true,
    purchaseState: 'purchased',
    purchaseToken: await (await trusted).sign(transaction),
  };
  appleAccount.purchases.push(purchase);
  appleAccount.unfinished.add(purchase.id);
  return purchase;
}

globalThis.expo.modules.ExpoIap = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  initConnection: async () => true,
  syncIOS: async () => true,
  getAvailableItems: async () => appleAccount.purchases,

  fetchProducts: async ({ type }) =>
    Object.entries(type === 'subs' ? prices : {}).map(([plan, displayPrice]) => ({
      id: `${BUNDLE_ID}.${plan}`,
      platform: 'ios',
      displayPrice,
    })),

  async requestPurchase({ request: { apple } }) {
    if (appleAccount.cancels) {
      await appleAccount.cancels;
      events.emit('purchase-error', { code: 'user-cancelled', productId: apple.sku });
      throw Object.assign(new Error('User cancelled the purchase flow'), { code: 'user-cancelled' });
    }
    const purchase = await charge(apple.sku, apple.appAccountToken);
    events.emit('purchase-updated', purchase);
    return purchase;
  },

  async finishTransaction({ id }) {
    if (!appleAccount.unfinished.delete(id)) throw new Error('Transaction not found');
    return true;
  },
};
