import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { usePersonalCalendarAccess } from '@/hooks/personal-calendars/use-personal-calendar-access';

export function PersonalCalendarsSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled } = usePersonalCalendarAccess();
  return (
    <SettingsRow
      icon="calendar-account-outline"
      title={t('personalCalendars.title')}
      value={t(isEnabled ? 'common.on' : 'common.off')}
      onPress={() => navigation.navigate('PersonalCalendars')}
    />
  );
}
