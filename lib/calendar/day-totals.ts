import { canChargeFee, getAppointmentFee } from '@/lib/balances/appointment-postings';
import { type Money, sumByCurrency } from '@/lib/money/money';

import type { CalendarDay } from './calendar-days';

interface DayTotals {
  appointmentCount: number;
  /** One per currency. */
  amounts: Money[];
}

/** Totals the appointments that start on `day`. A no-show or a cancellation earns only its fee. */
export function calculateDayTotals(day: CalendarDay): DayTotals {
  const appointments = day.appointments.filter(({ start_at }) => start_at >= day.start_at);
  const amounts = appointments
    .filter((row) => !canChargeFee(row) || row.fee_minor > 0)
    .map((row) => ({
      currency: row.currency,
      amountMinor: getAppointmentFee(row) || row.price_minor,
    }));
  return {
    appointmentCount: appointments.filter(({ status }) => status !== 'cancelled').length,
    amounts: sumByCurrency(amounts),
  };
}
