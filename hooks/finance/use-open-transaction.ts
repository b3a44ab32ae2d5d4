import { useNavigation } from '@react-navigation/native';

import type { TransactionEntry } from '@/lib/finance/transaction-list';

/** A transaction that another record posted opens that record, which keeps the two consistent. */
export function useOpenTransaction(): (entry: TransactionEntry) => void {
  const navigation = useNavigation();
  return ({ id: transactionId, type, document_id, appointment_id, client_id }) => {
    if (document_id) {
      navigation.navigate('DocumentDetail', { documentId: document_id });
    } else if (appointment_id) {
      navigation.navigate('AppointmentDetail', { appointmentId: appointment_id });
    } else if (type === 'settlement' && client_id) {
      navigation.navigate('SettlementEditor', { clientId: client_id, transactionId });
    } else {
      navigation.navigate('TransactionEditor', { transactionId });
    }
  };
}
