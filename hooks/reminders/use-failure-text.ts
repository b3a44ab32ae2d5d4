import { useDeviceSetting } from '@/hooks/use-device-setting';
import { describeFailure } from '@/lib/reminders/failure-text';
import { INTEGRATIONS_SETTING } from '@/lib/settings/integrations';

export function useFailureText(error: string | null): string | undefined {
  // Each row of a list calls this, and useIntegrations would make a request on each mount.
  const [integrations] = useDeviceSetting(INTEGRATIONS_SETTING);
  return error ? describeFailure(error, integrations) : undefined;
}
