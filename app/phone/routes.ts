import { CallsScreen } from './calls-screen';
import { WidgetScreen } from './widget-screen';

export const phoneRoutes = {
  Calls: CallsScreen,
  Widget: WidgetScreen,
};
