import type { UseQueryResult } from '@tanstack/react-query';

import { useIntegrations } from '@/hooks/settings/use-integrations';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { appointments } from '@/lib/db/schema/appointments';
import { type HandReminder, listHandReminders } from '@/lib/reminders/hand-reminders';
import { REMINDER_CONTEXT_TABLES } from '@/lib/reminders/reminder-contexts';

export function useHandReminders(): UseQueryResult<HandReminder[]> {
  const { timeZone } = useFormatter();
  const query = { today: useToday(), timeZone, integrations: useIntegrations() };
  return useLocalQuery({
    key: ['reminders', 'byHand', query],
    tables: [appointments, ...REMINDER_CONTEXT_TABLES],
    read: (db) => listHandReminders(db, query),
    keepsPreviousData: true,
  });
}
