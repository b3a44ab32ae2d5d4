import { type Money, sumByCurrency } from '@/lib/money/money';

import type { CalendarDay } from './calendar-days';

interface DayTotals {
  appointmentCount: number;
  /** One per currency. */
  amounts: Money[];
}

/** Totals the appointments that start on `day` and are not cancelled. A no-show earns nothing. */
export function calculateDayTotals(day: CalendarDay): DayTotals {
  const counted = day.appointments.filter(
    ({ status, start_at }) => status !== 'cancelled' && start_at >= day.start_at,
  );
  const prices = counted
    .filter(({ status }) => status !== 'no_show')
    .map(({ currency, price_minor }) => ({ currency, amountMinor: price_minor }));
  return { appointmentCount: counted.length, amounts: sumByCurrency(prices) };
}
