import { isEqual } from 'es-toolkit';

import { hasErrorCode } from '@/lib/api/api-error';
import type { ApiSchemas } from '@/lib/api/types';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { StorePurchase } from '@/lib/ports/billing';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import type { Workspace } from '@/lib/workspace/types';

import { throwStoreError } from './store-error';

/** The purchases that the server has yet to verify. */
export const PURCHASE_QUEUE_SETTING: DeviceSetting<StorePurchase[]> = {
  key: 'purchaseQueue',
  defaultValue: [],
};

export const HAS_PENDING_PURCHASE_SETTING: DeviceSetting<boolean> = {
  key: 'hasPendingPurchase',
  defaultValue: false,
};

/**
 * Fills the queue from the store, which remembers a purchase through any crash or reinstall.
 * A pending purchase is queued too, so that the server notices its payment while the app is closed.
 */
export async function enqueuePurchases(
  { deviceSettings, ports }: Workspace,
  { includesFinished }: { includesFinished: boolean },
): Promise<void> {
  const purchases = await ports.billing.listPurchases().catch(throwStoreError);
  const queue = purchases.filter(({ state }) => includesFinished || state !== 'finished');
  const hasPendingPurchase = purchases.some(({ state }) => state === 'pending');
  await deviceSettings.setValue(PURCHASE_QUEUE_SETTING, queue);
  await deviceSettings.setValue(HAS_PENDING_PURCHASE_SETTING, hasPendingPurchase);
}

/** Resolves to whether the purchase belongs to this account. */
async function submitPurchase(workspace: Workspace, purchaseId: string): Promise<boolean> {
  const { api, closeSignal, ports } = workspace;
  const body: ApiSchemas['PurchaseRequest'] = {
    store: ports.billing.store,
    purchase_id: purchaseId,
  };
  try {
    await api.post('/billing/purchases', body, { signal: closeSignal });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'purchase_of_other_account')) return false;
    throw error;
  }
}

/** A purchase leaves the queue only after the server's response and the new plan have arrived. */
async function verifyPurchase(workspace: Workspace, purchase: StorePurchase): Promise<void> {
  const { deviceSettings, ports, syncEngine } = workspace;
  const isOwnPurchase = await submitPurchase(workspace, purchase.id);
  await syncEngine.runSync();
  if (purchase.state === 'unfinished') {
    await ports.billing.finishPurchase(purchase.id).catch(throwStoreError);
  }
  await deviceSettings.setValue(
    PURCHASE_QUEUE_SETTING,
    deviceSettings.getValue(PURCHASE_QUEUE_SETTING).filter((queued) => !isEqual(queued, purchase)),
  );
  if (!isOwnPurchase) throw new UserFacingError(t('subscription.errors.otherAccount'));
}

/** Tries every purchase, so that a failing one blocks no other. Rejects with the first error. */
export async function verifyQueuedPurchases(workspace: Workspace): Promise<void> {
  const errors: unknown[] = [];
  for (const purchase of workspace.deviceSettings.getValue(PURCHASE_QUEUE_SETTING)) {
    await verifyPurchase(workspace, purchase).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
