import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { STATUS_APPEARANCE } from '@/components/appointments/appointment-status-badge';
import { ConfirmedMark } from '@/components/reminders/confirmed-mark';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { DRAG_ACTIVATION_DELAY_MS } from '@/hooks/calendar/use-block-drag';
import { useIsOverLimit } from '@/hooks/subscription/use-is-over-limit';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { isOpenStatus } from '@/lib/appointments/status';
import { formatServiceNames, getAppointmentColor } from '@/lib/appointments/summary-text';
import type { CalendarDay } from '@/lib/calendar/calendar-days';
import { isConfirmed } from '@/lib/reminders/confirmation';

import { BLOCK_STYLE, BlockContent, type BlockFrame, BlockText } from './block-content';

/** The drag cancels the press when it activates, so the long press must fire first. */
const LONG_PRESS_DELAY_MS = DRAG_ACTIVATION_DELAY_MS - 50;

function PriceOrStatus({ appointment }: { appointment: AppointmentSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { status, price_minor, currency } = appointment;
  const { icon, color } = STATUS_APPEARANCE[status];
  const showsPrice = status === 'booked' || status === 'completed';
  return (
    <>
      {status === 'completed' && <Icon name={icon} color={color} size={14} />}
      <BlockText variant="badge" color={showsPrice ? 'text' : color} tabular={showsPrice}>
        {showsPrice ? formatMoney(price_minor, currency) : t(`appointments.statuses.${status}`)}
      </BlockText>
    </>
  );
}

interface AppointmentBlockViewProps extends BlockFrame {
  appointment: AppointmentSummary;
  day: CalendarDay;
  createGesture: () => PanGesture;
}

export function AppointmentBlockView({
  appointment,
  day,
  createGesture,
  top,
  left,
  width,
  height,
}: AppointmentBlockViewProps): ReactElement {
  // Built from numbers, so that the content of a block that has not moved stays memoized.
  const frame = { top, left, width, height };
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, getTint, isDark } = useTheme();
  const { formatDate, formatTimeRange } = useFormatter();
  const { id, status, clientName } = appointment;
  const overLimitLabel = useIsOverLimit(id) ? t('sync.rejections.over_limit.label') : null;
  const color = getAppointmentColor(appointment);
  const serviceNames = formatServiceNames(appointment);
  const isDraggable = isOpenStatus(status) && appointment.start_at >= day.start_at;
  const colorStyle: ViewStyle =
    status === 'pending_online'
      ? {
          borderWidth: 1,
          borderLeftWidth: 1,
          borderStyle: 'dashed',
          borderColor: color,
          backgroundColor: colors.surface,
        }
      : { borderLeftColor: color, backgroundColor: getTint(color, isDark ? 0.16 : 0.12) };
  const labelParts = [
    clientName,
    formatTimeRange(appointment),
    serviceNames,
    formatDate(day.date, 'weekdayMonthDay'),
    t(`appointments.statuses.${status}`),
    isConfirmed(appointment) && t('reminders.confirmed'),
    overLimitLabel,
  ];

  return (
    <GestureDetector gesture={createGesture().enabled(isDraggable)}>
      <Touchable
        accessibilityLabel={compact(labelParts).join(', ')}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={isDraggable ? () => void Haptics.impactAsync() : undefined}
        style={[BLOCK_STYLE, frame, colorStyle]}
      >
        <BlockContent
          frame={frame}
          title={clientName}
          leading={isConfirmed(appointment) && <ConfirmedMark />}
          interval={appointment}
          description={serviceNames}
          note={appointment.note}
          trailing={
            overLimitLabel ? (
              <BlockText variant="badge" color="warning">
                {overLimitLabel}
              </BlockText>
            ) : (
              <PriceOrStatus appointment={appointment} />
            )
          }
        />
      </Touchable>
    </GestureDetector>
  );
}
