import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/components/appointments/appointment-row';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { FilterBar } from '@/components/ui/filter-bar';
import { List } from '@/components/ui/list';
import { NoResults } from '@/components/ui/no-results';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import {
  useAppointmentSearch,
  useAwaitingOutcomeCount,
} from '@/hooks/appointments/use-appointment-search';
import { SEARCH_FILTERS, type SearchFilter } from '@/lib/appointments/search';

export function AppointmentSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  const { query: resultsQuery, loadMore } = useAppointmentSearch(query, filter);
  const awaitingCount = useAwaitingOutcomeCount();

  const toolbar = (
    <>
      <SearchField
        autoFocus
        placeholder={t('appointments.search.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      <FilterBar>
        {SEARCH_FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(`appointments.search.filters.${value}`)}
            count={value === 'awaitingOutcome' && awaitingCount > 0 ? awaitingCount : undefined}
            selected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </FilterBar>
    </>
  );
  const emptyState = query.trim() ? (
    <NoResults query={query} onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon={filter === 'awaitingOutcome' ? 'check-all' : 'calendar-search'}
      title={t(`appointments.search.empty.${filter}.title`)}
      message={t(`appointments.search.empty.${filter}.message`)}
    />
  );

  return (
    <Screen title={t('appointments.search.title')} toolbar={toolbar}>
      <QueryView query={resultsQuery}>
        {(appointments) => (
          <List
            key={filter}
            data={appointments}
            keyExtractor={(appointment) => appointment.id}
            renderItem={({ item }) => <AppointmentRow showsDate appointment={item} />}
            onEndReached={loadMore}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}
