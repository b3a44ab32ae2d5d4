import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { confirmDeletion } from '@/hooks/feedback/confirmation-store';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatDateRange } from '@/lib/calendar/labels';
import { findRow } from '@/lib/db/find-row';
import { type ScheduleOverride, scheduleOverrides } from '@/lib/db/schema/schedules';
import { DEFAULT_HOURS } from '@/lib/schedules/day-hours';
import { buildOverrideValues, overrideSchema, saveOverride } from '@/lib/schedules/overrides';

import { HoursInput } from './hours-input';
import { OverrideDatesSection } from './override-dates-section';

export function OverrideEditor({ override }: { override: ScheduleOverride | null }): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const formatter = useFormatter();
  const runAction = useRunAction();
  const editor = useEditorForm({
    schema: overrideSchema,
    defaultValues: buildOverrideValues(override, useToday()),
    // An edit on another device replaces the row, so a deletion also counts as a change.
    readEditedValue: async (db) => override && findRow(db, scheduleOverrides, override.id),
    onSave: (values) => store.write((writer) => saveOverride(writer, values, override?.id)),
  });
  const { field, fieldState } = useController({
    control: editor.form.control,
    name: 'working_intervals',
  });
  const isTimeOff = field.value.length === 0;

  async function deleteOverride({ id, start_date, end_date }: ScheduleOverride): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('common.deleteItem.title', {
        name: formatDateRange(start_date, end_date, formatter),
      }),
      message: t('schedules.overrides.deleteMessage'),
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(() =>
      store.write((writer) => writer.deleteRows(scheduleOverrides, [id])),
    );
    if (isDeleted) editor.close();
  }

  return (
    <EditorScreen
      title={t(isTimeOff ? 'schedules.overrides.timeOff' : 'schedules.overrides.specialHours')}
      editor={editor}
    >
      <SegmentedControl
        options={[
          { value: 'timeOff', label: t('schedules.overrides.timeOff') },
          { value: 'specialHours', label: t('schedules.overrides.specialHours') },
        ]}
        value={isTimeOff ? 'timeOff' : 'specialHours'}
        onChange={(kind) => {
          if (kind === 'timeOff') field.onChange([]);
          else if (isTimeOff) field.onChange([DEFAULT_HOURS]);
        }}
      />
      <OverrideDatesSection isTimeOff={isTimeOff} />
      {!isTimeOff && (
        <Section title={t('schedules.overrides.hoursSection')}>
          <Card>
            <HoursInput
              name={t('schedules.overrides.specialHours')}
              hours={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          </Card>
        </Section>
      )}
      {override && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => deleteOverride(override)}
        />
      )}
    </EditorScreen>
  );
}
