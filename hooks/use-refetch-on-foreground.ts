import { useEffect } from 'react';

import { useDependencies } from './use-dependencies';

/** For a query whose source changes outside the app, such as a permission or the call log. */
export function useRefetchOnForeground(refetch: () => unknown): void {
  const { appLifecycle } = useDependencies();
  useEffect(() => appLifecycle.subscribeToForeground(() => refetch()), [appLifecycle, refetch]);
}
