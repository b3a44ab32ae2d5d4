import { useNavigation } from '@react-navigation/native';
import { keyBy, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { formatDateRange } from '@/lib/calendar/labels';
import {
  type ScheduleOverride,
  scheduleOverrides,
  type WorkSchedule,
} from '@/lib/db/schema/schedules';
import { formatHours } from '@/lib/schedules/hours-text';
import { listOverrides } from '@/lib/schedules/queries';
import { getYear } from '@/lib/time/plain-date';

function OverrideRow({
  override,
  schedule,
}: {
  override: ScheduleOverride;
  schedule: WorkSchedule;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const datesText = formatDateRange(override.start_date, override.end_date, formatter);
  const endYear = getYear(override.end_date);
  const hoursText = formatHours(override.working_intervals, formatter);
  return (
    <ListRow
      leading={<IconTile icon={hoursText ? 'clock-edit-outline' : 'beach'} color="warning" />}
      title={endYear === getYear(today) ? datesText : `${datesText}, ${endYear}`}
      subtitle={`${hoursText || t('schedules.overrides.timeOff')} · ${schedule.name}`}
      trailing={<Icon name="chevron-right" color="secondaryText" />}
      onPress={() => navigation.navigate('OverrideEditor', { overrideId: override.id })}
    />
  );
}

/** The current and future overrides of `schedules`. */
export function OverridesSection({ schedules }: { schedules: WorkSchedule[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useLocalQuery({
    key: ['scheduleOverrides', today],
    tables: [scheduleOverrides],
    read: (db) => listOverrides(db, today),
  });
  const schedulesById = keyBy(schedules, (schedule) => schedule.id);
  const rows = sortBy(query.data ?? [], ['start_date']).flatMap((override) => {
    const schedule = schedulesById[override.schedule_id];
    return schedule ? (
      <OverrideRow key={override.id} override={override} schedule={schedule} />
    ) : (
      []
    );
  });

  return (
    <Section title={t('schedules.overrides.section')}>
      <QueryView query={query} skeleton={<Skeleton width="100%" height={40} />}>
        {() =>
          rows.length > 0 ? (
            rows
          ) : (
            <Text color="secondaryText">{t('schedules.overrides.empty')}</Text>
          )
        }
      </QueryView>
      <Button
        variant="tonal"
        icon="plus"
        label={t('schedules.overrides.add')}
        onPress={() => navigation.navigate('OverrideEditor')}
      />
    </Section>
  );
}
