import type { ReactElement, ReactNode } from 'react';

import { HandMessageSheet } from '@/components/messaging/hand-message-sheet';
import { useAnswerRequest } from '@/hooks/booking/use-answer-request';
import { usePendingRequests } from '@/hooks/booking/use-pending-requests';
import type { Appointment } from '@/lib/db/schema/appointments';

import { AnswerButtons } from './answer-buttons';

interface RequestActionsProps {
  appointment: Appointment;
  /** The actions of an appointment that is not a pending request. */
  children: ReactNode;
}

/** It wraps the other actions, so that its message sheet stays open after the status changes. */
export function RequestActions({ appointment, children }: RequestActionsProps): ReactElement {
  const { submitAnswer, handMessage } = useAnswerRequest();
  const request = usePendingRequests().data?.find(
    (pending) => pending.appointment.id === appointment.id,
  );
  return (
    <>
      {appointment.status === 'pending_online'
        ? request && <AnswerButtons request={request} onAnswer={submitAnswer} />
        : children}
      {handMessage && <HandMessageSheet {...handMessage} />}
    </>
  );
}
