import type { ReactElement } from 'react';

import { CallButton } from '@/components/clients/call-button';
import { MessageButton } from '@/components/messaging/message-button';
import { Row } from '@/components/ui/stack';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import type { Client } from '@/lib/db/schema/clients';

interface ContactButtonsProps {
  client: Client;
  appointment: AppointmentSummary;
}

export function ContactButtons({ client, appointment }: ContactButtonsProps): ReactElement {
  return (
    <Row gap="sm">
      <CallButton fill phones={client.phones} />
      <MessageButton fill clientId={client.id} appointment={appointment} />
    </Row>
  );
}
