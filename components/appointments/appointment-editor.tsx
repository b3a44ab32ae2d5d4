import { type ReactElement, useRef } from 'react';

import { PhotosSection } from '@/components/attachments/photos-section';
import { EditorScreen } from '@/components/ui/editor-screen';
import { usePhotoDraft } from '@/hooks/attachments/use-photo-draft';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import {
  type AppointmentFormValues,
  createAppointmentSchema,
} from '@/lib/appointments/appointment-form';
import { saveAppointment } from '@/lib/appointments/save-appointment';
import type { Appointment } from '@/lib/db/schema/appointments';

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
  const { locale } = useFormatter();
  const allowsOverlap = useRef(false);
  const editor = useEditorForm({
    schema: (values: AppointmentFormValues) => createAppointmentSchema(values.currency, locale),
    defaultValues,
    hasExternalEdits: photos.isDirty,
    async onSave(input) {
      const options = { appointmentId, allowsOverlap: allowsOverlap.current };
      onSaved(await photos.saveWithOwner((writer) => saveAppointment(writer, input, options)));
    },
  });

  async function bookAnyway(): Promise<void> {
    allowsOverlap.current = true;
    await editor.save();
    allowsOverlap.current = false;
  }

  const timeSection = (
    <TimeSection appointmentId={appointmentId} isSaved={editor.isSaved} onBookAnyway={bookAnyway} />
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
      <AppointmentDetailFields />
      <PhotosSection collection={photos} />
    </EditorScreen>
  );
}
