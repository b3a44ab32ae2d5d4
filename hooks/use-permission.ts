import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Permission, PermissionStatus } from '@/lib/ports/permission';

import { useRefetchOnForeground } from './use-refetch-on-foreground';

export interface PermissionState {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  /** Resolves to whether the permission is granted. */
  request: () => Promise<boolean>;
}

/** Tracks `permission` under `name`, and checks it again whenever the owner returns to the app. */
export function usePermission(name: string, permission: Permission): PermissionState {
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data, refetch } = useQuery({ queryKey, queryFn: () => permission.getStatus() });

  useRefetchOnForeground(refetch);

  return {
    status: data,
    async request() {
      const status = await permission.request();
      queryClient.setQueryData(queryKey, status);
      return status === 'granted';
    },
  };
}
