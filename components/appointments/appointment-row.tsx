import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OverLimitBadge } from '@/components/subscription/over-limit-notice';
import { Card } from '@/components/ui/card';
import { ColorEdge } from '@/components/ui/color-edge';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useCardLineLength } from '@/hooks/use-card-line-length';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { formatServiceNames, getAppointmentColor } from '@/lib/appointments/summary-text';
import { getAppointmentFee } from '@/lib/balances/appointment-postings';
import { isConfirmed } from '@/lib/reminders/confirmation';
import { getDurationMin } from '@/lib/time/instant';
import { isSameYear } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

import { STATUS_APPEARANCE } from './appointment-status-badge';
import { RowTime } from './row-time';

/** The characters of a line that the time and the title need beside the price. */
const MIN_TIME_AND_TITLE_LENGTH = 24;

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
  const getLineLength = useCardLineLength();
  const { id, status } = appointment;
  const { date, time } = toWallClock(appointment.start_at, formatter.timeZone);
  const isCurrentYear = isSameYear(date, useToday());
  const dateText = formatter.formatDate(date, isCurrentYear ? 'monthDay' : 'medium');
  const timeText = formatter.formatWallTime(time);
  const durationText = formatter.formatDuration(getDurationMin(appointment));
  const priceMinor = getAppointmentFee(appointment) || appointment.price_minor;
  const priceText = formatter.formatMoney(priceMinor, appointment.currency);
  const hasConfirmation = isConfirmed(appointment);
  const statusText = t(hasConfirmation ? 'reminders.confirmed' : `appointments.statuses.${status}`);
  const serviceNames = formatServiceNames(appointment);
  const title = showsClient
    ? appointment.clientName
    : serviceNames || t('appointments.detailTitle');
  const subtitle = showsClient ? serviceNames : appointment.note;
  const labelParts = [title, showsDate && dateText, timeText, subtitle, priceText, statusText];

  const pressProps = {
    accessibilityLabel: compact(labelParts).join(', '),
    onPress: () => navigation.navigate('AppointmentDetail', { appointmentId: id }),
  };
  const color = getAppointmentColor(appointment);
  const fitsColumns = getLineLength('rowTitle') - priceText.length >= MIN_TIME_AND_TITLE_LENGTH;
  const [startText, startCaption] = showsDate ? [dateText, timeText] : [timeText, durationText];
  const priceAndStatus = (
    <>
      <Text variant="rowTitle" tabular>
        {priceText}
      </Text>
      {(status !== 'booked' || hasConfirmation) && (
        <Text variant="badge" color={STATUS_APPEARANCE[status].color}>
          {statusText}
        </Text>
      )}
      <OverLimitBadge rowId={id} />
    </>
  );

  if (fitsColumns) {
    return (
      <ListRow
        {...pressProps}
        title={title}
        subtitle={subtitle}
        edgeColor={color}
        leading={<RowTime isDate={showsDate} text={startText} caption={startCaption} />}
        trailing={<Column align="flex-end">{priceAndStatus}</Column>}
      />
    );
  }
  return (
    <Touchable {...pressProps}>
      <Card style={styles.stackedCard}>
        <ColorEdge color={color} />
        <Text
          variant="caption"
          color="secondaryText"
          tabular
        >{`${startText} · ${startCaption}`}</Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        <Row wrap gap="xs" justify="space-between">
          {priceAndStatus}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stackedCard: { gap: 2, paddingVertical: SPACING.md, overflow: 'hidden' },
});
