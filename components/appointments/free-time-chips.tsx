import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useCalendarQuery } from '@/hooks/calendar/use-calendar-query';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useRelativeDate } from '@/hooks/use-relative-date';
import type { Slot } from '@/lib/appointments/conflicts';
import { findFreeTimes, FREE_TIME_SEARCH_DAY_COUNT } from '@/lib/appointments/free-times';
import { getDurationMin, type Instant } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

interface ChipScrollerProps {
  starts: Instant[];
  selectedStart: Instant;
  onSelect: (start: Instant) => void;
}

/** Keeps the times nearest to `selectedStart` in view. */
function ChipScroller({ starts, selectedStart, onSelect }: ChipScrollerProps): ReactElement {
  const { formatTime } = useFormatter();
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const earlierCount = starts.filter((start) => start < selectedStart).length;
  const scrollX = (contentWidth * Math.max(0, earlierCount - 1)) / starts.length;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {starts.map((start) => (
        <Chip
          key={start}
          tonal
          label={formatTime(start)}
          selected={start === selectedStart}
          onPress={() => onSelect(start)}
        />
      ))}
    </ScrollView>
  );
}

interface FreeTimeChipsProps {
  slot: Slot;
  appointmentId?: string;
  onSelect: (start: Instant) => void;
}

export function FreeTimeChips({
  slot,
  appointmentId,
  onSelect,
}: FreeTimeChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate();
  const search = {
    scheduleId: slot.schedule_id,
    date: toWallClock(slot.start_at, useFormatter().timeZone).date,
    durationMin: getDurationMin(slot),
    now: useNow(),
    excludedId: appointmentId,
  };
  const { data: freeTimes } = useCalendarQuery(['freeTimes', search], (workspace) =>
    findFreeTimes(workspace, search),
  );

  if (freeTimes === undefined) return null;
  if (freeTimes === null) {
    return (
      <Text variant="caption" color="secondaryText">
        {t('appointments.noFreeTimes', { dayCount: FREE_TIME_SEARCH_DAY_COUNT })}
      </Text>
    );
  }
  return (
    <Field label={t('appointments.freeTimes', { date: formatRelativeDate(freeTimes.date) })}>
      <ChipScroller starts={freeTimes.starts} selectedStart={slot.start_at} onSelect={onSelect} />
    </Field>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
