import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Appointment } from '@/lib/db/schema/appointments';

export function AddSaleButton({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: appointmentId, client_id: clientId } = appointment;
  return (
    <Button
      compact
      variant="text"
      icon="plus"
      label={t('stock.documents.addSale')}
      onPress={() =>
        navigation.navigate('DocumentEditor', { kind: 'sale', appointmentId, clientId })
      }
    />
  );
}
