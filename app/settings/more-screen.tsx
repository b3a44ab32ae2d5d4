import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonalCalendarsSettingsRow } from '@/components/personal-calendars/personal-calendars-settings-row';
import { SchedulesSettingsRow } from '@/components/schedules/schedules-settings-row';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { UsageCard } from '@/components/subscription/usage-card';
import { SyncSettingsRow } from '@/components/sync/sync-settings-row';
import { RowGroup } from '@/components/ui/card';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.More')}>
      <ScreenContent>
        <UsageCard />
        <Section title={t('settings.businessSection')}>
          <RowGroup>
            <SchedulesSettingsRow />
          </RowGroup>
        </Section>
        <Section title={t('settings.appSection')}>
          <RowGroup>
            <PersonalCalendarsSettingsRow />
            <SyncSettingsRow />
            <SignOutRow />
          </RowGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
