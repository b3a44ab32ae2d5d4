import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmOverlap } from '@/hooks/appointments/use-confirm-overlap';
import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { answerRequest, type PendingRequest, type RequestAnswer } from '@/lib/booking/requests';
import type { MessageContext } from '@/lib/messaging/queries';
import { toPlainSpaces } from '@/lib/text/plain-spaces';

import { useAnswerChannel } from './use-answer-channel';

export type AnswerHandler = (request: PendingRequest, answer: RequestAnswer) => Promise<void>;

interface HandMessage extends MessageContext {
  initialText: string;
  onDismiss: () => void;
}

interface RequestAnswering {
  submitAnswer: AnswerHandler;
  /** The message to offer after answering a client whom no automatic channel reaches. */
  handMessage: HandMessage | null;
}

export function useAnswerRequest(): RequestAnswering {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const runAction = useRunAction();
  const confirmOverlap = useConfirmOverlap();
  const getChannel = useAnswerChannel();
  const [handMessage, setHandMessage] = useState<HandMessage | null>(null);

  const submitAnswer: AnswerHandler = async (request, answer) => {
    const { appointment, client } = request;
    const name = appointment.clientName;
    const time = formatDateTime(appointment.start_at, 'weekdayMonthDay');
    const isConfirmed =
      answer === 'booked'
        ? await confirmOverlap(appointment, appointment.id)
        : await requestConfirmation({
            title: t('booking.requests.declineTitle', { name }),
            message: t('booking.requests.declineMessage', { time }),
            confirmLabel: t('booking.requests.decline'),
            isDestructive: true,
          });
    if (!isConfirmed) return;
    const isSaved = await runAction(() =>
      store.write((writer) => answerRequest(writer, appointment, answer)),
    );
    if (!isSaved) return;

    if (client && getChannel(request) === 'hand') {
      const initialText = t(`booking.requests.handMessages.${answer}`, {
        name,
        time: toPlainSpaces(time),
      });
      setHandMessage({ client, appointment, initialText, onDismiss: () => setHandMessage(null) });
    } else {
      showSnackbar({ text: t(`booking.requests.answered.${answer}`) });
    }
  };

  return { submitAnswer, handMessage };
}
