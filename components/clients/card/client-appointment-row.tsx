import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppointmentStatusBadge } from '@/components/appointments/appointment-status-badge';
import { OverLimitBadge } from '@/components/subscription/over-limit-notice';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useRelativeDate } from '@/hooks/use-relative-date';
import { formatServiceNames, getAppointmentColor } from '@/lib/appointments/summary-text';
import { canChargeFee, getAppointmentFee } from '@/lib/balances/appointment-postings';
import type { ClientAppointment } from '@/lib/clients/history';
import { toWallClock } from '@/lib/time/zoned-time';

export function ClientAppointmentRow({
  appointment,
}: {
  appointment: ClientAppointment;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatWallTime, timeZone } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { id, status, group } = appointment;
  const { date, time } = toWallClock(appointment.start_at, timeZone);
  const title = formatServiceNames(appointment) || t('appointments.detailTitle');
  const day = formatRelativeDate(date);
  const subtitle = group === 'upcoming' ? `${day}, ${formatWallTime(time)}` : day;
  const feeMinor = getAppointmentFee(appointment);
  const price = formatMoney(feeMinor || appointment.price_minor, appointment.currency);
  const isUncharged = canChargeFee(appointment) && feeMinor === 0;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      edgeColor={getAppointmentColor(appointment)}
      trailing={
        <>
          <OverLimitBadge rowId={id} />
          <AppointmentStatusBadge status={status} />
          <Text
            tabular
            variant={isUncharged ? 'input' : 'rowTitle'}
            color={isUncharged ? 'secondaryText' : 'text'}
            align="right"
            style={[styles.price, isUncharged && styles.unchargedPrice]}
          >
            {price}
          </Text>
        </>
      }
      accessibilityLabel={[title, subtitle, t(`appointments.statuses.${status}`), price].join(', ')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
    />
  );
}

const styles = StyleSheet.create({
  price: { minWidth: 64 },
  unchargedPrice: { textDecorationLine: 'line-through' },
});
