import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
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
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message:
        count > 0 ? t('settings.signOut.unsynced', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut();
  }

  return () => void runAction(confirmAndSignOut);
}
