import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { type DeviceSession, revokeDeviceSession } from '@/lib/settings/account';

interface DeviceRowProps {
  session: DeviceSession;
  onSignedOut: () => void;
}

export function DeviceRow({ session, onSignedOut }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const runAction = useRunAction();
  const name = session.device_name || t('settings.devices.unnamed');
  const time = formatDateTime(session.last_active_at, 'monthDay');

  async function confirmAndSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.devices.signOut.title', { name }),
      message: t('settings.devices.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeDeviceSession(api, session.id);
    onSignedOut();
  }

  const signOutButton = (
    <Button
      compact
      variant="destructive"
      label={t('settings.signOut.action')}
      accessibilityLabel={t('settings.devices.signOut.label', { name })}
      onPress={() => runAction(confirmAndSignOut)}
    />
  );
  return (
    <ListRow
      plain
      leading={<IconTile icon="cellphone" />}
      title={name}
      subtitle={
        session.is_current
          ? t('settings.devices.activeNow')
          : t('settings.devices.lastActive', { time })
      }
      trailing={
        session.is_current ? <Badge label={t('settings.devices.current')} /> : signOutButton
      }
    />
  );
}
