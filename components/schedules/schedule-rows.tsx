import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatter } from '@/hooks/use-formatter';
import type { WorkSchedule } from '@/lib/db/schema/schedules';
import { formatWeeklyHours } from '@/lib/schedules/hours-text';

export function ScheduleRows({
  title,
  schedules,
}: {
  title: string;
  schedules: WorkSchedule[];
}): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  if (schedules.length === 0) return null;
  return (
    <Section title={title}>
      {schedules.map(({ id, name, archived, weekly_hours }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={archived ? 'archive-outline' : 'clock-outline'} />}
          title={name}
          subtitle={formatWeeklyHours(weekly_hours, formatter)}
          trailing={<Icon name="chevron-right" color="secondaryText" />}
          onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: id })}
        />
      ))}
    </Section>
  );
}
