import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/amount-line';
import { Card, Divider } from '@/components/ui/card';
import { Headline } from '@/components/ui/headline';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useProfile } from '@/hooks/use-profile';
import type { ServiceProfit } from '@/lib/insights/service-profit';

/** Shows how a service's profit per hour is calculated. */
export function ServiceProfitCard({ row }: { row: ServiceProfit }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDuration } = useFormatter();
  const currency = useProfile().base_currency;
  return (
    <Card>
      <Column>
        <Text variant="caption" color="secondaryText">
          {t('insights.services.title')}
        </Text>
        <Headline>{formatMoney(row.profitPerHourMinor, currency)}</Headline>
      </Column>
      <AmountLine
        label={t('insights.figures.revenue.title')}
        amount={formatMoney(row.revenueMinor, currency)}
      />
      <AmountLine
        label={t('insights.services.materials')}
        amount={formatMoney(-row.materialCostMinor, currency)}
      />
      <Divider />
      <AmountLine
        label={t('insights.services.profit')}
        amount={formatMoney(row.profitMinor, currency)}
      />
      <AmountLine
        label={t('insights.services.duration')}
        amount={formatDuration(row.durationMin)}
      />
    </Card>
  );
}
