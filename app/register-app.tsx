import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Dependencies } from '@/hooks/use-dependencies';
import { createSession } from '@/lib/session/session';

import { Root } from './root';

export function registerApp(dependencies: Dependencies): void {
  const session = createSession(dependencies);
  const context = { ...dependencies, session };
  dependencies.backgroundTask.define(session.runBackgroundWork);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <Root context={context} />);
}
