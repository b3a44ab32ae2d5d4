import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { PermissionBanner } from '@/components/ui/permission-banner';
import { useDependencies } from '@/hooks/use-dependencies';
import { usePermission } from '@/hooks/use-permission';
import { useRunAction } from '@/hooks/use-run-action';

export function AlertPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { pushGateway } = useDependencies();
  const { status, request } = usePermission('notifications', pushGateway.permission);
  const runAction = useRunAction();
  const message = t('notifications.permission.message');

  if (status === 'denied') {
    const title = t('notifications.permission.deniedTitle');
    return <PermissionBanner icon="bell-off-outline" title={title} message={message} />;
  }
  if (status !== 'undetermined') return null;
  return (
    <Banner
      color="primary"
      icon="bell-ring-outline"
      title={t('notifications.permission.title')}
      message={message}
      action={{ label: t('notifications.permission.allow'), onPress: () => runAction(request) }}
    />
  );
}
