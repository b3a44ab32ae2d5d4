import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DonutChartCard, getSliceColor } from '@/components/charts/donut-chart-card';
import { ColorDot } from '@/components/ui/color-dot';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { buildProductSalesTables } from '@/lib/printouts/report-tables';
import { STOCK_TABLES } from '@/lib/stock/products';
import { formatQuantity } from '@/lib/stock/quantity';
import {
  getProductSalesReport,
  type ProductSalesRow,
  type SalesReport,
} from '@/lib/stock/sales-report';

import { type LoadedReport, ReportFrame, type ReportProps } from './report-frame';
import { ReportList } from './report-list';

function ProductSalesList({
  report,
  period,
  currency,
}: LoadedReport<SalesReport<ProductSalesRow>>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, locale } = useFormatter();
  const entries = report.rows.map((row) => ({
    name: row.product.name,
    amountMinor: row.revenueMinor,
  }));
  return (
    <ReportList
      name="productSales"
      currency={currency}
      unconvertedAmounts={report.unconvertedAmounts}
      chart={
        <DonutChartCard
          title={t('reports.totals.sales')}
          entries={entries}
          period={period}
          currency={currency}
        />
      }
      rows={report.rows}
      renderRow={({ product, qtyMilli, revenueMinor, profitMinor }, index) => (
        <ListRow
          plain
          leading={<ColorDot color={getSliceColor(index)} />}
          title={product.name}
          subtitle={formatQuantity(qtyMilli, product.unit, locale)}
          amount={formatMoney(revenueMinor, currency)}
          amountCaption={t('reports.productSales.profit', {
            amount: formatMoney(profitMinor, currency),
          })}
          onPress={() => navigation.navigate('ProductCard', { productId: product.id, period })}
        />
      )}
    />
  );
}

export function ProductSalesReport({ initialPeriod }: ReportProps): ReactElement {
  return (
    <ReportFrame
      name="productSales"
      initialPeriod={initialPeriod}
      sourceTables={STOCK_TABLES}
      loadReport={getProductSalesReport}
      buildExportTables={buildProductSalesTables}
    >
      {(loaded) => <ProductSalesList {...loaded} />}
    </ReportFrame>
  );
}
