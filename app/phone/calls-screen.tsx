import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { CallSettings } from '@/components/calls/call-settings';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useDependencies } from '@/hooks/use-dependencies';

export function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  const { phoneCalls } = useDependencies();
  const cause = Platform.OS === 'android' ? 'build' : 'ios';
  return (
    <Screen title={t('calls.title')}>
      {phoneCalls ? (
        <CallSettings phoneCalls={phoneCalls} />
      ) : (
        <EmptyState
          icon="phone-off-outline"
          title={t(`calls.unavailable.${cause}.title`)}
          message={t(`calls.unavailable.${cause}.message`)}
        />
      )}
    </Screen>
  );
}
