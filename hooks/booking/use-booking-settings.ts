import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { getBookingSettings } from '@/lib/booking/settings';
import { type BookingSettings, bookingSettings } from '@/lib/db/schema/booking';
import type { RowChanges } from '@/lib/db/synced-columns';

export function useBookingSettings(): UseQueryResult<BookingSettings> {
  return useLocalQuery({
    key: ['booking', 'settings'],
    tables: [bookingSettings],
    read: getBookingSettings,
  });
}

export function useUpdateBookingSettings(): (changes: RowChanges<typeof bookingSettings>) => void {
  const { store } = useWorkspace();
  const runAction = useRunAction();
  return (changes) =>
    void runAction(() =>
      store.write((writer) => writer.updateRow(bookingSettings, store.userId, changes)),
    );
}
