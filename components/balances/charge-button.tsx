import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { dismissSnackbar } from '@/hooks/feedback/snackbar-store';
import type { AppointmentSummary } from '@/lib/appointments/queries';

import { AppointmentChargeSheet } from './appointment-charge-sheet';

interface ChargeButtonProps extends Omit<ButtonProps, 'onPress'> {
  appointment: AppointmentSummary;
}

/** Opens the appointment's checkout or fee. */
export function ChargeButton({ appointment, ...buttonProps }: ChargeButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    // A status change's snackbar would cover the sheet's fields.
    dismissSnackbar();
    setIsOpen(true);
  }

  return (
    <>
      <Button {...buttonProps} onPress={openSheet} />
      {isOpen && (
        <AppointmentChargeSheet appointment={appointment} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
