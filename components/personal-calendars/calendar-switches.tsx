import { groupBy, xor } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/settings-row';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import { useCalendarQuery } from '@/hooks/calendar/use-calendar-query';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { PERSONAL_CALENDARS_SETTING } from '@/lib/personal-calendars/personal-events';
import type { PersonalCalendar } from '@/lib/ports/personal-calendars';

/** One switch per device calendar, grouped by account. Requires the calendar permission. */
export function CalendarSwitches(): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useDeviceSetting(PERSONAL_CALENDARS_SETTING);
  const query = useCalendarQuery(['deviceCalendars'], ({ ports }) =>
    ports.personalCalendars.listCalendars(),
  );

  function renderAccounts(calendars: PersonalCalendar[]): ReactNode {
    if (calendars.length === 0) {
      return (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('personalCalendars.empty.title')}
          message={t('personalCalendars.empty.message')}
        />
      );
    }
    const accounts = Object.entries(groupBy(calendars, (calendar) => calendar.accountName));
    return accounts.map(([accountName, accountCalendars]) => (
      <Section key={accountName} title={accountName}>
        <RowGroup>
          {accountCalendars.map(({ id, title }) => (
            <SwitchRow
              key={id}
              title={title}
              value={selection.calendarIds.includes(id)}
              onChange={() =>
                setSelection({ ...selection, calendarIds: xor(selection.calendarIds, [id]) })
              }
            />
          ))}
        </RowGroup>
      </Section>
    ));
  }

  return (
    <QueryView query={query} skeleton={<Skeleton width="100%" height={120} radius={RADIUS.card} />}>
      {renderAccounts}
    </QueryView>
  );
}
