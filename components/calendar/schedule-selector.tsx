import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useScheduleFilter } from '@/hooks/calendar/use-schedule-filter';
import { useFormatter } from '@/hooks/use-formatter';
import { formatWeeklyHours } from '@/lib/schedules/hours-text';

export function ScheduleSelector(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { activeSchedules, selectedSchedule, selectSchedule } = useScheduleFilter();
  const [isOpen, setIsOpen] = useState(false);
  const name = selectedSchedule?.name ?? t('schedules.all');
  const scheduleOptions = activeSchedules.map((schedule) => ({
    value: schedule.id,
    label: schedule.name,
    description: formatWeeklyHours(schedule.weekly_hours, formatter),
  }));

  return (
    <>
      <Touchable
        accessibilityLabel={t('schedules.selector', { name })}
        hitSlop={{ top: SPACING.xl }}
        onPress={() => setIsOpen(true)}
      >
        <Row gap="xs">
          <Text variant="control" color="primary" numberOfLines={1}>
            {name}
          </Text>
          <Icon name="chevron-down" size={16} color="primary" />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('schedules.selectorTitle')}
          options={[{ value: null, label: t('schedules.all') }, ...scheduleOptions]}
          value={selectedSchedule?.id ?? null}
          onSelect={selectSchedule}
          onDismiss={() => setIsOpen(false)}
          footer={
            <Button
              variant="tonal"
              icon="clock-edit-outline"
              label={t('schedules.manage')}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate('Schedules');
              }}
            />
          }
        />
      )}
    </>
  );
}
