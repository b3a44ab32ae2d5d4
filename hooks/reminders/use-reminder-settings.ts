import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { type ReminderSettings, reminderSettings } from '@/lib/db/schema/messaging';
import { getReminderSettings } from '@/lib/reminders/reminder-settings';

export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  return useLocalQuery({
    key: ['reminder-settings'],
    tables: [reminderSettings],
    read: getReminderSettings,
  });
}
