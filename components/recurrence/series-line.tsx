import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { listFollowingAppointments } from '@/lib/recurrence/queries';
import { toWallClock } from '@/lib/time/zoned-time';

/** Says that `appointment` is part of a series, and how much of the series remains. */
export function SeriesLine({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const { data: following } = useLocalQuery({
    key: ['appointments', 'following', appointment.series_id, appointment.start_at],
    tables: [appointments],
    read: (db) => listFollowingAppointments(db, appointment),
    keepsPreviousData: true,
  });
  if (!appointment.series_id || !following) return null;
  const last = following.at(-1);
  const date = last && formatDate(toWallClock(last.start_at, timeZone).date);

  return (
    <Row gap="xs">
      <Icon name="repeat" size={16} color="secondaryText" />
      <Column fill>
        <Text color="secondaryText">
          {date
            ? t('recurrence.remaining', { count: following.length, date })
            : t('recurrence.noneRemaining')}
        </Text>
      </Column>
    </Row>
  );
}
