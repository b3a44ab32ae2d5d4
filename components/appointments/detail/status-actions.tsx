import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChargeButton } from '@/components/balances/charge-button';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { useCancelAppointment } from '@/hooks/appointments/use-cancel-appointment';
import { useSetAppointmentStatus } from '@/hooks/appointments/use-set-appointment-status';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { isOpenStatus } from '@/lib/appointments/status';

export function StatusActions({ appointment }: { appointment: AppointmentSummary }): ReactElement {
  const { t } = useTranslation();
  const setStatus = useSetAppointmentStatus();
  const cancelAppointment = useCancelAppointment();

  if (!isOpenStatus(appointment.status)) {
    return (
      <Button
        variant="outlined"
        icon="undo-variant"
        label={t('appointments.reopen')}
        onPress={() => setStatus(appointment, 'booked')}
      />
    );
  }
  return (
    <>
      <ChargeButton appointment={appointment} icon="check" label={t('appointments.complete')} />
      <Row gap="sm">
        <Button
          fill
          variant="outlined"
          icon="account-off-outline"
          label={t('appointments.statuses.no_show')}
          onPress={() => setStatus(appointment, 'no_show')}
        />
        <Button
          fill
          variant="destructive"
          icon="close"
          label={t('common.cancel')}
          accessibilityLabel={t('appointments.cancel')}
          onPress={() => cancelAppointment(appointment)}
        />
      </Row>
    </>
  );
}
