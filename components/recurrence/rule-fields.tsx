import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeField } from '@/components/ui/date-time-field';
import { FieldRow } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import {
  type RecurrenceErrors,
  type RecurrenceFormValues,
  resolveDefaults,
} from '@/lib/recurrence/recurrence-form';
import { getDayOfMonth, type PlainDate } from '@/lib/time/plain-date';

import { WeekdayField } from './weekday-field';

const FREQUENCIES = ['weekly', 'monthly'] as const;
const END_KINDS = ['count', 'date'] as const;
const SHORTEST_MONTH_LENGTH = 28;

interface RuleFieldsProps {
  values: RecurrenceFormValues;
  errors: RecurrenceErrors;
  startDate: PlainDate;
  onChange: (changes: Partial<RecurrenceFormValues>) => void;
}

export function RuleFields({
  errors,
  startDate,
  onChange,
  ...props
}: RuleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const values = resolveDefaults(props.values, startDate);
  const day = getDayOfMonth(startDate);

  return (
    <Column gap="md" style={styles.fields}>
      <SegmentedControl
        options={FREQUENCIES.map((value) => ({ value, label: t(`recurrence.${value}`) }))}
        value={values.frequency}
        onChange={(frequency) => onChange({ frequency })}
      />
      {values.frequency === 'weekly' ? (
        <>
          <TextField
            label={t('recurrence.weekInterval')}
            suffix={t('recurrence.weekUnit', { count: Number(values.weekInterval) })}
            inputMode="numeric"
            selectTextOnFocus
            value={values.weekInterval}
            error={errors.weekInterval}
            onChangeText={(weekInterval) => onChange({ weekInterval })}
          />
          <WeekdayField
            weekdays={values.weekdays}
            error={errors.weekdays}
            onChange={(weekdays) => onChange({ weekdays })}
          />
        </>
      ) : (
        <Text color="secondaryText">
          {t(day > SHORTEST_MONTH_LENGTH ? 'recurrence.lateMonthDay' : 'recurrence.monthDay', {
            day,
          })}
        </Text>
      )}
      <FieldRow>
        <SelectField
          fill
          label={t('recurrence.endKind')}
          options={END_KINDS.map((value) => ({ value, label: t(`recurrence.endKinds.${value}`) }))}
          value={values.endKind}
          onChange={(endKind) => onChange({ endKind })}
        />
        {values.endKind === 'count' ? (
          <TextField
            fill
            label={t('recurrence.count')}
            inputMode="numeric"
            selectTextOnFocus
            value={values.count}
            error={errors.count}
            onChangeText={(count) => onChange({ count })}
          />
        ) : (
          <DateTimeField
            fill
            mode="date"
            label={t('recurrence.endDate')}
            value={values.endDate}
            error={errors.endDate}
            onChange={(endDate) => onChange({ endDate })}
          />
        )}
      </FieldRow>
    </Column>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: SPACING.lg } });
