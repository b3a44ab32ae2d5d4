import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverLimitBadge } from '@/components/subscription/over-limit-notice';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { formatServiceNames, getAppointmentColor } from '@/lib/appointments/summary-text';
import { isConfirmed } from '@/lib/reminders/confirmation';
import { getDurationMin } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

import { STATUS_APPEARANCE } from './appointment-status-badge';
import { RowTime } from './row-time';

interface AppointmentRowProps {
  appointment: AppointmentSummary;
  /** Leads with the date and time instead of the time and duration. */
  showsDate?: boolean;
  /** When false, the services are the title, as in one client's history. */
  showsClient?: boolean;
}

/** A list row that opens the appointment's detail. */
export function AppointmentRow({
  appointment,
  showsDate = false,
  showsClient = true,
}: AppointmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, status } = appointment;
  const { date, time } = toWallClock(appointment.start_at, formatter.timeZone);
  const isCurrentYear = date.startsWith(useToday().slice(0, 4));
  const dateText = formatter.formatDate(date, isCurrentYear ? 'monthDay' : 'medium');
  const timeText = formatter.formatWallTime(time);
  const durationText = formatter.formatDuration(getDurationMin(appointment));
  const priceText = formatter.formatMoney(appointment.price_minor, appointment.currency);
  const hasConfirmation = isConfirmed(appointment);
  const statusText = t(hasConfirmation ? 'reminders.confirmed' : `appointments.statuses.${status}`);
  const serviceNames = formatServiceNames(appointment);
  const title = showsClient
    ? appointment.clientName
    : serviceNames || t('appointments.detailTitle');
  const subtitle = showsClient ? serviceNames : appointment.note;
  const labelParts = [title, showsDate && dateText, timeText, subtitle, priceText, statusText];

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      edgeColor={getAppointmentColor(appointment)}
      leading={
        <RowTime
          isDate={showsDate}
          text={showsDate ? dateText : timeText}
          caption={showsDate ? timeText : durationText}
        />
      }
      trailing={
        <Column align="flex-end" style={{ maxWidth: '35%' }}>
          <Text variant="rowTitle" align="right" tabular>
            {priceText}
          </Text>
          {(status !== 'booked' || hasConfirmation) && (
            <Text variant="badge" align="right" color={STATUS_APPEARANCE[status].color}>
              {statusText}
            </Text>
          )}
          <OverLimitBadge rowId={id} />
        </Column>
      }
      accessibilityLabel={compact(labelParts).join(', ')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
    />
  );
}
