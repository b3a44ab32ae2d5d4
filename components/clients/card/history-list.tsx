import type { Table } from 'drizzle-orm';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { RADIUS } from '@/constants/theme';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Db } from '@/lib/db/database';

const PAGE_SIZE = 20;

interface HistoryListProps<Item> {
  queryKey: unknown[];
  tables: Table[];
  readItems: (db: Db, limit: number) => Promise<Item[]>;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  emptyState: ReactNode;
}

/** The rows of one tab of the client card, a page at a time. */
export function HistoryList<Item extends { id: string }>(
  props: HistoryListProps<Item>,
): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery({
    key: [...props.queryKey, limit],
    tables: props.tables,
    read: (db) => props.readItems(db, limit + 1),
    keepsPreviousData: true,
  });
  return (
    <QueryView query={query} skeleton={<Skeleton width="100%" height={64} radius={RADIUS.card} />}>
      {(items) => (
        <Column gap="sm">
          {items.length === 0 && props.emptyState}
          {items.slice(0, limit).map((item, index) => (
            <Fragment key={item.id}>{props.renderItem(item, items[index - 1])}</Fragment>
          ))}
          {items.length > limit && (
            <Button
              variant="text"
              label={t('clients.card.showMore')}
              onPress={() => setLimit(limit + PAGE_SIZE)}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
