import { type ReactElement, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RevealFieldContext } from '@/components/ui/form-scroll-view';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { WorkingInterval } from '@/lib/db/schema/schedules';
import { END_OF_DAY, proposeNextInterval } from '@/lib/schedules/day-hours';
import { formatHours } from '@/lib/schedules/hours-text';

import { TimeButton } from './time-button';

interface HoursInputProps {
  /** Names the controls for a screen reader, as in "Monday start". */
  name: string;
  hours: WorkingInterval[];
  error?: string;
  onChange: (hours: WorkingInterval[]) => void;
}

/** Edits one day's working intervals. */
export function HoursInput({ name, hours, error, onChange }: HoursInputProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const viewRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  const nextInterval = proposeNextInterval(hours);

  useEffect(() => {
    if (error && viewRef.current) revealField?.(viewRef.current);
  }, [error, revealField]);

  function updateInterval(changedIndex: number, changes: Partial<WorkingInterval>): void {
    onChange(
      hours.map((interval, index) =>
        index === changedIndex ? { ...interval, ...changes } : interval,
      ),
    );
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.rows}>
      {hours.map((interval, index) => (
        <Row key={index} gap="sm">
          <TimeButton
            label={t('schedules.startOf', { name })}
            value={interval.start}
            onChange={(start) => updateInterval(index, { start })}
          />
          <Text color="secondaryText">–</Text>
          <TimeButton
            label={t('schedules.endOf', { name })}
            value={interval.end}
            isInvalid={interval.end <= interval.start}
            onChange={(end) => updateInterval(index, { end: end === '00:00' ? END_OF_DAY : end })}
          />
          {index === 0 ? (
            <IconButton
              icon="plus"
              color="primary"
              accessibilityLabel={t('schedules.addHours', { name })}
              disabled={!nextInterval}
              onPress={() => nextInterval && onChange([...hours, nextInterval])}
            />
          ) : (
            <IconButton
              icon="minus"
              accessibilityLabel={t('schedules.removeHours', {
                name,
                hours: formatHours([interval], formatter),
              })}
              onPress={() =>
                onChange(hours.filter((_interval, otherIndex) => otherIndex !== index))
              }
            />
          )}
        </Row>
      ))}
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
