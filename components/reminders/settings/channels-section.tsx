import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from '@/components/messaging/channel-icons';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/settings-row';
import { useIntegrations } from '@/hooks/settings/use-integrations';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { type ReminderSettings, reminderSettings } from '@/lib/db/schema/messaging';
import {
  isChannelEnabled,
  REMINDER_CHANNELS,
  type ReminderChannel,
} from '@/lib/reminders/reminder-plan';

export function ChannelsSection({ settings }: { settings: ReminderSettings }): ReactElement {
  const { t } = useTranslation();
  const integrations = useIntegrations();
  const updateSettings = useUpdateSettings(reminderSettings);

  function describeChannel(channel: ReminderChannel): string {
    const limit = integrations.sms_daily_limit;
    if (integrations[channel] === false) return t('reminders.channels.unavailable');
    if (channel === 'sms' && limit) return t('reminders.channels.smsWithLimit', { limit });
    return t(`reminders.channels.${channel}`);
  }

  return (
    <Section title={t('reminders.channels.section')}>
      <RowGroup>
        {REMINDER_CHANNELS.map((channel) => (
          <SwitchRow
            key={channel}
            icon={CHANNEL_ICONS[channel]}
            title={t(`messaging.channels.${channel}`)}
            description={describeChannel(channel)}
            disabled={integrations[channel] === false}
            value={isChannelEnabled(channel, { settings, integrations })}
            onChange={(value) => updateSettings({ [`${channel}_enabled`]: value })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
