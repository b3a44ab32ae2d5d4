import { useWorkspace } from '@/hooks/use-workspace';
import { findRefusedChargeLink, removePayment } from '@/lib/balances/payments';
import type { SyncOp } from '@/lib/db/schema/sync';

import { useConfirmChargeRemoval } from './use-confirm-charge-removal';

/**
 * Returns a function to call before `op` is discarded. It removes the payment of an over-limit
 * sale, purchase or appointment, and resolves to false when the owner cancels.
 */
export function useRemoveRefusedPayment(): (op: SyncOp, title: string) => Promise<boolean> {
  const { store } = useWorkspace();
  const confirmRemoval = useConfirmChargeRemoval();

  return async (op, title) => {
    const link = findRefusedChargeLink(op);
    if (!link) return true;
    const removal = await confirmRemoval({ link, title });
    if (!removal) return false;
    await store.write((writer) => removePayment(writer, link, removal.keepsAsCredit));
    return true;
  };
}
