import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FilterBar } from '@/components/ui/filter-bar';
import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/stack';
import { useClientCounts } from '@/hooks/clients/use-client-counts';
import { CLIENT_FILTERS, type ClientFilter } from '@/lib/clients/filters';
import type { ClientSortOrder } from '@/lib/clients/queries';

const SORT_ICONS = { name: 'sort-alphabetical-ascending', lastVisit: 'history' } as const;

interface ClientFilterBarProps {
  filter: ClientFilter;
  sortOrder: ClientSortOrder;
  onFilterChange: (filter: ClientFilter) => void;
  onSortOrderChange: (sortOrder: ClientSortOrder) => void;
}

export function ClientFilterBar(props: ClientFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const counts = useClientCounts();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  return (
    <FilterBar>
      {CLIENT_FILTERS.map((filter, index) => (
        <Chip
          key={filter.labelKey}
          label={t(filter.labelKey)}
          count={counts?.[index]}
          selected={filter === props.filter}
          onPress={() => props.onFilterChange(filter)}
        />
      ))}
      <Row style={styles.sortButton}>
        <IconButton
          icon={SORT_ICONS[props.sortOrder]}
          accessibilityLabel={t('clients.sort.title')}
          onPress={() => setIsSortSheetOpen(true)}
        />
      </Row>
      {isSortSheetOpen && (
        <OptionSheet
          title={t('clients.sort.title')}
          options={(['name', 'lastVisit'] as const).map((value) => ({
            value,
            label: t(`clients.sort.${value}`),
            icon: SORT_ICONS[value],
          }))}
          value={props.sortOrder}
          onSelect={props.onSortOrderChange}
          onDismiss={() => setIsSortSheetOpen(false)}
        />
      )}
    </FilterBar>
  );
}

const styles = StyleSheet.create({ sortButton: { marginLeft: 'auto' } });
