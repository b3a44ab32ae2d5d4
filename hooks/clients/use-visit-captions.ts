import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow, useToday } from '@/hooks/use-now';
import { useRelativeDate } from '@/hooks/use-relative-date';
import { findNextAppointments } from '@/lib/clients/visits';
import { appointments } from '@/lib/db/schema/appointments';
import type { Client } from '@/lib/db/schema/clients';
import type { Instant } from '@/lib/time/instant';
import { addDays } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

interface VisitCaptions {
  describeLastVisit: (client: Client) => string | undefined;
  describeNextVisit: (client: Client) => string | undefined;
}

export function useVisitCaptions(clientIds: string[]): VisitCaptions {
  const { t } = useTranslation();
  const { formatTime, timeZone } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const now = useNow();
  const today = useToday();
  const { data: nextAppointments } = useLocalQuery({
    key: ['clients', 'nextAppointments', clientIds, now],
    tables: [appointments],
    read: (db) => findNextAppointments(db, clientIds, now),
    keepsPreviousData: true,
  });

  function formatDayInSentence(instant: Instant): string {
    const { date } = toWallClock(instant, timeZone);
    const isNamedDay = date >= addDays(today, -1) && date <= addDays(today, 1);
    return isNamedDay ? formatRelativeDate(date).toLowerCase() : formatRelativeDate(date);
  }

  return {
    describeLastVisit({ last_visit_at }) {
      if (!last_visit_at) return undefined;
      return t('clients.list.lastVisit', { day: formatDayInSentence(last_visit_at) });
    },
    describeNextVisit(client) {
      const appointment = nextAppointments?.[client.id];
      if (!appointment) return undefined;
      return t(appointment.status === 'booked' ? 'clients.list.next' : 'clients.list.request', {
        day: formatDayInSentence(appointment.start_at),
        time: formatTime(appointment.start_at),
      });
    },
  };
}
