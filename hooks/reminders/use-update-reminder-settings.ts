import { useWorkspace } from '@/hooks/use-workspace';
import { reminderSettings } from '@/lib/db/schema/messaging';
import type { RowChanges } from '@/lib/db/synced-columns';

type UpdateSettings = (changes: RowChanges<typeof reminderSettings>) => Promise<unknown>;

export function useUpdateReminderSettings(): UpdateSettings {
  const { store } = useWorkspace();
  return (changes) =>
    store.write((writer) => writer.updateRow(reminderSettings, store.userId, changes));
}
