import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { createStyles } from '@/hooks/use-theme';
import { formatWeekday, listWeekdays } from '@/lib/schedules/hours-text';

interface WeekdayFieldProps {
  weekdays: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ weekdays, error, onChange }: WeekdayFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  return (
    <Field label={t('recurrence.weekdays')} error={error}>
      <Row gap="xs">
        {listWeekdays(formatter.firstWeekday).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityLabel={formatWeekday(weekday, 'weekdayLong', formatter)}
              hitSlop={SPACING.xs / 2}
              onPress={() => onChange(xor(weekdays, [weekday]))}
              style={[styles.weekday, isSelected && styles.selected]}
            >
              <Text variant="control" color={isSelected ? 'onPrimary' : 'text'}>
                {formatWeekday(weekday, 'weekdayNarrow', formatter)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  weekday: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
