import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientActions } from '@/components/clients/card/client-actions';
import { ClientCard } from '@/components/clients/card/client-card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/screen-skeletons';
import { useRow } from '@/hooks/use-local-query';
import { clients } from '@/lib/db/schema/clients';

type Props = StaticScreenProps<{ clientId: string }>;

export function ClientCardScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useRow(clients, route.params.clientId);
  return (
    <Screen
      title={t('clients.card.title')}
      actions={query.data && <ClientActions client={query.data} />}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(client) =>
          client ? (
            <ClientCard key={client.id} client={client} />
          ) : (
            <EmptyState
              icon="account-off-outline"
              title={t('clients.deletedClient')}
              message={t('clients.card.deleted')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
