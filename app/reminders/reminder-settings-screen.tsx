import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRows } from '@/components/reminders/settings/activity-rows';
import { ChannelsSection } from '@/components/reminders/settings/channels-section';
import { LeadTimesSection } from '@/components/reminders/settings/lead-times-section';
import { OwnerAlertsSection } from '@/components/reminders/settings/owner-alerts-section';
import { TemplatesSection } from '@/components/reminders/settings/templates-section';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { useReminderSettings } from '@/hooks/reminders/use-reminder-settings';

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('reminders.title')}>
      <QueryView query={useReminderSettings()}>
        {(settings) => (
          <ScreenContent>
            <ActivityRows />
            <LeadTimesSection leadTimesMin={settings.lead_times_min} />
            <ChannelsSection settings={settings} />
            <TemplatesSection settings={settings} />
            <OwnerAlertsSection settings={settings} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
