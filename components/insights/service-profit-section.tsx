import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, RowGroup } from '@/components/ui/card';
import { ColorDot } from '@/components/ui/color-dot';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { describeValue } from '@/lib/insights/figure-text';
import type { Insights } from '@/lib/insights/insights';
import type { ServiceProfit } from '@/lib/insights/service-profit';
import { toPlainSpaces } from '@/lib/text/plain-spaces';

import { ChangeLabel } from './change-label';

const MIN_NAME_WIDTH = 84;

function ServiceRow({ row, insights }: { row: ServiceProfit; insights: Insights }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { id: serviceId, name, color } = row.service;
  const { period, serviceProfits } = insights.current;
  const previousRow = insights.previous?.serviceProfits.find(
    ({ service }) => service.id === serviceId,
  );
  const { valueText, change } = describeValue(
    row.profitPerHourMinor,
    previousRow?.profitPerHourMinor,
    (amountMinor) => formatMoney(amountMinor, insights.currency),
  );
  const maxProfitMinor = Math.max(1, ...serviceProfits.map((other) => other.profitPerHourMinor));
  const profitText = t('insights.services.perHour', { amount: valueText });
  const visitsText = t('insights.services.visitCount', { count: row.visitCount });
  return (
    <Touchable
      accessibilityLabel={compact([name, profitText, visitsText, change?.text]).join(', ')}
      onPress={() => navigation.navigate('ServiceProfit', { serviceId, period })}
      style={styles.row}
    >
      <Row gap="sm">
        <ColorDot color={color} />
        <WrappingRow
          minTextWidth={MIN_NAME_WIDTH}
          trailing={
            <Text variant="rowTitle" tabular>
              {toPlainSpaces(valueText)}
            </Text>
          }
        >
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
        </WrappingRow>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <Column aria-hidden>
        <ProgressBar
          progress={row.profitPerHourMinor / maxProfitMinor}
          accessibilityLabel={profitText}
        />
      </Column>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="caption" color="secondaryText">
          {visitsText}
        </Text>
        {change && <ChangeLabel change={change} />}
      </Row>
    </Touchable>
  );
}

export function ServiceProfitSection({ insights }: { insights: Insights }): ReactElement {
  const { t } = useTranslation();
  const rows = insights.current.serviceProfits;
  return (
    <Section title={t('insights.services.title')}>
      <Text variant="caption" color="secondaryText">
        {t('insights.services.definition')}
      </Text>
      {rows.length > 0 ? (
        <RowGroup>
          {rows.map((row) => (
            <ServiceRow key={row.service.id} row={row} insights={insights} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text color="secondaryText">{t('insights.services.empty')}</Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
