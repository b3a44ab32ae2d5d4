import { useMutation } from '@tanstack/react-query';

import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { describeError } from '@/lib/errors/describe-error';
import { connectGoogle } from '@/lib/google/connect-google';
import {
  disconnectGoogle,
  GOOGLE_STATUSES_SETTING,
  type GoogleScope,
  type GoogleStatus,
} from '@/lib/google/connection';

interface GoogleConnection {
  status: GoogleStatus;
  isConnecting: boolean;
  /** Shows a failure to the owner, and resolves to whether the scope is now connected. */
  connect: () => Promise<boolean>;
  disconnect: () => Promise<boolean>;
}

export function useGoogleConnection(scope: GoogleScope): GoogleConnection {
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const [statuses] = useDeviceSetting(GOOGLE_STATUSES_SETTING);
  const connection = useMutation({
    mutationFn: () => connectGoogle(workspace, scope),
    onError: (error) => showSnackbar({ text: describeError(error) }),
  });
  return {
    status: statuses[scope] ?? 'disconnected',
    isConnecting: connection.isPending,
    connect: () => connection.mutateAsync().catch(() => false),
    disconnect: () => runAction(() => disconnectGoogle(workspace, scope)),
  };
}
