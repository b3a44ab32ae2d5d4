import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageButton } from '@/components/messaging/message-button';
import { ClientReminderCard } from '@/components/reminders/client-reminder-card';
import { LoggedMessageRow } from '@/components/reminders/log/logged-message-row';
import { EmptyState } from '@/components/ui/empty-state';
import type { Client } from '@/lib/db/schema/clients';
import { messages } from '@/lib/db/schema/messaging';
import { countClientMessages, listClientMessages } from '@/lib/messaging/queries';

import type { ClientTab } from './client-tab';
import { HistoryList } from './history-list';

function ClientMessages({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ClientReminderCard client={client} />
      <HistoryList
        queryKey={['clients', 'messages', client.id]}
        tables={[messages]}
        readItems={(db, limit) => listClientMessages(db, client.id, limit)}
        renderItem={(message) => <LoggedMessageRow message={message} />}
        emptyState={
          <EmptyState icon="message-text-outline" title={t('clients.card.noMessages')}>
            <MessageButton clientId={client.id} label={t('clients.card.writeMessage')} />
          </EmptyState>
        }
      />
    </>
  );
}

export const messagesTab: ClientTab = {
  labelKey: 'clients.card.messages',
  tables: [messages],
  countItems: countClientMessages,
  Content: ClientMessages,
};
