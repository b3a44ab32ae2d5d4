import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { createStyles } from '@/hooks/use-theme';
import { addDays, getWeekStart, listDates, type PlainDate } from '@/lib/time/plain-date';

interface WeekStripProps {
  selectedDate: PlainDate;
  onSelect: (date: PlainDate) => void;
}

export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { formatDate, firstWeekday } = useFormatter();
  return (
    <Row>
      <IconButton
        variant="plain"
        icon="chevron-left"
        accessibilityLabel={t('calendar.previousWeek')}
        onPress={() => onSelect(addDays(selectedDate, -7))}
      />
      {listDates(getWeekStart(selectedDate, firstWeekday), 7).map((date) => (
        <Touchable
          key={date}
          accessibilityLabel={formatDate(date, 'full')}
          onPress={() => onSelect(date)}
          style={styles.day}
        >
          <Text variant="caption" color={date === today ? 'primary' : 'secondaryText'}>
            {formatDate(date, 'weekday')}
          </Text>
          <Column
            align="center"
            justify="center"
            style={[styles.number, date === selectedDate && styles.selected]}
          >
            <Text variant="rowTitle" color={date === selectedDate ? 'onPrimary' : 'text'} tabular>
              {Number(date.slice(8))}
            </Text>
          </Column>
        </Touchable>
      ))}
      <IconButton
        variant="plain"
        icon="chevron-right"
        accessibilityLabel={t('calendar.nextWeek')}
        onPress={() => onSelect(addDays(selectedDate, 7))}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center' },
  number: { width: 30, height: 30, borderRadius: RADIUS.full },
  selected: { backgroundColor: colors.primary },
}));
