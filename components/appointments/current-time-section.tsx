import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppointment } from '@/hooks/appointments/use-appointment';
import { useFormatter } from '@/hooks/use-formatter';
import { getDurationMin } from '@/lib/time/instant';

/** The stored time of the appointment that is being rescheduled. */
export function CurrentTimeSection({
  appointmentId,
}: {
  appointmentId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatter();
  const { data: appointment } = useAppointment(appointmentId);
  if (!appointment) return null;
  const startText = formatDateTime(appointment.start_at, 'weekdayMonthDay');
  return (
    <Section title={t('appointments.currentTimeSection')}>
      <ListRow
        leading={<Avatar name={appointment.clientName} />}
        title={appointment.clientName}
        subtitle={`${startText} · ${formatDuration(getDurationMin(appointment))}`}
      />
    </Section>
  );
}
