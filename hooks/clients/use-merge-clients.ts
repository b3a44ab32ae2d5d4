import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { mergeClients } from '@/lib/clients/merge-clients';
import type { Client } from '@/lib/db/schema/clients';

/** Returns a function that merges a client into `target` after confirmation. */
export function useMergeClients(target: Client): (source: Client) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();

  return async (source) => {
    const names = { source: source.name, target: target.name };
    const isConfirmed = await requestConfirmation({
      title: t('clients.merge.title', names),
      message: t('clients.merge.message'),
      confirmLabel: t('clients.merge.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const merge = { targetId: target.id, sourceId: source.id };
    if (await runAction(() => mergeClients(store, merge))) {
      showSnackbar({ text: t('clients.merge.done') });
    }
  };
}
