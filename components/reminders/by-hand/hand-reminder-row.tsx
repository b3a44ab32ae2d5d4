import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/action-button';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Channel } from '@/lib/messaging/channels';
import { sendHandMessage } from '@/lib/messaging/send-hand-message';
import {
  findHandChannel,
  type HandReminder,
  renderHandReminder,
} from '@/lib/reminders/hand-reminders';

export function HandReminderRow(props: HandReminder & { preferredChannel: Channel }): ReactElement {
  const { appointment, client, isDone } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const channel = findHandChannel(client, props.preferredChannel);
  const channelText = t(channel ? `messaging.channels.${channel}` : 'reminders.byHand.noContact');
  const rowProps = {
    title: client.name,
    subtitle: `${formatter.formatTime(appointment.start_at)} · ${channelText}`,
    leading: !isNarrow && <Avatar name={client.name} />,
  };

  if (!channel) {
    return (
      <ListRow
        {...rowProps}
        trailing={<Icon name="chevron-right" color="secondaryText" />}
        onPress={() => navigation.navigate('ClientEditor', { clientId: client.id })}
      />
    );
  }

  const sendReminder = async (): Promise<void> => {
    const text = await renderHandReminder(workspace.store.db, { client, appointment }, formatter);
    await sendHandMessage(workspace, { client, appointment, channel, text });
  };
  const label = t(isDone ? 'reminders.byHand.reminded' : 'reminders.byHand.remind');
  return (
    <ListRow
      {...rowProps}
      trailing={
        <ActionButton
          variant={isDone ? 'tonal' : 'primary'}
          icon={isDone ? 'check' : undefined}
          label={label}
          accessibilityLabel={`${label} ${client.name}`}
          action={sendReminder}
        />
      }
    />
  );
}
