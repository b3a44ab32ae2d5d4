import { useQuery } from '@tanstack/react-query';

import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useWorkspace } from '@/hooks/use-workspace';
import {
  type Integrations,
  INTEGRATIONS_SETTING,
  refreshIntegrations,
} from '@/lib/settings/integrations';

/** Returns the server's last answer, which is kept offline, and asks again on mount. */
export function useIntegrations(): Integrations {
  const workspace = useWorkspace();
  const [integrations] = useDeviceSetting(INTEGRATIONS_SETTING);
  useQuery({ queryKey: ['integrations'], queryFn: () => refreshIntegrations(workspace) });
  return integrations;
}
