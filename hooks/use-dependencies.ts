import type { LinkingOptions } from '@react-navigation/native';
import { invariant } from 'es-toolkit';
import { type ComponentType, createContext, use } from 'react';

import type { Ports } from '@/lib/ports';
import type { DateTimePickerProps } from '@/lib/ports/date-time-picker';
import type { Session } from '@/lib/session/session';

/** What an entry point passes to `registerApp`. */
export interface Dependencies extends Ports {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The source of the URLs with which the system opens the app. */
  deepLinks: Pick<LinkingOptions<object>, 'enabled' | 'getInitialURL' | 'prefixes' | 'subscribe'>;
}

export interface AppContextValue extends Dependencies {
  session: Session;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useDependencies(): AppContextValue {
  const value = use(AppContext);
  invariant(value, 'useDependencies requires an AppContext provider');
  return value;
}
