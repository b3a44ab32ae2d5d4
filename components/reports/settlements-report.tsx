import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BALANCE_TABLES } from '@/lib/balances/balances';
import { getSettlementsReport } from '@/lib/balances/settlements-report';
import { clients } from '@/lib/db/schema/clients';
import { buildSettlementsTables } from '@/lib/printouts/report-tables';
import { getSettlementTitle, listUnconvertedClosings } from '@/lib/reports/roll-forward-columns';

import { ReportFrame, type ReportProps } from './report-frame';
import { ReportList } from './report-list';
import { RollForwardChart, RollForwardRow } from './roll-forward-figures';

export function SettlementsReport({ initialPeriod }: ReportProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ReportFrame
      name="settlements"
      initialPeriod={initialPeriod}
      sourceTables={[...BALANCE_TABLES, clients]}
      loadReport={getSettlementsReport}
      buildExportTables={buildSettlementsTables}
    >
      {({ report, period, currency }) => (
        <ReportList
          name="settlements"
          currency={currency}
          unconvertedAmounts={listUnconvertedClosings(report)}
          chart={<RollForwardChart name="settlements" amounts={report.totals} />}
          rows={report.rows}
          renderRow={(row) => (
            <RollForwardRow
              name="settlements"
              title={getSettlementTitle(row)}
              amounts={row}
              onPress={() =>
                navigation.navigate('ClientStatement', { clientId: row.clientId, period })
              }
            />
          )}
        />
      )}
    </ReportFrame>
  );
}
