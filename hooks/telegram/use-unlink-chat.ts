import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Client } from '@/lib/db/schema/clients';
import { unlinkChat } from '@/lib/telegram/telegram-links';

/** Returns a function that confirms, then unlinks the chat of `client` or else the owner's. */
export function useUnlinkChat(): (client?: Client) => Promise<void> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const runAction = useRunAction();
  return async (client) => {
    const isConfirmed = await requestConfirmation({
      title: t('telegram.unlinkTitle'),
      message: client
        ? t('telegram.client.unlinkMessage', { name: client.name })
        : t('telegram.owner.unlinkMessage'),
      confirmLabel: t('telegram.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => unlinkChat(workspace, client?.id ?? null));
  };
}
