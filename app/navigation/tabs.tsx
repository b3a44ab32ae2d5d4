import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CalendarScreen } from '@/app/calendar/calendar-screen';
import { CatalogScreen } from '@/app/catalog/catalog-screen';
import { ClientsScreen } from '@/app/clients/clients-screen';
import { FinanceScreen } from '@/app/finance/finance-screen';
import { NavigationEffects } from '@/app/providers/navigation-effects';
import { MoreScreen } from '@/app/settings/more-screen';
import { dismissSnackbar } from '@/hooks/feedback/snackbar-store';
import { FullWidthContext } from '@/hooks/use-gutter';

import { TabBar } from './tab-bar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <NavigationEffects>
      <FullWidthContext value>{children}</FullWidthContext>
    </NavigationEffects>
  ),
  screenListeners: { tabPress: dismissSnackbar },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Calendar: CalendarScreen,
    Clients: ClientsScreen,
    Catalog: CatalogScreen,
    Finance: FinanceScreen,
    More: MoreScreen,
  },
});
