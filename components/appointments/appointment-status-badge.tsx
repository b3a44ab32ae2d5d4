import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import type { AppointmentStatus } from '@/lib/db/schema/appointments';

export const STATUS_APPEARANCE: Record<AppointmentStatus, { icon: IconName; color: ColorName }> = {
  booked: { icon: 'calendar-check-outline', color: 'primary' },
  pending_online: { icon: 'clock-outline', color: 'warning' },
  completed: { icon: 'check-circle', color: 'success' },
  no_show: { icon: 'account-off-outline', color: 'error' },
  cancelled: { icon: 'close-circle-outline', color: 'secondaryText' },
};

export function AppointmentStatusBadge({ status }: { status: AppointmentStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_APPEARANCE[status]} label={t(`appointments.statuses.${status}`)} />;
}
