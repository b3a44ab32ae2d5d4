import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpentStat } from '@/components/balances/spent-stat';
import { Row } from '@/components/ui/stack';
import { useLocalQuery } from '@/hooks/use-local-query';
import { countClientAppointments } from '@/lib/clients/visits';
import { appointments } from '@/lib/db/schema/appointments';
import type { Client } from '@/lib/db/schema/clients';

import { ClientStat } from './client-stat';

export function ClientStats({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useLocalQuery({
    key: ['clients', 'appointmentCounts', client.id],
    tables: [appointments],
    read: (db) => countClientAppointments(db, client.id),
  });
  return (
    <Row align="stretch">
      <ClientStat isFirst label={t('clients.card.visits')} value={counts?.visitCount} />
      <SpentStat clientId={client.id} />
      <ClientStat label={t('clients.card.noShows')} value={counts?.noShowCount} />
    </Row>
  );
}
