import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountChip } from '@/components/finance/filters/account-chip';
import { PeriodChip } from '@/components/finance/filters/period-chip';
import { ScopeChip } from '@/components/finance/filters/scope-chip';
import { FinanceOverview } from '@/components/finance/finance-overview';
import { TransactionList } from '@/components/finance/transaction-list';
import { FilterBar } from '@/components/ui/filter-bar';
import { IconButton } from '@/components/ui/icon-button';
import { NoResults } from '@/components/ui/no-results';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { usePeriod } from '@/hooks/finance/use-period';
import { useFormatter } from '@/hooks/use-formatter';
import type { TransactionScope } from '@/lib/db/schema/finance';
import type { PeriodChoice } from '@/lib/finance/period';

export function FinanceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useFormatter();
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>('thisMonth');
  const [accountId, setAccountId] = useState<string>();
  const [scope, setScope] = useState<TransactionScope>();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDeferredValue(searchText?.trim());
  const filter = { period: usePeriod(periodChoice), accountId, scope };

  const actions = (
    <>
      <IconButton
        icon={searchText === null ? 'magnify' : 'close'}
        accessibilityLabel={t(searchText === null ? 'common.search' : 'finance.closeSearch')}
        onPress={() => setSearchText(searchText === null ? '' : null)}
      />
      <IconButton
        icon="chart-donut"
        accessibilityLabel={t('reports.title')}
        onPress={() => navigation.navigate('Reports', { periodChoice })}
      />
      <IconButton
        variant="primary"
        icon="plus"
        accessibilityLabel={t('finance.newTitle')}
        onPress={() => navigation.navigate('TransactionEditor')}
      />
    </>
  );
  const toolbar = (
    <>
      {searchText !== null && (
        <SearchField
          autoFocus
          placeholder={t('finance.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FilterBar>
        <PeriodChip value={periodChoice} onChange={setPeriodChoice} />
        <AccountChip value={accountId} onChange={setAccountId} />
        <ScopeChip value={scope} onChange={setScope} />
      </FilterBar>
    </>
  );
  const searchAllAction = {
    label: t('finance.searchAllTime'),
    onPress: () => setPeriodChoice('allTime'),
  };

  return (
    <Screen kind="tab" title={t('common.tabs.Finance')} actions={actions} toolbar={toolbar}>
      {query ? (
        <TransactionList
          filter={{ ...filter, search: { query, locale } }}
          emptyState={
            <NoResults
              query={query}
              onClear={() => setSearchText(null)}
              createAction={periodChoice === 'allTime' ? undefined : searchAllAction}
            />
          }
        />
      ) : (
        <FinanceOverview filter={filter} />
      )}
    </Screen>
  );
}
