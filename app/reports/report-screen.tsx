import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BreakdownReport } from '@/components/reports/breakdown-report';
import { ProductSalesReport } from '@/components/reports/product-sales-report';
import { ProfitReport } from '@/components/reports/profit-report';
import type { ReportName } from '@/components/reports/report-names';
import { SettlementsReport } from '@/components/reports/settlements-report';
import { TurnoverReport } from '@/components/reports/turnover-report';
import type { PeriodChoice } from '@/lib/finance/period';

type Props = StaticScreenProps<{ name: ReportName; periodChoice: PeriodChoice }>;

export function ReportScreen({ route }: Props): ReactElement {
  const { name, periodChoice } = route.params;
  switch (name) {
    case 'profit':
      return <ProfitReport initialPeriod={periodChoice} />;
    case 'productSales':
      return <ProductSalesReport initialPeriod={periodChoice} />;
    case 'turnover':
      return <TurnoverReport initialPeriod={periodChoice} />;
    case 'settlements':
      return <SettlementsReport initialPeriod={periodChoice} />;
    default:
      return <BreakdownReport dimension={name} initialPeriod={periodChoice} />;
  }
}
