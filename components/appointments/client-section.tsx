import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CallLogPicker } from '@/components/calls/call-log-picker';
import { ClientField } from '@/components/clients/client-field';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { usePreselectServices } from '@/hooks/appointments/use-preselect-services';
import type { AppointmentFormValues } from '@/lib/appointments/appointment-form';
import type { Client } from '@/lib/db/schema/clients';

import { ServiceChips } from './service-chips';

export function ClientSection({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<AppointmentFormValues>();
  const { field, fieldState } = useController({ control, name: 'client_id' });
  const preselectServices = usePreselectServices();

  function selectClient(client: Client): void {
    field.onChange(client.id);
    if (isNew) preselectServices(client.id);
  }

  return (
    <Section title={t('appointments.whoSection')}>
      <Card>
        <CallLogPicker onSelect={selectClient}>
          <ClientField
            clientId={field.value}
            error={fieldState.error?.message}
            onChange={selectClient}
          />
        </CallLogPicker>
        <ServiceChips />
      </Card>
    </Section>
  );
}
