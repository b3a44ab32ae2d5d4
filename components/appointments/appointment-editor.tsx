import { type ReactElement, useRef } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClientField } from '@/components/clients/client-field';
import { InlineNotice } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { FormDateTimeField } from '@/components/ui/date-time-field';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useOverlapConflict } from '@/hooks/appointments/use-overlap-conflict';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useWorkspace } from '@/hooks/use-workspace';
import {
  type AppointmentFormValues,
  createAppointmentSchema,
} from '@/lib/appointments/appointment-form';
import { saveAppointment } from '@/lib/appointments/save-appointment';

import { AppointmentDetailFields } from './appointment-detail-fields';
import { ServiceChips } from './service-chips';

interface AppointmentEditorProps {
  title: string;
  appointmentId?: string;
  defaultValues: AppointmentFormValues;
}

export function AppointmentEditor({
  title,
  appointmentId,
  defaultValues,
}: AppointmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const formatter = useFormatter();
  const allowsOverlap = useRef(false);
  const editor = useEditorForm({
    schema: (values: AppointmentFormValues) => createAppointmentSchema(values.currency, formatter),
    defaultValues,
    onSave(input) {
      const options = { appointmentId, allowsOverlap: allowsOverlap.current };
      return store.write((writer) => saveAppointment(writer, input, options));
    },
  });
  const { control } = editor.form;
  const [date, time, duration, schedule_id] = useWatch({
    control,
    name: ['date', 'time', 'duration', 'schedule_id'],
  });
  const conflict = useOverlapConflict({ date, time, duration, schedule_id }, appointmentId);

  async function bookAnyway(): Promise<void> {
    allowsOverlap.current = true;
    await editor.save();
    allowsOverlap.current = false;
  }

  return (
    <EditorScreen title={title} editor={editor}>
      <Section title={t('appointments.whoSection')}>
        <Card>
          <Controller
            control={control}
            name="client_id"
            render={({ field, fieldState }) => (
              <ClientField
                clientId={field.value}
                error={fieldState.error?.message}
                onChange={(client) => field.onChange(client.id)}
              />
            )}
          />
          <ServiceChips />
        </Card>
      </Section>
      <Section title={t('appointments.whenSection')}>
        <Card>
          <Row gap="sm" align="flex-start">
            <FormDateTimeField
              fill
              control={control}
              name="date"
              mode="date"
              label={t('common.date')}
            />
            <FormDateTimeField
              fill
              control={control}
              name="time"
              mode="time"
              label={t('common.time')}
              hasWarning={Boolean(conflict)}
            />
          </Row>
          {conflict && !editor.isSaved && (
            <InlineNotice
              title={t('appointments.overlaps', { name: conflict.clientName })}
              message={formatter.formatTimeRange(conflict)}
              action={{ label: t('appointments.bookAnyway'), onPress: bookAnyway }}
            />
          )}
        </Card>
      </Section>
      <AppointmentDetailFields />
    </EditorScreen>
  );
}
