import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { AppLockGate } from '@/components/settings/app-lock-gate';
import { CoverableView } from '@/components/ui/coverable-view';
import { type AppContextValue, useDependencies } from '@/hooks/use-dependencies';

import { SignInScreen } from './auth/sign-in-screen';
import { CrashScreen } from './crash-screen';
import { RootNavigation } from './navigation/root-navigation';
import { AppProviders } from './providers/app-providers';
import { WorkspaceProviders } from './providers/workspace-providers';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

function SessionSwitch(): ReactElement | null {
  const { session } = useDependencies();
  const { showBoundary } = useErrorBoundary();
  const state = useStore(session.state);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded && state.status !== 'loading';

  useEffect(() => {
    session.restore().catch(showBoundary);
  }, [session, showBoundary]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (fontError) throw fontError;
  if (!isReady) return null;
  if (state.status === 'signedOut') return <SignInScreen />;
  const { user } = state.credentials;
  return (
    <CoverableView cover={state.status === 'expired' && <SignInScreen expiredEmail={user.email} />}>
      <WorkspaceProviders key={user.id} workspace={state.handle.workspace}>
        <AppLockGate>
          <RootNavigation />
        </AppLockGate>
      </WorkspaceProviders>
    </CoverableView>
  );
}

export function Root({ context }: { context: AppContextValue }): ReactElement {
  return (
    <AppProviders context={context}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => {
          SplashScreen.hide();
          context.reportError(error);
        }}
      >
        <SessionSwitch />
      </ErrorBoundary>
    </AppProviders>
  );
}
