import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SendByHandButton } from '@/components/reminders/send-by-hand-button';
import { InviteButton } from '@/components/telegram/invite-button';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Client } from '@/lib/db/schema/clients';
import { reminderSettings } from '@/lib/db/schema/messaging';
import { services } from '@/lib/db/schema/services';
import { renderHandReminder } from '@/lib/reminders/hand-reminders';
import { isChannelEnabled, type ReminderContext } from '@/lib/reminders/reminder-plan';

/** What the owner can do for a client whom no automatic reminder reaches. */
export function ReminderActions(context: ReminderContext & { client: Client }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { appointment, client } = context;
  const { data: text } = useLocalQuery({
    key: ['reminders', 'text', client, appointment],
    tables: [reminderSettings, services],
    read: (db) => renderHandReminder(db, { client, appointment }, formatter),
    keepsPreviousData: true,
  });
  return (
    <Row wrap gap="sm" style={{ paddingVertical: SPACING.md }}>
      {text ? <SendByHandButton client={client} appointment={appointment} text={text} /> : null}
      {isChannelEnabled('telegram', context) && !client.telegram_chat_id && (
        <InviteButton client={client} label={t('telegram.invite.longLabel')} />
      )}
    </Row>
  );
}
