import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { useFormatter } from '@/hooks/use-formatter';
import { formatPeriod, type Period } from '@/lib/finance/period';

interface ClearPeriodChipProps {
  period: Period;
  onClear: () => void;
}

/** Shows the report period that filters a list, and removes the filter when pressed. */
export function ClearPeriodChip({ period, onClear }: ClearPeriodChipProps): ReactElement {
  const { t } = useTranslation();
  const label = formatPeriod(period, useFormatter());
  return (
    <Row>
      <Chip
        tonal
        icon="close"
        label={label}
        accessibilityLabel={t('stock.clearPeriod', { period: label })}
        onPress={onClear}
      />
    </Row>
  );
}
