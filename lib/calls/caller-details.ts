import { compact, memoize } from 'es-toolkit';

import type { AppointmentSummary } from '@/lib/appointments/queries';
import { formatServiceNames } from '@/lib/appointments/summary-text';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';
import type { CallerDetail } from '@/lib/ports/phone-calls';
import { addDays, type PlainDate } from '@/lib/time/plain-date';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

/**
 * Returns a function that describes an appointment by its date, then as tomorrow's, then as
 * today's. The last text lasts until the appointment ends, for a client who calls to be late.
 */
export function createDetailBuilder(
  formatter: Formatter,
): (appointment: AppointmentSummary) => CallerDetail[] {
  const getDayStartMs = memoize((date: PlainDate) =>
    Date.parse(toInstant(date, '00:00', formatter.timeZone)),
  );

  return (appointment) => {
    const { start_at, end_at, status } = appointment;
    const { date, time } = toWallClock(start_at, formatter.timeZone);
    const key = status === 'pending_online' ? 'calls.card.requested' : 'calls.card.next';
    const timeText = formatter.formatWallTime(time);
    const serviceNames = formatServiceNames(appointment);
    const buildText = (day: string): string =>
      compact([t(key, { day, time: timeText }), serviceNames]).join(' · ');
    return [
      {
        text: buildText(formatter.formatDate(date, 'weekdayMonthDay')),
        expiresAtMs: getDayStartMs(addDays(date, -1)),
      },
      { text: buildText(t('calls.card.tomorrow')), expiresAtMs: getDayStartMs(date) },
      { text: buildText(t('calls.card.today')), expiresAtMs: Date.parse(end_at) },
    ];
  };
}
