import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MessageRow } from '@/components/messaging/message-row';
import { useFailureText } from '@/hooks/reminders/use-failure-text';
import type { Message } from '@/lib/db/schema/messaging';

import { ResendMessageButton } from './resend-message-button';

interface LoggedMessageRowProps {
  message: Message;
  clientName?: string;
}

/** A failed message offers "Send by hand". Any other opens its appointment, if it has one. */
export function LoggedMessageRow(props: LoggedMessageRowProps): ReactElement {
  const navigation = useNavigation();
  const { message } = props;
  const failureText = useFailureText(message.error);
  const appointmentId = message.appointment_id;

  if (message.status === 'failed') {
    const action = <ResendMessageButton key={message.id} message={message} />;
    return <MessageRow {...props} failureText={failureText} action={action} />;
  }
  if (!appointmentId) return <MessageRow {...props} />;
  return (
    <MessageRow
      {...props}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
    />
  );
}
