import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { SettingsRow, SwitchRow } from '@/components/ui/settings-row';
import { useSchedules } from '@/hooks/schedules/use-schedules';
import { useServices } from '@/hooks/services/use-services';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { listOfferedServiceIds } from '@/lib/booking/settings';
import { type BookingSettings, bookingSettings } from '@/lib/db/schema/booking';

export function OfferSection({ settings }: { settings: BookingSettings }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings(bookingSettings);
  const services = useServices().data?.filter((service) => !service.archived) ?? [];
  const schedules = useSchedules().data?.filter((schedule) => !schedule.archived) ?? [];
  const serviceCounts = {
    offeredCount: listOfferedServiceIds(settings, services).length,
    totalCount: services.length,
  };

  return (
    <Section title={t('booking.offer.section')}>
      <RowGroup>
        <SettingsRow
          icon="tag-outline"
          title={t('booking.offer.services')}
          value={
            settings.service_ids
              ? t('booking.offer.serviceCount', serviceCounts)
              : t('booking.offer.all')
          }
          onPress={() => navigation.navigate('BookingServices')}
        />
        <OptionRow
          icon="clock-outline"
          title={t('booking.offer.schedule')}
          options={schedules.map(({ id, name }) => ({ value: id, label: name }))}
          value={settings.schedule_id}
          onChange={(schedule_id) => updateSettings({ schedule_id })}
        />
        <SwitchRow
          icon="calendar-lock-outline"
          title={t('booking.offer.blockOtherSchedules')}
          description={t('booking.offer.blockOtherSchedulesDescription')}
          value={settings.block_other_schedules}
          onChange={(block_other_schedules) => updateSettings({ block_other_schedules })}
        />
      </RowGroup>
    </Section>
  );
}
