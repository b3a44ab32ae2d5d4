import type { ReactNode } from 'react';

import { usePurchaseUpdates } from '@/hooks/billing/use-purchase-updates';
import { useAlertPresses } from '@/hooks/notifications/use-alert-presses';

/** Mounted once around the tabs, for hooks that follow device events and may navigate. */
export function NavigationEffects({ children }: { children: ReactNode }): ReactNode {
  useAlertPresses();
  usePurchaseUpdates();
  return children;
}
