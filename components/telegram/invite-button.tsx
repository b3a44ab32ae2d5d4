import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import type { Client } from '@/lib/db/schema/clients';

import { InviteSheet } from './invite-sheet';

interface InviteButtonProps {
  client: Client;
  label: string;
}

export function InviteButton({ client, label }: InviteButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button compact variant="tonal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <InviteSheet client={client} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
