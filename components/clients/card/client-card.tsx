import type { ReactElement } from 'react';

import { ClientBalance } from '@/components/balances/client-balance';
import { Card, Divider } from '@/components/ui/card';
import { ScreenContent } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import type { Client } from '@/lib/db/schema/clients';

import { ClientHistory } from './client-history';
import { ClientProfile } from './client-profile';
import { ClientStats } from './client-stats';
import { MergeSuggestion } from './merge-suggestion';

export function ClientCard({ client }: { client: Client }): ReactElement {
  return (
    <ScreenContent>
      <Column gap="sm">
        <MergeSuggestion client={client} />
        <ClientProfile client={client} />
        <Card>
          <ClientBalance clientId={client.id} showsStatementButton />
          <Divider />
          <ClientStats client={client} />
        </Card>
        <ClientHistory client={client} />
      </Column>
    </ScreenContent>
  );
}
