import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectChip } from '@/components/ui/select-chip';
import { usePeriod } from '@/hooks/finance/use-period';
import { useFormatter } from '@/hooks/use-formatter';
import { formatPeriod, PERIOD_PRESETS, type PeriodChoice } from '@/lib/finance/period';

import { CustomPeriodSheet } from './custom-period-sheet';

const PERIOD_OPTIONS = [...PERIOD_PRESETS, 'custom'] as const;

interface PeriodChipProps {
  value: PeriodChoice;
  onChange: (value: PeriodChoice) => void;
}

export function PeriodChip({ value, onChange }: PeriodChipProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const initialPeriod = usePeriod(value === 'allTime' ? 'thisMonth' : value);
  const isPreset = typeof value === 'string';
  return (
    <>
      <SelectChip<(typeof PERIOD_OPTIONS)[number]>
        title={t('finance.period')}
        icon="calendar-blank-outline"
        options={PERIOD_OPTIONS.map((name) => ({
          value: name,
          label: t(`finance.periods.${name}`),
        }))}
        value={isPreset ? value : 'custom'}
        valueText={isPreset ? undefined : formatPeriod(value, formatter)}
        onChange={(name) => (name === 'custom' ? setIsEditingDates(true) : onChange(name))}
      />
      {isEditingDates && (
        <CustomPeriodSheet
          initialPeriod={initialPeriod}
          onApply={onChange}
          onDismiss={() => setIsEditingDates(false)}
        />
      )}
    </>
  );
}
