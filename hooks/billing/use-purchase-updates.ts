import { useEffect } from 'react';

import { useWorkspace } from '@/hooks/use-workspace';
import { verifyNewPurchases } from '@/lib/billing/jobs';

/** Verifies a purchase that the store reports while the app is open. */
export function usePurchaseUpdates(): void {
  const workspace = useWorkspace();
  useEffect(() => {
    const { billing, reportError } = workspace.ports;
    return billing.subscribeToPurchaseUpdates(() => {
      verifyNewPurchases(workspace).catch(reportError);
    });
  }, [workspace]);
}
