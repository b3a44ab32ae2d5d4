import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientLinkRow } from '@/components/telegram/client-link-row';
import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/settings-row';
import { useIntegrations } from '@/hooks/settings/use-integrations';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { type Client, clients } from '@/lib/db/schema/clients';

export function ClientReminderCard({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { telegram } = useIntegrations();
  const runAction = useRunAction();
  const saveChoice = (reminders_enabled: boolean): Promise<unknown> =>
    store.write((writer) => writer.updateRow(clients, client.id, { reminders_enabled }));
  return (
    <RowGroup>
      <SwitchRow
        icon={client.reminders_enabled ? 'bell-outline' : 'bell-off-outline'}
        title={t('reminders.client.title')}
        description={client.reminders_enabled ? undefined : t('reminders.client.optedOut')}
        value={client.reminders_enabled}
        onChange={(value) => runAction(() => saveChoice(value))}
      />
      {telegram !== false && <ClientLinkRow client={client} />}
    </RowGroup>
  );
}
