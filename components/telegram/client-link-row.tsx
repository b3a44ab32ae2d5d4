import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from '@/components/messaging/channel-icons';
import { ActionButton } from '@/components/ui/action-button';
import { StatusRow } from '@/components/ui/status-row';
import { useUnlinkChat } from '@/hooks/telegram/use-unlink-chat';
import type { Client } from '@/lib/db/schema/clients';

import { InviteButton } from './invite-button';

export function ClientLinkRow({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const unlinkChat = useUnlinkChat();
  const isLinked = client.telegram_chat_id !== null;
  return (
    <StatusRow
      icon={CHANNEL_ICONS.telegram}
      title={t('messaging.channels.telegram')}
      description={t(isLinked ? 'telegram.client.linked' : 'telegram.client.notLinked')}
    >
      {isLinked ? (
        <ActionButton
          variant="outlined"
          label={t('telegram.unlink')}
          action={() => unlinkChat(client)}
        />
      ) : (
        <InviteButton client={client} label={t('telegram.invite.label')} />
      )}
    </StatusRow>
  );
}
