import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HandMessageSheet } from '@/components/messaging/hand-message-sheet';
import { Button } from '@/components/ui/button';
import type { MessageContext } from '@/lib/messaging/queries';

export function SendByHandButton({
  text,
  ...context
}: MessageContext & { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="tonal"
        icon="message-text-outline"
        label={t('reminders.sendByHand')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HandMessageSheet {...context} initialText={text} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
