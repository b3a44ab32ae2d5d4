import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/action-button';
import { StatusRow } from '@/components/ui/status-row';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { useUnlinkChat } from '@/hooks/telegram/use-unlink-chat';
import { useWorkspace } from '@/hooks/use-workspace';
import { fetchInviteUrl } from '@/lib/telegram/telegram-links';

export function OwnerLinkRow(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const unlinkChat = useUnlinkChat();
  const isLinked = useSyncState().data?.user.telegram_bot_linked;

  async function openBot(): Promise<void> {
    await workspace.ports.systemActions.openUrl(await fetchInviteUrl(workspace, null));
  }

  return (
    <StatusRow
      icon="robot-outline"
      title={t(isLinked ? 'telegram.owner.linkedTitle' : 'telegram.owner.title')}
      description={t('telegram.owner.description')}
    >
      {isLinked ? (
        <ActionButton variant="outlined" label={t('telegram.unlink')} action={unlinkChat} />
      ) : (
        <ActionButton
          label={t('telegram.owner.link')}
          accessibilityLabel={t('telegram.owner.title')}
          action={openBot}
        />
      )}
    </StatusRow>
  );
}
