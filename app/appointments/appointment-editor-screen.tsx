import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentEditor } from '@/components/appointments/appointment-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useWorkspace } from '@/hooks/use-workspace';
import { type AppointmentEditorParams, loadDefaultValues } from '@/lib/appointments/default-values';
import type { Instant } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

type Props = StaticScreenProps<AppointmentEditorParams & { isRescheduling?: boolean }>;

export function AppointmentEditorScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { locale, timeZone, formatDateTime } = useFormatter();
  const editTitle = t(params.isRescheduling ? 'appointments.reschedule' : 'appointments.editTitle');
  const title = params.appointmentId ? editTitle : t('appointments.newTitle');
  const defaultValuesQuery = useLocalQuery({
    key: ['appointments', 'formValues', params],
    tables: [],
    read: () => loadDefaultValues(workspace, params, locale),
  });

  /** Confirms a new booking that the screen under the editor does not show. */
  function announceBooking(start: Instant, initialStart: Instant): void {
    const isSameDate =
      toWallClock(start, timeZone).date === toWallClock(initialStart, timeZone).date;
    if (params.appointmentId || (isSameDate && !params.templateId)) return;
    const time = formatDateTime(start, 'weekdayMonthDay');
    showSnackbar({ text: t('appointments.bookedFor', { time }) });
  }

  return (
    <EditorLoader title={title} query={defaultValuesQuery}>
      {(defaultValues) => (
        <AppointmentEditor
          title={title}
          appointmentId={params.appointmentId}
          isRescheduling={params.isRescheduling}
          defaultValues={defaultValues}
          onSaved={({ start_at }) => announceBooking(start_at, defaultValues.start_at)}
        />
      )}
    </EditorLoader>
  );
}
