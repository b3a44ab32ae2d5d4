import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { AppointmentStatusBadge } from '@/components/appointments/appointment-status-badge';
import { SeriesLine } from '@/components/recurrence/series-line';
import { Card, Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useRow } from '@/hooks/use-local-query';
import { useRelativeDate } from '@/hooks/use-relative-date';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { clients } from '@/lib/db/schema/clients';
import { workSchedules } from '@/lib/db/schema/schedules';
import { addMinutes, getDurationMin } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

import { ClientHeader } from './client-header';
import { ContactButtons } from './contact-buttons';

export function SummaryCard({ appointment }: { appointment: AppointmentSummary }): ReactElement {
  const { formatDuration, formatTimeRange, timeZone } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { data: client } = useRow(clients, appointment.client_id);
  const { data: schedule } = useRow(workSchedules, appointment.schedule_id);
  const dates = [appointment.start_at, addMinutes(appointment.end_at, -1)].map(
    (instant) => toWallClock(instant, timeZone).date,
  );
  const dateText = uniq(dates).map(formatRelativeDate).join(' – ');
  const durationText = formatDuration(getDurationMin(appointment));

  return (
    <Card>
      <ClientHeader name={appointment.clientName} client={client} />
      <Divider />
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="section" tabular>
            {formatTimeRange(appointment)}
          </Text>
          <AppointmentStatusBadge status={appointment.status} />
        </Row>
        <Text color="secondaryText">
          {compact([dateText, durationText, schedule?.name]).join(' · ')}
        </Text>
        <SeriesLine appointment={appointment} />
      </Column>
      {client && <ContactButtons client={client} appointment={appointment} />}
    </Card>
  );
}
