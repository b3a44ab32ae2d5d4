import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { countPendingUploads } from '@/lib/attachments/queries';
import { countOps } from '@/lib/sync/op-queue';

/** Returns a function that signs out after a confirmation, which warns of unsynced changes. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { session } = useDependencies();
  const { store } = useWorkspace();
  const runAction = useRunAction();

  async function confirmAndSignOut(): Promise<void> {
    const { pendingOpCount, rejectedOpCount } = await countOps(store.db);
    const count = pendingOpCount + rejectedOpCount;
    const photoCount = await countPendingUploads(store.db);
    const warnings = compact([
      count > 0 && t('settings.signOut.unsynced', { count }),
      photoCount > 0 && t('attachments.signOutWarning', { count: photoCount }),
    ]);
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: warnings.join('\n\n') || t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut();
  }

  return () => void runAction(confirmAndSignOut);
}
