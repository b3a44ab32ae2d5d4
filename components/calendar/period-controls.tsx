import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/use-dependencies';
import { useFormatter } from '@/hooks/use-formatter';
import { useGutter } from '@/hooks/use-gutter';
import { useToday } from '@/hooks/use-now';
import { createStyles } from '@/hooks/use-theme';
import { addPeriods, type CalendarView, getPeriodStart } from '@/lib/calendar/periods';
import type { PlainDate } from '@/lib/time/plain-date';

interface PeriodControlsProps {
  view: CalendarView;
  date: PlainDate;
  onChange: (date: PlainDate) => void;
  onToday: () => void;
}

/** Previous, next, any date and today, in a bar below the calendar, within reach of the thumb. */
export function PeriodControls({
  view,
  date,
  onChange,
  onToday,
}: PeriodControlsProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { firstWeekday } = useFormatter();
  const styles = useStyles();
  const paddingHorizontal = useGutter() - SPACING.xs;
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showsToday =
    getPeriodStart(date, view, firstWeekday) === getPeriodStart(today, view, firstWeekday);

  return (
    <Row gap="sm" style={[styles.controls, { paddingHorizontal }]}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        accessibilityLabel={t(`calendar.previous.${view}`)}
        onPress={() => onChange(addPeriods(date, view, -1))}
      />
      <IconButton
        variant="plain"
        color="primary"
        icon="calendar-month-outline"
        accessibilityLabel={t('calendar.goToDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      <IconButton
        variant="plain"
        icon="chevron-right"
        accessibilityLabel={t(`calendar.next.${view}`)}
        onPress={() => onChange(addPeriods(date, view, 1))}
      />
      {!showsToday && (
        <Button compact variant="tonal" label={t('common.today')} onPress={onToday} />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('calendar.goToDate')}
          value={date}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(newDate) => {
            setIsPickerOpen(false);
            onChange(newDate);
          }}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
