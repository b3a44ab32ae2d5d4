import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { createStyles } from '@/hooks/use-theme';
import { APPOINTMENT_SUMMARY_TABLES, listAppointments } from '@/lib/appointments/queries';
import { assignColumns } from '@/lib/calendar/assign-columns';
import { addMinutes, getDurationMin, type Instant } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';
import { getDateInterval } from '@/lib/time/zoned-time';

import { AppointmentBlock } from './appointment-block';

const MINUTE_HEIGHT = 72 / 60;
const SLOT_DURATION_MIN = 30;
const LABEL_GUTTER_WIDTH = 68;

export function DayTimeline({ date }: { date: PlainDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { timeZone, formatTime } = useFormatter();
  const now = useNow();
  const scrollRef = useRef<ScrollView>(null);
  const day = getDateInterval(date, date, timeZone);
  const isToday = day.start_at <= now && now < day.end_at;
  const getTop = (end_at: Instant): number => getDurationMin({ ...day, end_at }) * MINUTE_HEIGHT;
  const initialTop = isToday ? getTop(addMinutes(now, -150)) : 8 * 60 * MINUTE_HEIGHT;
  const { data, error, refetch } = useLocalQuery({
    key: ['appointments', day],
    tables: APPOINTMENT_SUMMARY_TABLES,
    read: (db) => listAppointments(db, day),
  });

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <View style={styles.timeline}>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ y: initialTop, animated: false })}
      >
        {range(0, getDurationMin(day), SLOT_DURATION_MIN).map((offsetMin) => {
          const slotStart = addMinutes(day.start_at, offsetMin);
          return (
            <Touchable
              key={offsetMin}
              accessibilityLabel={t('calendar.addAt', { time: formatTime(slotStart) })}
              onPress={() => navigation.navigate('AppointmentEditor', { startAt: slotStart })}
              style={[styles.slot, offsetMin % 60 === 0 && styles.hourSlot]}
            >
              {offsetMin % 60 === 0 && (
                <Text variant="caption" color="secondaryText" align="right" style={styles.label}>
                  {formatTime(slotStart)}
                </Text>
              )}
            </Touchable>
          );
        })}
        <View style={styles.blocks}>
          {assignColumns(data ?? []).map(({ item, columnIndex, columnCount }) => (
            <AppointmentBlock
              key={item.id}
              appointment={item}
              frame={{
                top: getTop(item.start_at),
                height: getDurationMin(item) * MINUTE_HEIGHT,
                left: `${(100 * columnIndex) / columnCount}%`,
                width: `${100 / columnCount}%`,
              }}
            />
          ))}
          {isToday && <View style={[styles.nowLine, { top: getTop(now) }]} />}
        </View>
      </ScrollView>
      {data?.length === 0 && (
        <Card style={styles.emptyNotice}>
          <Text color="secondaryText">{t('calendar.empty')}</Text>
        </Card>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeline: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  slot: { height: SLOT_DURATION_MIN * MINUTE_HEIGHT, marginLeft: LABEL_GUTTER_WIDTH },
  hourSlot: { borderTopWidth: 1, borderColor: colors.border },
  label: {
    position: 'absolute',
    top: -9,
    left: -LABEL_GUTTER_WIDTH,
    width: LABEL_GUTTER_WIDTH - 6,
  },
  blocks: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LABEL_GUTTER_WIDTH,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
  nowLine: { height: 2, backgroundColor: colors.error, pointerEvents: 'none' },
  emptyNotice: {
    position: 'absolute',
    top: SPACING.lg,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
}));
