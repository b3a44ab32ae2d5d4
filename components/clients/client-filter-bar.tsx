import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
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
    <Row gap="sm" align="flex-start">
      <Row fill wrap gap="sm">
        {CLIENT_FILTERS.map((filter, index) => (
          <Chip
            key={filter.labelKey}
            label={t(filter.labelKey)}
            count={counts?.[index]}
            selected={filter === props.filter}
            onPress={() => props.onFilterChange(filter)}
          />
        ))}
      </Row>
      <IconButton
        icon={SORT_ICONS[props.sortOrder]}
        accessibilityLabel={t('clients.sort.title')}
        onPress={() => setIsSortSheetOpen(true)}
      />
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
    </Row>
  );
}
