import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ClientBalanceRow } from '@/components/balances/client-balance-row';
import { List } from '@/components/ui/list';
import { useVisitCaptions } from '@/hooks/clients/use-visit-captions';
import type { ClientSortOrder } from '@/lib/clients/queries';
import type { Client } from '@/lib/db/schema/clients';

/** Each search keystroke renders every drawn row, so fewer are drawn beyond the window. */
const DRAW_DISTANCES = { searching: 120, browsing: 250 };

interface ClientListProps {
  clients: Client[];
  sortOrder: ClientSortOrder;
  isSearching?: boolean;
  onEndReached: () => void;
}

export function ClientList({
  clients,
  sortOrder,
  isSearching,
  onEndReached,
}: ClientListProps): ReactElement {
  const navigation = useNavigation();
  const clientIds = clients.map((client) => client.id);
  const { describeLastVisit, describeNextVisit } = useVisitCaptions(clientIds);

  function describeVisit(client: Client): string | undefined {
    return sortOrder === 'lastVisit'
      ? (describeLastVisit(client) ?? describeNextVisit(client))
      : (describeNextVisit(client) ?? describeLastVisit(client));
  }

  return (
    <List
      data={clients}
      drawDistance={isSearching ? DRAW_DISTANCES.searching : DRAW_DISTANCES.browsing}
      keyExtractor={(client) => client.id}
      onEndReached={onEndReached}
      renderItem={({ item: client }) => (
        <ClientBalanceRow
          client={client}
          subtitle={describeVisit(client)}
          onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
        />
      )}
    />
  );
}
