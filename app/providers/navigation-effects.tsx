import type { ReactNode } from 'react';

/** Mounted once around the tabs, for hooks that follow device events and may navigate. */
export function NavigationEffects({ children }: { children: ReactNode }): ReactNode {
  return children;
}
