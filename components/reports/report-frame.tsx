import type { Table } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSkeleton } from '@/components/charts/chart-skeleton';
import { PeriodChip } from '@/components/finance/filters/period-chip';
import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { FilterBar } from '@/components/ui/filter-bar';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SelectChip } from '@/components/ui/select-chip';
import { usePeriod } from '@/hooks/finance/use-period';
import { useRateDownload } from '@/hooks/rates/use-rates';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useProfile } from '@/hooks/use-profile';
import type { Db } from '@/lib/db/database';
import { RATE_TABLES } from '@/lib/db/schema/rates';
import { formatPeriod, type Period, type PeriodChoice } from '@/lib/finance/period';
import type { Printout, PrintoutTable } from '@/lib/printouts/printout';

import { ExportButton } from './export-button';
import type { ReportName } from './report-names';

/** A report with the options that produced it, which lag behind the chips while it reloads. */
export interface LoadedReport<Report> {
  report: Report;
  period: Period;
  currency: string;
}

export interface ReportProps {
  initialPeriod: PeriodChoice;
}

interface ReportFrameProps<Report> extends ReportProps {
  name: ReportName;
  sourceTables: Table[];
  loadReport: (db: Db, period: Period, currency: string) => Promise<Report>;
  buildExportTables: (report: Report, currency: string) => PrintoutTable[];
  /** A filter that `loadReport` applies. Its `label` keys the query and appears in exports. */
  filter?: { label: string; chip: ReactNode };
  tabs?: ReactNode;
  children: (loadedReport: LoadedReport<Report>) => ReactNode;
}

/** What every report has: a period, a base currency and an export. */
export function ReportFrame<Report>({
  name,
  filter,
  ...props
}: ReportFrameProps<Report>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [periodChoice, setPeriodChoice] = useState(props.initialPeriod);
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const baseCurrency = useProfile().base_currency;
  const currency = chosenCurrency ?? baseCurrency;
  const period = usePeriod(periodChoice);
  useRateDownload([currency]);
  const query = useLocalQuery({
    key: ['reports', name, period, currency, filter?.label],
    tables: [...props.sourceTables, ...RATE_TABLES],
    read: async (db) => ({
      period,
      currency,
      report: await props.loadReport(db, period, currency),
    }),
    keepsPreviousData: true,
  });
  const { data } = query;

  const buildPrintout = (loaded: LoadedReport<Report>): Printout => ({
    title: t(`reports.${name}.exportTitle`),
    details: compact([formatPeriod(loaded.period, formatter), filter?.label]),
    tables: props.buildExportTables(loaded.report, loaded.currency),
  });

  const toolbar = (
    <>
      <FilterBar>
        <PeriodChip value={periodChoice} onChange={setPeriodChoice} />
        <SelectChip
          title={t('common.currency')}
          icon="cash"
          options={CURRENCY_OPTIONS}
          value={currency}
          onChange={setChosenCurrency}
        />
        {filter?.chip}
      </FilterBar>
      {props.tabs}
    </>
  );
  return (
    <Screen
      title={t(`reports.${name}.title`)}
      actions={data && <ExportButton buildPrintout={() => buildPrintout(data)} />}
      toolbar={toolbar}
    >
      <QueryView query={query} skeleton={<ChartSkeleton />}>
        {props.children}
      </QueryView>
    </Screen>
  );
}
