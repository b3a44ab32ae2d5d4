import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSwitches } from '@/components/personal-calendars/calendar-switches';
import { RowGroup } from '@/components/ui/card';
import { PermissionBanner } from '@/components/ui/permission-banner';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { usePersonalCalendarAccess } from '@/hooks/personal-calendars/use-personal-calendar-access';

export function PersonalCalendarsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isEnabled, isDenied, setEnabled } = usePersonalCalendarAccess();
  return (
    <Screen title={t('personalCalendars.title')}>
      <ScreenContent>
        {isDenied && (
          <PermissionBanner
            icon="calendar-lock-outline"
            title={t('personalCalendars.denied.title')}
            message={t('personalCalendars.denied.message')}
          />
        )}
        <RowGroup>
          <SwitchRow
            icon="calendar-account-outline"
            title={t('personalCalendars.switchTitle')}
            description={t('personalCalendars.switchDescription')}
            value={isEnabled}
            onChange={setEnabled}
          />
        </RowGroup>
        {isEnabled && <CalendarSwitches />}
        <Text variant="caption" color="secondaryText">
          {t('personalCalendars.privacy')}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
