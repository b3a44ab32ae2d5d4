import { syncState } from '@/lib/db/schema/sync';
import { isUnexpectedError } from '@/lib/errors/describe-error';
import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

import { enqueuePurchases, verifyQueuedPurchases } from './purchase-queue';

/** An unreachable store or server is no fault: the next run tries again. */
function ignoreExpectedError(error: unknown): void {
  if (isUnexpectedError(error)) throw error;
}

/** Verifies purchases that were interrupted, or that completed outside the Subscription screen. */
export function verifyNewPurchases(workspace: Workspace): Promise<void> {
  return enqueuePurchases(workspace, { includesFinished: false })
    .then(() => verifyQueuedPurchases(workspace))
    .catch(ignoreExpectedError);
}

export const purchaseDiscoveryJob: WorkspaceJob = { tables: [], run: verifyNewPurchases };

/** Retries the queue after each sync, without asking the store. */
export const purchaseVerificationJob: WorkspaceJob = {
  tables: [syncState],
  run: (workspace) => verifyQueuedPurchases(workspace).catch(ignoreExpectedError),
};
