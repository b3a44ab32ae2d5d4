import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card-segment';
import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { GroupLabel } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useTransactions } from '@/hooks/finance/use-transactions';
import { useFormatter } from '@/hooks/use-formatter';
import { useRelativeDate } from '@/hooks/use-relative-date';
import { formatSignedMoney } from '@/lib/finance/signed-money';
import type { FinanceSummary } from '@/lib/finance/summary';
import type { TransactionFilter } from '@/lib/finance/transaction-list';
import type { PlainDate } from '@/lib/time/plain-date';

import { TransactionRow } from './transaction-row';

function DayLabel({ date, summary }: { date: PlainDate; summary?: FinanceSummary }): ReactElement {
  const formatter = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const day = summary?.days.find((totals) => totals.date === date);
  const netText =
    summary &&
    day &&
    formatSignedMoney(day.incomeMinor - day.expenseMinor, summary.currency, formatter);
  return (
    <View style={styles.dayLabel}>
      <GroupLabel title={formatRelativeDate(date)} detail={netText} />
    </View>
  );
}

interface TransactionListProps {
  filter: TransactionFilter;
  /** Supplies each day's net amount. */
  summary?: FinanceSummary;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function TransactionList({ filter, summary, ...props }: TransactionListProps): ReactElement {
  const query = useTransactions(filter);
  const rows = query.data?.map((entry, index, entries) => ({
    entry,
    isFirst: entries[index - 1]?.date !== entry.date,
    isLast: entries[index + 1]?.date !== entry.date,
  }));
  if (rows?.length === 0) return props.emptyState;
  return (
    <QueryView query={query}>
      {() => (
        <List
          data={rows}
          keyExtractor={({ entry }) => entry.id}
          getItemType={({ isFirst }) => (isFirst ? 'labeledRow' : 'row')}
          ListHeaderComponent={props.header}
          ItemSeparatorComponent={undefined}
          onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
          onEndReachedThreshold={2}
          renderItem={({ item: { entry, isFirst, isLast } }) => (
            <>
              {isFirst && <DayLabel date={entry.date} summary={summary} />}
              <CardSegment isFirst={isFirst} isLast={isLast}>
                <TransactionRow entry={entry} selection={filter.selection} />
              </CardSegment>
            </>
          )}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  dayLabel: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
