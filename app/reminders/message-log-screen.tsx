import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelFilter } from '@/components/reminders/log/channel-filter';
import { EmptyMessageLog } from '@/components/reminders/log/empty-message-log';
import { LoggedMessageRow } from '@/components/reminders/log/logged-message-row';
import { Chip } from '@/components/ui/chip';
import { FilterBar } from '@/components/ui/filter-bar';
import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { clients } from '@/lib/db/schema/clients';
import { messages } from '@/lib/db/schema/messaging';
import { EMPTY_LOG_FILTER, listLoggedMessages, STATUS_FILTERS } from '@/lib/reminders/message-log';

export function MessageLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_LOG_FILTER);
  const { query, loadMore } = usePagedRows({
    key: ['reminders', 'log', filter],
    tables: [clients, messages],
    read: (db, limit) => listLoggedMessages(db, filter, limit),
  });
  const statusChips = STATUS_FILTERS.map((status) => (
    <Chip
      key={status}
      label={t(`reminders.log.statuses.${status}`)}
      selected={status === filter.status}
      onPress={() => setFilter({ ...filter, status })}
    />
  ));

  return (
    <Screen
      title={t('reminders.log.title')}
      actions={
        <ChannelFilter
          value={filter.channel}
          onChange={(channel) => setFilter({ ...filter, channel })}
        />
      }
      toolbar={<FilterBar>{statusChips}</FilterBar>}
    >
      <QueryView query={query}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyMessageLog filter={filter} onClear={() => setFilter(EMPTY_LOG_FILTER)} />
          ) : (
            <List
              data={rows}
              keyExtractor={(row) => row.id}
              onEndReached={loadMore}
              renderItem={({ item }) => (
                <LoggedMessageRow
                  message={item}
                  clientName={item.clientName ?? t('clients.deletedClient')}
                />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
