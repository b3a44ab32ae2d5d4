import { useMutation } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandLayout } from '@/components/auth/brand-layout';
import { Logo } from '@/components/auth/logo';
import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CoverableView } from '@/components/ui/coverable-view';
import { Text } from '@/components/ui/text';
import { BRAND_COLORS } from '@/constants/theme';
import { useAppLock } from '@/hooks/settings/use-app-lock';
import { useDependencies } from '@/hooks/use-dependencies';
import { describeError } from '@/lib/errors/describe-error';
import { authenticateOwner } from '@/lib/settings/app-lock';

function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const { deviceAuthentication } = useDependencies();
  const { mutate: requestUnlock, error } = useMutation({
    async mutationFn() {
      if (await authenticateOwner(deviceAuthentication)) onUnlock();
    },
  });

  useEffect(() => requestUnlock(), [requestUnlock]);

  return (
    <BrandLayout title={t('settings.appLock.lockedTitle')}>
      <Text color="secondaryText">{t('settings.appLock.lockedMessage')}</Text>
      {error && <InlineNotice color="error" title={describeError(error)} />}
      <Button
        icon="lock-open-outline"
        label={t('settings.appLock.unlock')}
        onPress={requestUnlock}
      />
    </BrandLayout>
  );
}

export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { isLocked, isConcealed, unlock } = useAppLock();
  return (
    <>
      <CoverableView cover={isLocked && <LockScreen onUnlock={unlock} />}>{children}</CoverableView>
      {isConcealed && !isLocked && (
        <LinearGradient colors={[BRAND_COLORS.dark, BRAND_COLORS.main]} style={styles.cover}>
          <Logo />
        </LinearGradient>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
