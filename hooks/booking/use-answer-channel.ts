import { useIntegrations } from '@/hooks/settings/use-integrations';
import { useNow } from '@/hooks/use-now';
import { type AnswerChannel, getAnswerChannel, type PendingRequest } from '@/lib/booking/requests';

/** Returns a function that gives null for a request whose time has passed: nobody is told. */
export function useAnswerChannel(): (request: PendingRequest) => AnswerChannel | null {
  const now = useNow();
  const hasTelegram = useIntegrations().telegram ?? true;
  return (request) =>
    request.appointment.start_at > now ? getAnswerChannel(request, hasTelegram) : null;
}
