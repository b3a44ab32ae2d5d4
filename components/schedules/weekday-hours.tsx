import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/settings-row';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { DEFAULT_HOURS } from '@/lib/schedules/day-hours';
import { formatWeekday } from '@/lib/schedules/hours-text';
import type { ScheduleFormValues } from '@/lib/schedules/schedule-form';

import { CopyHoursSheet } from './copy-hours-sheet';
import { HoursInput } from './hours-input';

export function WeekdayHours({ weekday }: { weekday: number }): ReactElement {
  const { t } = useTranslation();
  const day = formatWeekday(weekday, 'weekdayLong', useFormatter());
  const { control, setValue } = useFormContext<ScheduleFormValues>();
  const { field, fieldState } = useController({ control, name: `hoursByWeekday.${weekday}` });
  const [isCopying, setIsCopying] = useState(false);
  const isWorking = field.value.length > 0;

  function copyHours(targetWeekdays: number[]): void {
    for (const target of targetWeekdays) {
      setValue(`hoursByWeekday.${target}`, field.value, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    setIsCopying(false);
  }

  return (
    <View style={isWorking && styles.workingDay}>
      <Row gap="sm">
        <Column fill>
          <SwitchRow
            title={day}
            description={isWorking ? undefined : t('schedules.closed')}
            value={isWorking}
            onChange={(isOn) => field.onChange(isOn ? [DEFAULT_HOURS] : [])}
          />
        </Column>
        <IconButton
          icon="content-copy"
          color="secondaryText"
          accessibilityLabel={t('schedules.copy.action', { day })}
          onPress={() => setIsCopying(true)}
        />
      </Row>
      <HoursInput
        name={day}
        hours={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {isCopying && (
        <CopyHoursSheet
          sourceWeekday={weekday}
          onCopy={copyHours}
          onDismiss={() => setIsCopying(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ workingDay: { paddingBottom: SPACING.md } });
