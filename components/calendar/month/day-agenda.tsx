import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/components/appointments/appointment-row';
import { RowTime } from '@/components/appointments/row-time';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { CalendarDay } from '@/lib/calendar/calendar-days';
import { calculateDayTotals } from '@/lib/calendar/day-totals';
import type { PersonalEvent } from '@/lib/personal-calendars/personal-events';
import { getDurationMin } from '@/lib/time/instant';
import { containsInterval, hasOverlap } from '@/lib/time/intervals';

function EventRow({ event, day }: { event: PersonalEvent; day: CalendarDay }): ReactElement {
  const { t } = useTranslation();
  const { colors, getTint } = useTheme();
  const { formatDuration, formatTime } = useFormatter();
  const time = containsInterval(event, day) ? (
    <RowTime text={t('calendar.allDay')} />
  ) : (
    <RowTime
      text={formatTime(event.start_at)}
      caption={formatDuration(Math.round(getDurationMin(event)))}
    />
  );
  return (
    <ListRow
      leading={time}
      title={event.title}
      subtitle={t('calendar.personal')}
      edgeColor={getTint(colors.secondaryText, 0.5)}
    />
  );
}

export function DayAgenda({
  day,
  events,
}: {
  day: CalendarDay;
  events: PersonalEvent[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { appointmentCount, amounts } = calculateDayTotals(day);
  const entries = [...events.filter((event) => hasOverlap(event, day)), ...day.appointments];
  const totalTexts = [
    t('calendar.appointmentCount', { count: appointmentCount }),
    ...amounts.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency)),
  ];

  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" wrap>
        <Text role="heading" variant="section">
          {`${formatDate(day.date, 'weekdayLong')}, ${formatDate(day.date, 'monthDay')}`}
        </Text>
        {appointmentCount > 0 && (
          <Text variant="caption" color="secondaryText" tabular>
            {totalTexts.join(' · ')}
          </Text>
        )}
      </Row>
      {/* Keyed by position, so that another day reuses the rows' views. */}
      {sortBy(entries, ['start_at']).map((entry, index) =>
        'clientName' in entry ? (
          <AppointmentRow key={index} appointment={entry} />
        ) : (
          <EventRow key={index} event={entry} day={day} />
        ),
      )}
      {day.appointments.length === 0 && (
        <ListRow
          leading={<IconTile icon={day.isTimeOff ? 'beach' : 'calendar-blank-outline'} />}
          title={
            day.isTimeOff
              ? t('schedules.overrides.timeOff')
              : t('calendar.appointmentCount', { count: 0 })
          }
          subtitle={t('calendar.emptyAgenda')}
        />
      )}
    </Column>
  );
}
