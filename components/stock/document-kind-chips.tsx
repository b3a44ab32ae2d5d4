import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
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
    <Row gap="sm" wrap>
      {KIND_FILTERS.map((kind) => (
        <Chip
          key={kind ?? 'all'}
          label={t(`stock.documents.filters.${kind ?? 'all'}`)}
          selected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </Row>
  );
}
