import { CallsScreen } from './calls-screen';
import { DriveScreen } from './drive-screen';
import { WidgetScreen } from './widget-screen';

export const phoneRoutes = {
  Calls: CallsScreen,
  Drive: DriveScreen,
  Widget: WidgetScreen,
};
