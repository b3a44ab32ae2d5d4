import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { Client } from '@/lib/db/schema/clients';

import { InviteSheet } from './invite-sheet';

interface InviteButtonProps extends Pick<ButtonProps, 'icon' | 'label'> {
  client: Client;
}

export function InviteButton({ client, ...buttonProps }: InviteButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button compact variant="tonal" {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && <InviteSheet client={client} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
