import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useRow } from '@/hooks/use-local-query';
import type { Appointment } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';

import { HandMessageSheet } from './hand-message-sheet';

interface MessageButtonProps extends Partial<Pick<ButtonProps, 'fill' | 'label' | 'variant'>> {
  clientId: string;
  appointment?: Appointment;
}

export function MessageButton({
  clientId,
  appointment,
  ...buttonProps
}: MessageButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: client } = useRow(clients, clientId);
  return (
    <>
      <Button
        variant="tonal"
        icon="message-text-outline"
        label={t('messaging.message')}
        {...buttonProps}
        disabled={client === null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && client && (
        <HandMessageSheet
          client={client}
          appointment={appointment}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
