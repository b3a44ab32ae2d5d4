import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScopeChip } from '@/components/finance/filters/scope-chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { CategoryKind, TransactionScope } from '@/lib/db/schema/finance';
import { TOTALS_TABLES } from '@/lib/finance/split-totals';
import { buildBreakdownTables } from '@/lib/printouts/report-tables';
import { getBreakdownReport } from '@/lib/reports/breakdown-report';
import { type Dimension, DIMENSION_TABLES } from '@/lib/trees/queries';

import { BreakdownList } from './breakdown-list';
import { ReportFrame, type ReportProps } from './report-frame';

const KINDS = ['income', 'expense'] as const;

export function BreakdownReport({
  dimension,
  initialPeriod,
}: ReportProps & { dimension: Dimension }): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CategoryKind>('income');
  const [scope, setScope] = useState<TransactionScope | undefined>('business');
  return (
    <ReportFrame
      name={dimension}
      initialPeriod={initialPeriod}
      sourceTables={[...TOTALS_TABLES, DIMENSION_TABLES[dimension]]}
      loadReport={(db, period, currency) =>
        getBreakdownReport(db, { period, scope }, currency, dimension)
      }
      buildExportTables={buildBreakdownTables}
      filter={{
        label: t(`finance.scopes.${scope ?? 'all'}`),
        chip: <ScopeChip value={scope} onChange={setScope} />,
      }}
      tabs={
        <SegmentedControl
          options={KINDS.map((value) => ({ value, label: t(`finance.types.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      }
    >
      {({ report, period, currency }) => (
        <BreakdownList
          key={kind}
          breakdown={report[kind]}
          kind={kind}
          dimension={dimension}
          filter={{ period, scope }}
          currency={currency}
        />
      )}
    </ReportFrame>
  );
}
