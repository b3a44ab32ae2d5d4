import { getProfile } from '@/lib/profile/profile';
import type { Workspace } from '@/lib/workspace/types';

import { createFormatter, type Formatter } from './formatter';

/** For code outside components, which use `useFormatter`. */
export async function loadFormatter({ store, ports }: Workspace): Promise<Formatter> {
  const { time_zone, region } = await getProfile(store.db);
  return createFormatter({ ...ports.getDeviceLocale(), timeZone: time_zone, region });
}
