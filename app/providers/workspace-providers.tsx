import { QueryClientProvider } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { FirstSyncScreen } from '@/app/auth/first-sync-screen';
import { resolveConfirmation } from '@/hooks/feedback/confirmation-store';
import { dismissSnackbar } from '@/hooks/feedback/snackbar-store';
import { FormatterContext } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { ProfileContext } from '@/hooks/use-profile';
import { useWorkspace, WorkspaceContext } from '@/hooks/use-workspace';
import { profiles } from '@/lib/db/schema/profiles';
import { syncState } from '@/lib/db/schema/sync';
import { createFormatter } from '@/lib/format/formatter';
import type { DeviceLocale } from '@/lib/ports/device-locale';
import { getProfile } from '@/lib/profile/profile';
import { getSyncState } from '@/lib/sync/sync-state';
import type { Workspace } from '@/lib/workspace/types';

import { createQueryClient, invalidateChangedQueries } from './query-client';

/** Android changes these settings without restarting the app, so they are read on each return. */
function useDeviceLocale(): DeviceLocale {
  const { getDeviceLocale, appLifecycle } = useWorkspace().ports;
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);
  useEffect(
    () =>
      appLifecycle.subscribeToForeground(() => {
        const latest = getDeviceLocale();
        setDeviceLocale((previous) => (isEqual(previous, latest) ? previous : latest));
      }),
    [appLifecycle, getDeviceLocale],
  );
  return deviceLocale;
}

function ProfileProviders({ children }: { children: ReactNode }): ReactElement | null {
  const deviceLocale = useDeviceLocale();
  const { data: profile, error } = useLocalQuery({
    key: ['profile'],
    tables: [profiles, syncState],
    read: async (db) => ((await getSyncState(db)).last_synced_at ? getProfile(db) : null),
  });

  if (error) throw error;
  if (profile === undefined) return null;
  if (profile === null) return <FirstSyncScreen />;
  const settings = { ...deviceLocale, timeZone: profile.time_zone, region: profile.region };
  return (
    <ProfileContext value={profile}>
      <FormatterContext value={createFormatter(settings)}>{children}</FormatterContext>
    </ProfileContext>
  );
}

interface WorkspaceProvidersProps {
  workspace: Workspace;
  children: ReactNode;
}

export function WorkspaceProviders({ workspace, children }: WorkspaceProvidersProps): ReactElement {
  // One cache per workspace, so that no row outlives its user's session.
  const [queryClient] = useState(() => createQueryClient(workspace.ports.reportError));

  useEffect(() => {
    const unsubscribe = workspace.store.subscribe((change) => {
      void invalidateChangedQueries(queryClient, change);
    });
    return () => {
      unsubscribe();
      dismissSnackbar();
      resolveConfirmation('cancel');
    };
  }, [workspace, queryClient]);

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>
        <ProfileProviders>{children}</ProfileProviders>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
