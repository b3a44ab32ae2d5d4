import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useReminderSettings } from '@/hooks/reminders/use-reminder-settings';
import { useIntegrations } from '@/hooks/settings/use-integrations';
import type { ReminderSettings } from '@/lib/db/schema/messaging';
import { formatLeadTime } from '@/lib/reminders/lead-times';
import { isChannelEnabled, REMINDER_CHANNELS } from '@/lib/reminders/reminder-plan';

export function ReminderSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const integrations = useIntegrations();
  const { data } = useReminderSettings();

  function summarizeSettings(settings: ReminderSettings): string {
    const isOn = REMINDER_CHANNELS.some((channel) =>
      isChannelEnabled(channel, { settings, integrations }),
    );
    return isOn ? formatLeadTime(Math.max(...settings.lead_times_min)) : t('common.off');
  }

  return (
    <SettingsRow
      icon="bell-outline"
      title={t('reminders.title')}
      value={data && summarizeSettings(data)}
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}
