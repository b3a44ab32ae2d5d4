import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { usePreferredTheme } from '@/hooks/settings/use-preferred-theme';
import { AppContext, type AppContextValue } from '@/hooks/use-dependencies';
import { ThemeContext } from '@/hooks/use-theme';
import { i18n } from '@/lib/i18n';

import { buildPaperTheme } from './library-themes';
import { createQueryClient } from './query-client';

interface AppProvidersProps {
  context: AppContextValue;
  children: ReactNode;
}

export function AppProviders({ context, children }: AppProvidersProps): ReactElement {
  const theme = usePreferredTheme(context);
  const [queryClient] = useState(() => createQueryClient(context.reportError));
  return (
    <AppContext value={context}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeContext value={theme}>
                <PaperProvider theme={buildPaperTheme(theme)}>
                  <StatusBar style={theme.isDark ? 'light' : 'dark'} />
                  {children}
                </PaperProvider>
              </ThemeContext>
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </AppContext>
  );
}
