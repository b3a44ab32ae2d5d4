import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingSettingsRow } from '@/components/booking/booking-settings-row';
import { CallsSettingsRow } from '@/components/calls/calls-settings-row';
import { ContactSyncSettingsRow } from '@/components/contacts/contact-sync-settings-row';
import { DriveSettingsRow } from '@/components/drive/drive-settings-row';
import {
  AccountsSettingsRow,
  ReportsSettingsRow,
  TreesSettingsRow,
} from '@/components/finance/settings-rows';
import { InsightsRow } from '@/components/insights/navigation-rows';
import { PersonalCalendarsSettingsRow } from '@/components/personal-calendars/personal-calendars-settings-row';
import { ReminderSettingsRow } from '@/components/reminders/reminder-settings-row';
import { SchedulesSettingsRow } from '@/components/schedules/schedules-settings-row';
import { ProfileRow } from '@/components/settings/profile-row';
import { ThemeRow } from '@/components/settings/theme-row';
import { PlanButton } from '@/components/subscription/plan-button';
import { UsageCard } from '@/components/subscription/usage-card';
import { SyncSettingsRow } from '@/components/sync/sync-settings-row';
import { RowGroup } from '@/components/ui/card';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { WidgetSettingsRow } from '@/components/widget/widget-settings-row';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.More')}>
      <ScreenContent>
        <UsageCard action={<PlanButton />} />
        <Section title={t('settings.businessSection')}>
          <RowGroup>
            <SchedulesSettingsRow />
            <BookingSettingsRow />
            <ReminderSettingsRow />
            <AccountsSettingsRow />
            <TreesSettingsRow />
            <InsightsRow />
            <ReportsSettingsRow />
          </RowGroup>
        </Section>
        <Section title={t('settings.appSection')}>
          <RowGroup>
            <PersonalCalendarsSettingsRow />
            <CallsSettingsRow />
            <WidgetSettingsRow />
            <ContactSyncSettingsRow />
            <SyncSettingsRow />
            <DriveSettingsRow />
            <ThemeRow />
            <ProfileRow />
          </RowGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
