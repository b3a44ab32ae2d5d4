import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewStyle } from 'react-native';

import { MINUTE_HEIGHT } from '@/constants/timeline';
import { useFormatter } from '@/hooks/use-formatter';
import { createStyles } from '@/hooks/use-theme';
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

interface ColumnBackgroundProps {
  column: TimelineColumn;
  isOnlyColumn: boolean;
}

/** The working hours, the hour lines and the cells that start a booking. */
export function ColumnBackground({ column, isOnlyColumn }: ColumnBackgroundProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        <Pressable
          key={cell.startMin}
          role="button"
          aria-label={t('calendar.addAt', {
            time: formatWallTime(axis.toWallTime(cell.startMin)),
            date,
          })}
          onPress={() => navigation.navigate('AppointmentEditor', proposeBooking(column, cell))}
          style={({ pressed }) => [
            getSpanStyle(cell.startMin, cell.endMin),
            pressed && styles.pressedCell,
          ]}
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
