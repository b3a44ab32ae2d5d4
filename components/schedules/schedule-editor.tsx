import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveActions } from '@/components/ui/archive-actions';
import { Card, RowGroup } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useWorkspace } from '@/hooks/use-workspace';
import { type WorkSchedule, workSchedules } from '@/lib/db/schema/schedules';
import { listWeekdays } from '@/lib/schedules/hours-text';
import { hasScheduleHistory } from '@/lib/schedules/queries';
import { buildScheduleFormValues, scheduleSchema } from '@/lib/schedules/schedule-form';

import { WeekdayHours } from './weekday-hours';

interface ScheduleEditorProps {
  title: string;
  scheduleId?: string;
  allSchedules: WorkSchedule[];
}

export function ScheduleEditor({
  title,
  scheduleId,
  allSchedules,
}: ScheduleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { firstWeekday } = useFormatter();
  const schedule = allSchedules.find(({ id }) => id === scheduleId);
  const isRemovable =
    schedule?.archived || allSchedules.some(({ id, archived }) => id !== scheduleId && !archived);
  const editor = useEditorForm({
    schema: scheduleSchema,
    defaultValues: buildScheduleFormValues(schedule),
    editedRow: { table: workSchedules, id: scheduleId },
    onSave: (values) => store.write((writer) => writer.saveRow(workSchedules, scheduleId, values)),
  });
  const { control } = editor.form;

  return (
    <EditorScreen title={title} editor={editor}>
      <Section title={t('common.details')}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            placeholder={t('schedules.namePlaceholder')}
            autoFocus={!schedule}
          />
          <FormTextField
            control={control}
            name="slot_step_min"
            label={t('schedules.slotStep')}
            hint={t('schedules.slotStepHint')}
            suffix={t('common.duration.unit')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Card>
      </Section>
      <Section title={t('schedules.weeklyHours')}>
        <RowGroup>
          {listWeekdays(firstWeekday).map((weekday) => (
            <WeekdayHours key={weekday} weekday={weekday} />
          ))}
        </RowGroup>
      </Section>
      {schedule && isRemovable && (
        <ArchiveActions
          table={workSchedules}
          row={schedule}
          hasHistory={hasScheduleHistory}
          onRemoved={editor.close}
        />
      )}
      {schedule && !isRemovable && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('schedules.lastActive')}
        </Text>
      )}
    </EditorScreen>
  );
}
