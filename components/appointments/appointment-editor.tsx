import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { PhotosSection } from '@/components/attachments/photos-section';
import { RecurrenceSection } from '@/components/recurrence/recurrence-section';
import { EditorScreen } from '@/components/ui/editor-screen';
import { useSaveAppointment } from '@/hooks/appointments/use-save-appointment';
import { usePhotoDraft } from '@/hooks/attachments/use-photo-draft';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import type { AppointmentFormValues } from '@/lib/appointments/appointment-form';
import { createEditorSchema, type EditorValues } from '@/lib/appointments/editor-form';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { DEFAULT_RECURRENCE_VALUES } from '@/lib/recurrence/recurrence-form';

import { AppointmentDetailFields } from './appointment-detail-fields';
import { ClientSection } from './client-section';
import { CurrentTimeSection } from './current-time-section';
import { TimeSection } from './time-section';

interface AppointmentEditorProps {
  title: string;
  appointmentId?: string;
  /** Shows only the date and time. */
  isRescheduling?: boolean;
  defaultValues: AppointmentFormValues;
  onSaved: (appointment: Appointment) => void;
}

export function AppointmentEditor({
  title,
  appointmentId,
  isRescheduling,
  defaultValues,
  onSaved,
}: AppointmentEditorProps): ReactElement {
  const photos = usePhotoDraft('appointment', appointmentId);
  const formatter = useFormatter();
  const saveAppointment = useSaveAppointment({ appointmentId, photos, onSaved });
  const allowsOverlap = useRef(false);
  const editor = useEditorForm({
    schema: (values: EditorValues) => createEditorSchema(values, formatter),
    defaultValues: { ...defaultValues, recurrence: DEFAULT_RECURRENCE_VALUES },
    editedRow: { table: appointments, id: appointmentId },
    hasExternalEdits: photos.isDirty,
    onSave: (output) => saveAppointment(output, allowsOverlap.current),
  });
  const recurrence = useWatch({ control: editor.form.control, name: 'recurrence' });
  // A series shows its checks in its preview, and a saved appointment would overlap its own row.
  const showsChecks = !recurrence.isEnabled && !editor.isSaved;

  async function bookAnyway(): Promise<void> {
    allowsOverlap.current = true;
    await editor.save();
    allowsOverlap.current = false;
  }

  const timeSection = (
    <TimeSection
      appointmentId={appointmentId}
      showsChecks={showsChecks}
      onBookAnyway={bookAnyway}
    />
  );
  if (appointmentId && isRescheduling) {
    return (
      <EditorScreen title={title} editor={editor}>
        <CurrentTimeSection appointmentId={appointmentId} />
        {timeSection}
      </EditorScreen>
    );
  }
  return (
    <EditorScreen title={title} editor={editor}>
      <ClientSection isNew={!appointmentId} />
      {timeSection}
      {!appointmentId && <RecurrenceSection isSaving={editor.isSaving} onBookAnyway={bookAnyway} />}
      <AppointmentDetailFields />
      <PhotosSection collection={photos} />
    </EditorScreen>
  );
}
