import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FieldRow } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import type { Period } from '@/lib/finance/period';

interface CustomPeriodSheetProps {
  initialPeriod: Period;
  onApply: (period: Period) => void;
  onDismiss: () => void;
}

export function CustomPeriodSheet({ onDismiss, ...props }: CustomPeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const [startDate, setStartDate] = useState(props.initialPeriod.startDate);
  const [endDate, setEndDate] = useState(props.initialPeriod.endDate);
  const isReversed = endDate < startDate;
  return (
    <Sheet title={t('finance.periods.custom')} onDismiss={onDismiss}>
      <FieldRow>
        <DateTimeField
          fill
          mode="date"
          label={t('finance.startDate')}
          value={startDate}
          onChange={setStartDate}
        />
        <DateTimeField
          fill
          mode="date"
          label={t('finance.endDate')}
          value={endDate}
          onChange={setEndDate}
          error={isReversed ? t('finance.errors.reversedPeriod') : undefined}
        />
      </FieldRow>
      <Button
        label={t('finance.applyPeriod')}
        disabled={isReversed}
        onPress={() => {
          props.onApply({ startDate, endDate });
          onDismiss();
        }}
      />
    </Sheet>
  );
}
