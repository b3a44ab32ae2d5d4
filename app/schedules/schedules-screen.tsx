import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverridesSection } from '@/components/schedules/overrides-section';
import { ScheduleRows } from '@/components/schedules/schedule-rows';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { useSchedules } from '@/hooks/schedules/use-schedules';

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSchedules();
  const [archivedSchedules, activeSchedules] = partition(
    query.data ?? [],
    (schedule) => schedule.archived,
  );
  const addSchedule = (): void => navigation.navigate('ScheduleEditor');

  return (
    <Screen
      title={t('schedules.title')}
      actions={
        <IconButton
          variant="primary"
          icon="plus"
          accessibilityLabel={t('schedules.newTitle')}
          onPress={addSchedule}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <ScreenContent>
            <ScheduleRows title={t('schedules.weeklyHours')} schedules={activeSchedules} />
            {activeSchedules.length > 0 ? (
              <OverridesSection schedules={activeSchedules} />
            ) : (
              <EmptyState
                icon="clock-outline"
                title={t('schedules.empty.title')}
                message={t('schedules.empty.message')}
                action={{ label: t('schedules.empty.action'), onPress: addSchedule }}
              />
            )}
            <ScheduleRows title={t('common.archived')} schedules={archivedSchedules} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
