import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from '@/components/messaging/channel-icons';
import { ActionButton } from '@/components/ui/action-button';
import { StatusRow } from '@/components/ui/status-row';
import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useWorkspace } from '@/hooks/use-workspace';
import { keepBookingLink } from '@/lib/telegram/telegram-links';

interface BookingLinkRowProps {
  appointmentId: string;
  clientName: string;
}

export function BookingLinkRow({ appointmentId, clientName }: BookingLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();

  async function confirmKeeping(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('telegram.booking.keepTitle', { name: clientName }),
      message: t('telegram.booking.keepMessage'),
      confirmLabel: t('telegram.booking.keep'),
    });
    if (isConfirmed) await keepBookingLink(workspace, appointmentId);
  }

  return (
    <StatusRow
      icon={CHANNEL_ICONS.telegram}
      title={t('telegram.booking.title')}
      description={t('telegram.booking.description')}
    >
      <ActionButton label={t('telegram.booking.keep')} action={confirmKeeping} />
    </StatusRow>
  );
}
