import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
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
      <Row gap="sm" align="flex-start">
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
      </Row>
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
