import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewStyle } from 'react-native';

import { MINUTE_HEIGHT } from '@/constants/timeline';
import { useFormatter } from '@/hooks/use-formatter';
import { createStyles } from '@/hooks/use-theme';
import type { Span } from '@/lib/calendar/assign-lanes';
import {
  listCells,
  listHourOffsets,
  proposeBooking,
  type TimelineColumn,
} from '@/lib/calendar/timeline-layout';

function getSpanStyle(startMin: number, endMin: number): ViewStyle {
  const height = (endMin - startMin) * MINUTE_HEIGHT;
  return { position: 'absolute', left: 0, right: 0, top: startMin * MINUTE_HEIGHT, height };
}

interface BookingCellProps extends Span, ReturnType<typeof proposeBooking> {
  label: string;
}

/** Memoized, so that saving an appointment renders only the cells that it changes. */
const BookingCell = memo(function BookingCell({
  label,
  startMin,
  endMin,
  startAt,
  scheduleId,
}: BookingCellProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('AppointmentEditor', { startAt, scheduleId })}
      style={({ pressed }) => [getSpanStyle(startMin, endMin), pressed && styles.pressedCell]}
    />
  );
});

interface ColumnBackgroundProps {
  column: TimelineColumn;
  isOnlyColumn: boolean;
}

/** The working hours, the hour lines and the cells that start a booking. */
export function ColumnBackground({ column, isOnlyColumn }: ColumnBackgroundProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatWallTime } = useFormatter();
  const { day, axis } = column;
  const date = formatDate(day.date, 'weekdayMonthDay');
  return (
    <View style={styles.nonWorkingHours}>
      {day.workingIntervals.map(({ start_at, end_at }) => (
        <View
          key={start_at}
          style={[
            getSpanStyle(axis.toOffset(start_at), axis.toOffset(end_at)),
            styles.workingHours,
          ]}
        />
      ))}
      {listHourOffsets(axis).map((offset) => (
        <View key={offset} style={[getSpanStyle(offset, offset), styles.hourLine]} />
      ))}
      {!isOnlyColumn && <View style={styles.columnLine} />}
      {listCells(column).map((cell) => (
        <BookingCell
          key={cell.startMin}
          {...cell}
          {...proposeBooking(column, cell)}
          label={t('calendar.addAt', {
            time: formatWallTime(axis.toWallTime(cell.startMin)),
            date,
          })}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, getTint, isDark }) => ({
  nonWorkingHours: {
    flex: 1,
    backgroundColor: isDark ? colors.background : getTint(colors.secondaryText, 0.06),
  },
  workingHours: { backgroundColor: colors.surface },
  hourLine: { height: 1, backgroundColor: colors.border },
  columnLine: { flex: 1, width: 1, backgroundColor: colors.border },
  pressedCell: { backgroundColor: getTint(colors.primary) },
}));
