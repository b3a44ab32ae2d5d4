import type { PlainDate } from '@/lib/time/plain-date';

/** Both dates are inclusive. */
export interface Period {
  startDate: PlainDate;
  endDate: PlainDate;
}
