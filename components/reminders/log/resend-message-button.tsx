import type { ReactElement } from 'react';

import { SendByHandButton } from '@/components/reminders/send-by-hand-button';
import { Row } from '@/components/ui/stack';
import { useRow } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import type { Message } from '@/lib/db/schema/messaging';
import { canResendMessage } from '@/lib/reminders/message-log';

export function ResendMessageButton({ message }: { message: Message }): ReactElement | null {
  const now = useNow();
  const { data: client } = useRow(clients, message.client_id);
  const { data: appointment } = useRow(appointments, message.appointment_id);
  if (!client || !appointment || !canResendMessage(message, appointment, now)) return null;
  return (
    <Row>
      <SendByHandButton client={client} appointment={appointment} text={message.body} />
    </Row>
  );
}
