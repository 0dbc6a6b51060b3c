import { useEffect } from 'react';
import { store } from '@/device/purchases';
import type { Receipt } from '@/device/purchases/types';
import { api } from '@/sync/api';
import { inBackground, isRefusal } from '@/sync/failures';
import { refreshMe, useMe } from '@/sync/session';
import { refresh, useQuery } from '@/sync/useQuery';

/** Unless the server has recorded it, a receipt stays unfinished, so that the store brings it back. */
export async function claim(receipt: Receipt): Promise<void> {
  // The paywall and the watcher both hear of a purchase, and the store refuses whichever finishes it second.
  const finish = (): Promise<void> => receipt.finish().catch(() => undefined);
  try {
    await api('POST /api/purchases', { body: { signedTransaction: receipt.signed } });
  } catch (error) {
    if (isRefusal(error, 'purchase_expired') || isRefusal(error, 'purchase_revoked')) await finish();
    throw error;
  }
  await finish();
  await Promise.all([refreshMe(), refresh('GET /api/me/subscription')]);
}

/** False if there was nothing to restore. One good receipt is enough, and with none the first refusal is thrown. */
export async function restoreAll(receipts: Receipt[]): Promise<boolean> {
  const results = await Promise.allSettled(receipts.map(claim));
  if (results.some(({ status }) => status === 'fulfilled')) return true;
  const [refused] = results;
  if (refused?.status === 'rejected') throw refused.reason;
  return false;
}

/** Claims what the store delivers while no paywall is open. Where nothing is sold, the store is left alone. */
export function ReceiptWatcher() {
  const { id, role } = useMe();
  const { data } = useQuery('GET /api/me/subscription', store && role !== 'student' ? {} : null);
  const buyerId = data?.products.length ? id : undefined;
  useEffect(() => (buyerId ? store?.listen((receipt) => inBackground(claim(receipt))) : undefined), [buyerId]);
  return null;
}
