import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { FilterBar } from '@/components/ui/filter-bar';
import type { DocumentKind } from '@/lib/db/schema/stock';

const KIND_FILTERS = [undefined, 'sale', 'purchase', 'adjustment'] as const;

interface DocumentKindChipsProps {
  /** Undefined selects every kind. */
  value: DocumentKind | undefined;
  onChange: (kind: DocumentKind | undefined) => void;
}

export function DocumentKindChips({ value, onChange }: DocumentKindChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterBar>
      {KIND_FILTERS.map((kind) => (
        <Chip
          key={kind ?? 'all'}
          label={t(`stock.documents.filters.${kind ?? 'all'}`)}
          selected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </FilterBar>
  );
}
