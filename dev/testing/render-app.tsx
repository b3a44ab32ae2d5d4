import { render } from '@testing-library/react-native';

import { DateTimePicker } from '@/adapters/date-time-picker';
import { deepLinks } from '@/adapters/deep-links';
import { RootNavigation } from '@/app/navigation/root-navigation';
import { AppProviders } from '@/app/providers/app-providers';
import { WorkspaceProviders } from '@/app/providers/workspace-providers';
import { createSession } from '@/lib/session/session';
import type { Workspace } from '@/lib/workspace/types';

/** Renders `element`, by default the whole signed-in app, with React Native's own components. */
export function renderApp(workspace: Workspace, element = <RootNavigation />): void {
  const context = {
    ...workspace.ports,
    DateTimePicker,
    deepLinks,
    session: createSession(workspace.ports),
  };
  render(
    <AppProviders context={context}>
      <WorkspaceProviders workspace={workspace}>{element}</WorkspaceProviders>
    </AppProviders>,
  );
}
