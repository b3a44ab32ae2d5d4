import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueClientList } from '@/components/insights/due-client-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { listWeekBirthdays } from '@/lib/insights/birthdays';
import { listDueClients } from '@/lib/insights/due-clients';
import { getWeekStart } from '@/lib/time/plain-date';

export function DueClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone, firstWeekday } = useFormatter();
  const today = useToday();
  const query = useLocalQuery({
    key: ['insights', 'dueClients', today, timeZone, firstWeekday],
    tables: [appointments, clients],
    read: async (db) => ({
      birthdayClients: await listWeekBirthdays(db, getWeekStart(today, firstWeekday)),
      dueClients: await listDueClients(db, today, timeZone),
    }),
  });
  return (
    <Screen title={t('insights.due.title')}>
      <QueryView query={query}>{(lists) => <DueClientList {...lists} />}</QueryView>
    </Screen>
  );
}
