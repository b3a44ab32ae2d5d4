import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentEditor } from '@/components/appointments/appointment-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import {
  type AppointmentFormValues,
  buildAppointmentFormValues,
  sumServices,
} from '@/lib/appointments/appointment-form';
import { findRow } from '@/lib/db/find-row';
import { appointments } from '@/lib/db/schema/appointments';
import { listSchedules } from '@/lib/schedules/queries';
import type { WallClock } from '@/lib/time/zoned-time';

type Props = StaticScreenProps<
  Partial<WallClock> & { appointmentId?: string; clientId?: string; templateId?: string }
>;

export function AppointmentEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { base_currency } = useProfile();
  const today = useToday();
  const { appointmentId, clientId = '', date = today, time = '09:00' } = route.params;
  const title = t(appointmentId ? 'appointments.editTitle' : 'appointments.newTitle');

  const defaultValuesQuery = useLocalQuery({
    key: ['appointments', 'formValues', route.params],
    tables: [],
    async read(db): Promise<AppointmentFormValues> {
      const appointment = appointmentId && (await findRow(db, appointments, appointmentId));
      if (appointment) return buildAppointmentFormValues(appointment, formatter);
      const schedule = (await listSchedules(db)).find(({ archived }) => !archived);
      const totals = sumServices([], base_currency, formatter.locale);
      return {
        ...totals,
        date,
        time,
        client_id: clientId,
        schedule_id: schedule?.id ?? '',
        note: '',
      };
    },
  });

  return (
    <EditorLoader title={title} query={defaultValuesQuery}>
      {(defaultValues) => (
        <AppointmentEditor
          title={title}
          appointmentId={appointmentId}
          defaultValues={defaultValues}
        />
      )}
    </EditorLoader>
  );
}
