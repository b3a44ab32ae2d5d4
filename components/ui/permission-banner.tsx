import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { useRunAction } from '@/hooks/use-run-action';

import { Banner, type BannerProps } from './banner';

export function PermissionBanner(props: Omit<BannerProps, 'action'>): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const runAction = useRunAction();
  return (
    <Banner
      {...props}
      action={{
        label: t('common.openSettings'),
        icon: 'open-in-new',
        onPress: () => runAction(() => systemActions.openAppSettings()),
      }}
    />
  );
}
