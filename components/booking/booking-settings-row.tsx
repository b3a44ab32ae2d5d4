import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useBookingSettings } from '@/hooks/booking/use-booking-settings';

export function BookingSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useBookingSettings().data;
  return (
    <SettingsRow
      icon="web"
      title={t('booking.title')}
      value={settings && t(settings.enabled ? 'common.on' : 'common.off')}
      onPress={() => navigation.navigate('BookingSettings')}
    />
  );
}
