import type { bookingSettings } from '@/lib/db/schema/booking';
import type { reminderSettings } from '@/lib/db/schema/messaging';
import type { RowChanges } from '@/lib/db/synced-columns';

import { useRunAction } from './use-run-action';
import { useWorkspace } from './use-workspace';

/** Returns a function that edits the user's one row of `table`, and shows any failure. */
export function useUpdateSettings<T extends typeof bookingSettings | typeof reminderSettings>(
  table: T,
): (changes: RowChanges<T>) => void {
  const { store } = useWorkspace();
  const runAction = useRunAction();
  return (changes) =>
    void runAction(() => store.write((writer) => writer.updateRow(table, store.userId, changes)));
}
