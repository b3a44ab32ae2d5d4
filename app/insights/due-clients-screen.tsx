import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueClientList } from '@/components/insights/due-client-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { listWeekBirthdays } from '@/lib/insights/birthdays';
import { listDueClients } from '@/lib/insights/due-clients';
import { getWeekStart } from '@/lib/time/plain-date';

export function DueClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone, firstWeekday } = useFormatter();
  const today = useToday();
  const birthdayQuery = useLocalQuery({
    key: ['insights', 'birthdays', today, firstWeekday],
    tables: [clients],
    read: (db) => listWeekBirthdays(db, getWeekStart(today, firstWeekday)),
  });
  const { query: dueQuery, loadMore } = usePagedRows({
    key: ['insights', 'dueClients', today, timeZone],
    tables: [appointments, clients],
    read: (db, limit) => listDueClients(db, today, timeZone, limit),
  });
  return (
    <Screen title={t('insights.due.title')}>
      <QueryView query={birthdayQuery}>
        {(birthdayClients) => (
          <QueryView query={dueQuery}>
            {(dueClients) => (
              <DueClientList
                birthdayClients={birthdayClients}
                dueClients={dueClients}
                onEndReached={loadMore}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
