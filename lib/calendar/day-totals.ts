import { groupBy, sumBy } from 'es-toolkit';

import type { CalendarDay } from './calendar-days';

interface DayTotals {
  appointmentCount: number;
  /** One per currency. */
  amounts: { currency: string; amountMinor: number }[];
}

/** Totals the appointments that start on `day` and are not cancelled. A no-show earns nothing. */
export function calculateDayTotals(day: CalendarDay): DayTotals {
  const counted = day.appointments.filter(
    ({ status, start_at }) => status !== 'cancelled' && start_at >= day.start_at,
  );
  const charged = counted.filter(({ status }) => status !== 'no_show');
  const groups = Object.entries(groupBy(charged, (appointment) => appointment.currency));
  return {
    appointmentCount: counted.length,
    amounts: groups.map(([currency, group]) => ({
      currency,
      amountMinor: sumBy(group, (appointment) => appointment.price_minor),
    })),
  };
}
