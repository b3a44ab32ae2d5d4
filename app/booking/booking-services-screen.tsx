import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceSwitches } from '@/components/booking/service-switches';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useBookingSettings } from '@/hooks/booking/use-booking-settings';
import { useServices } from '@/hooks/services/use-services';
import type { Service } from '@/lib/db/schema/services';

export function BookingServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settingsQuery = useBookingSettings();

  function renderServices(allServices: Service[]): ReactElement {
    const services = allServices.filter((service) => !service.archived);
    if (services.length === 0) {
      return (
        <EmptyState
          icon="tag-outline"
          title={t('booking.offer.emptyTitle')}
          message={t('booking.offer.emptyMessage')}
          action={{
            icon: 'plus',
            label: t('booking.problems.noServices.action'),
            onPress: () => navigation.navigate('ServiceEditor'),
          }}
        />
      );
    }
    return (
      <QueryView query={settingsQuery}>
        {(settings) => <ServiceSwitches settings={settings} services={services} />}
      </QueryView>
    );
  }

  return (
    <Screen title={t('booking.offer.section')}>
      <QueryView query={useServices()}>{renderServices}</QueryView>
    </Screen>
  );
}
