import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { appointmentRoutes } from '@/app/appointments/routes';
import { bookingRoutes } from '@/app/booking/routes';
import { clientRoutes } from '@/app/clients/routes';
import { financeRoutes } from '@/app/finance/routes';
import { phoneRoutes } from '@/app/phone/routes';
import { buildNavigationTheme } from '@/app/providers/library-themes';
import { reminderRoutes } from '@/app/reminders/routes';
import { reportRoutes } from '@/app/reports/routes';
import { scheduleRoutes } from '@/app/schedules/routes';
import { serviceRoutes } from '@/app/services/routes';
import { settingsRoutes } from '@/app/settings/routes';
import { stockRoutes } from '@/app/stock/routes';
import { subscriptionRoutes } from '@/app/subscription/routes';
import { syncRoutes } from '@/app/sync/routes';
import { OverlayHost } from '@/components/ui/overlay-host';
import { useDependencies } from '@/hooks/use-dependencies';
import { useTheme } from '@/hooks/use-theme';

import { navigationRef } from './navigation-ref';
import { Tabs } from './tabs';

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <OverlayHost>{children}</OverlayHost>,
  screens: {
    Tabs,
    ...appointmentRoutes,
    ...bookingRoutes,
    ...clientRoutes,
    ...financeRoutes,
    ...phoneRoutes,
    ...reminderRoutes,
    ...reportRoutes,
    ...scheduleRoutes,
    ...serviceRoutes,
    ...settingsRoutes,
    ...stockRoutes,
    ...subscriptionRoutes,
    ...syncRoutes,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation(): ReactElement {
  const { deepLinks } = useDependencies();
  // initialRouteName puts the tabs under a screen that a link opens from a cold start.
  const linking = { ...deepLinks, config: { initialRouteName: 'Tabs' } };
  return (
    <Navigation ref={navigationRef} linking={linking} theme={buildNavigationTheme(useTheme())} />
  );
}
