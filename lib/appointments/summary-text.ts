import { PALETTE } from '@/constants/theme';
import { t } from '@/lib/i18n';

import type { AppointmentSummary } from './queries';

/** Returns text such as "Haircut + Blow-dry", which is empty for an appointment without services. */
export function formatServiceNames({ service_ids, services }: AppointmentSummary): string {
  return service_ids
    .map((id) => services.find((service) => service.id === id))
    .map((service) => service?.name ?? t('appointments.deletedService'))
    .join(' + ');
}

export function getAppointmentColor({ services }: AppointmentSummary): string {
  return services[0]?.color ?? PALETTE.green;
}
