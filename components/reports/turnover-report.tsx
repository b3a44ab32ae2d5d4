import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-formatter';
import { buildTurnoverTables } from '@/lib/printouts/report-tables';
import {
  listTurnoverQuantities,
  listUnconvertedClosings,
} from '@/lib/reports/roll-forward-columns';
import { STOCK_TABLES } from '@/lib/stock/products';
import { formatQuantity } from '@/lib/stock/quantity';
import { getTurnoverReport } from '@/lib/stock/turnover-report';

import { ReportFrame, type ReportProps } from './report-frame';
import { ReportList } from './report-list';
import { RollForwardChart, RollForwardRow } from './roll-forward-figures';

export function TurnoverReport({ initialPeriod }: ReportProps): ReactElement {
  const navigation = useNavigation();
  const { locale } = useFormatter();
  return (
    <ReportFrame
      name="turnover"
      initialPeriod={initialPeriod}
      sourceTables={STOCK_TABLES}
      loadReport={getTurnoverReport}
      buildExportTables={buildTurnoverTables}
    >
      {({ report, period, currency }) => (
        <ReportList
          name="turnover"
          currency={currency}
          unconvertedAmounts={listUnconvertedClosings(report)}
          chart={<RollForwardChart name="turnover" amounts={report.totals} />}
          rows={report.rows}
          renderRow={(row) => (
            <RollForwardRow
              name="turnover"
              title={row.product.name}
              amounts={row}
              quantityTexts={listTurnoverQuantities(row).map((qtyMilli) =>
                formatQuantity(qtyMilli, row.product.unit, locale),
              )}
              onPress={() =>
                navigation.navigate('ProductCard', { productId: row.product.id, period })
              }
            />
          )}
        />
      )}
    </ReportFrame>
  );
}
