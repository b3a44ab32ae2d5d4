import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageButton } from '@/components/messaging/message-button';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useDependencies } from '@/hooks/use-dependencies';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import type { Client } from '@/lib/db/schema/clients';

interface ContactButtonsProps {
  client: Client;
  appointment: AppointmentSummary;
}

export function ContactButtons({ client, appointment }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const [phone] = client.phones;

  function callClient(): void {
    systemActions
      .openUrl(`tel:${phone}`)
      .catch(() => showSnackbar({ text: t('appointments.callUnavailable') }));
  }

  return (
    <Row gap="sm">
      {phone ? (
        <Button
          fill
          variant="tonal"
          icon="phone-outline"
          label={t('appointments.call')}
          onPress={callClient}
        />
      ) : null}
      <MessageButton fill clientId={client.id} appointment={appointment} />
    </Row>
  );
}
