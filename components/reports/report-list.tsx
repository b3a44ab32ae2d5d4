import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnconvertedBanner } from '@/components/rates/unconverted-banner';
import { CardSegment } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListHeader } from '@/components/ui/list-header';
import { ScreenContent } from '@/components/ui/screen';
import { GroupLabel } from '@/components/ui/section';
import type { Money } from '@/lib/money/money';

import { REPORT_ICONS, type ReportName } from './report-names';

interface ReportListProps<Row> {
  name: ReportName;
  chart: ReactNode;
  currency: string;
  unconvertedAmounts: Money[];
  rows: Row[];
  renderRow: (row: Row, index: number) => ReactNode;
  /** A nested row has no divider above it. */
  isNested?: (row: Row) => boolean;
}

export function ReportList<Row>({ name, rows, ...props }: ReportListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const banner = (
    <UnconvertedBanner amounts={props.unconvertedAmounts} baseCurrency={props.currency} />
  );
  if (rows.length === 0) {
    return (
      <ScreenContent>
        {banner}
        {props.unconvertedAmounts.length === 0 && (
          <EmptyState
            icon={REPORT_ICONS[name]}
            title={t('reports.emptyTitle')}
            message={t(`reports.${name}.emptyMessage`)}
          />
        )}
      </ScreenContent>
    );
  }
  return (
    <List
      data={rows}
      ItemSeparatorComponent={undefined}
      ListHeaderComponent={
        <ListHeader>
          {banner}
          {props.chart}
          <GroupLabel title={t(`reports.${name}.rowsTitle`)} />
        </ListHeader>
      }
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          hidesDivider={props.isNested?.(item)}
        >
          {props.renderRow(item, index)}
        </CardSegment>
      )}
    />
  );
}
