import { useNavigation } from '@react-navigation/native';

import type { StockMovement } from '@/lib/db/schema/stock';

type MovementReference = Pick<StockMovement, 'kind' | 'source_id' | 'product_id'>;

/** Returns a function that opens the appointment, document or adjustment behind a movement. */
export function useOpenMovementSource(): (movement: MovementReference) => void {
  const navigation = useNavigation();
  return ({ kind, source_id, product_id }) => {
    if (kind === 'material') {
      navigation.navigate('AppointmentDetail', { appointmentId: source_id });
    } else if (kind === 'sale' || kind === 'purchase') {
      navigation.navigate('DocumentDetail', { documentId: source_id });
    } else {
      navigation.navigate('AdjustmentEditor', { productId: product_id, documentId: source_id });
    }
  };
}
