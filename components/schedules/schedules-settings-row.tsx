import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useScheduleOptions } from '@/hooks/schedules/use-schedules';

export function SchedulesSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = useScheduleOptions();
  return (
    <SettingsRow
      icon="clock-outline"
      title={t('schedules.title')}
      value={options.length > 1 ? String(options.length) : options[0]?.label}
      onPress={() => navigation.navigate('Schedules')}
    />
  );
}
