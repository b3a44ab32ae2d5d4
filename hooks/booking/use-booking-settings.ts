import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { getBookingSettings } from '@/lib/booking/settings';
import { type BookingSettings, bookingSettings } from '@/lib/db/schema/booking';

export function useBookingSettings(): UseQueryResult<BookingSettings> {
  return useLocalQuery({
    key: ['booking', 'settings'],
    tables: [bookingSettings],
    read: getBookingSettings,
  });
}
