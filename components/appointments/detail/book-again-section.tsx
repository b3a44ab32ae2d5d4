import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { getFollowUpDate } from '@/lib/appointments/follow-up-date';
import type { Appointment } from '@/lib/db/schema/appointments';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

const WEEK_COUNTS = [2, 4, 6];

export function BookAgainSection({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone } = useFormatter();
  const { date, time } = toWallClock(appointment.start_at, timeZone);
  return (
    <Section title={t('appointments.bookAgain')}>
      <Row gap="sm" align="stretch">
        {WEEK_COUNTS.map((weekCount) => (
          <Button
            key={weekCount}
            fill
            variant="outlined"
            label={t('appointments.inWeeks', { weekCount })}
            accessibilityLabel={t('appointments.bookAgainInWeeks', { weekCount })}
            onPress={() =>
              navigation.navigate('AppointmentEditor', {
                templateId: appointment.id,
                startAt: toInstant(getFollowUpDate(date, weekCount, today), time, timeZone),
              })
            }
          />
        ))}
      </Row>
    </Section>
  );
}
