import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '@/components/booking/request-card';
import { HandMessageSheet } from '@/components/messaging/hand-message-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useAnswerRequest } from '@/hooks/booking/use-answer-request';
import { usePendingRequests } from '@/hooks/booking/use-pending-requests';

export function BookingRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submitAnswer, handMessage } = useAnswerRequest();
  const emptyState = (
    <EmptyState
      icon="inbox-outline"
      title={t('booking.requests.emptyTitle')}
      message={t('booking.requests.emptyMessage')}
      action={{
        variant: 'tonal',
        label: t('booking.requests.openSettings'),
        onPress: () => navigation.navigate('BookingSettings', undefined, { pop: true }),
      }}
    />
  );

  return (
    <Screen title={t('booking.requests.title')}>
      <QueryView query={usePendingRequests()}>
        {(requests) =>
          requests.length === 0 ? (
            emptyState
          ) : (
            <List
              data={requests}
              keyExtractor={(request) => request.appointment.id}
              renderItem={({ item }) => <RequestCard request={item} onAnswer={submitAnswer} />}
            />
          )
        }
      </QueryView>
      {handMessage && <HandMessageSheet {...handMessage} />}
    </Screen>
  );
}
