import type { ReactElement } from 'react';

import { NotificationsButton } from '@/components/notifications/notifications-button';
import { UsageCounter } from '@/components/subscription/usage-counter';
import { SyncButton } from '@/components/sync/sync-button';

/** A window 320 wide fits three of these beside the title. */
export function CalendarHeaderActions(): ReactElement {
  return (
    <>
      <UsageCounter />
      <SyncButton />
      <NotificationsButton />
    </>
  );
}
