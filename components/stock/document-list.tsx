import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { useDocuments } from '@/hooks/stock/use-documents';
import type { DocumentFilter } from '@/lib/stock/document-queries';

import { DocumentRow } from './document-row';

export function DocumentList(filter: Pick<DocumentFilter, 'kind' | 'period'>): ReactElement {
  const { t } = useTranslation();
  const { query, loadMore } = useDocuments(filter);
  const messageKey = filter.kind === 'adjustment' ? 'adjustmentMessage' : 'message';
  const emptyState = filter.period ? (
    <EmptyState icon="cart-outline" title={t('stock.emptyPeriod')} />
  ) : (
    <EmptyState
      icon="cart-outline"
      title={t(`stock.documents.empty.${filter.kind ?? 'all'}`)}
      message={t(`stock.documents.empty.${messageKey}`)}
    />
  );
  return (
    <QueryView query={query}>
      {(documents) =>
        documents.length === 0 ? (
          emptyState
        ) : (
          <List
            data={documents}
            keyExtractor={(document) => document.id}
            onEndReached={loadMore}
            renderItem={({ item }) => <DocumentRow document={item} />}
          />
        )
      }
    </QueryView>
  );
}
