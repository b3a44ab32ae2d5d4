import { cloneDeep, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { AppointmentFormValues } from '@/lib/appointments/appointment-form';
import { listLatestServices } from '@/lib/appointments/default-values';

import { SERVICE_FIELD_NAMES, useSetServices } from './use-set-services';

/**
 * Returns a function that selects a client's latest services, unless the owner has already changed
 * the services, duration or price.
 */
export function usePreselectServices(): (clientId: string) => void {
  const { store } = useWorkspace();
  const { getValues } = useFormContext<AppointmentFormValues>();
  const runAction = useRunAction();
  const setServices = useSetServices();
  const getServiceValues = (): unknown => cloneDeep(getValues(SERVICE_FIELD_NAMES));
  const [preselectedValues, setPreselectedValues] = useState(getServiceValues);

  return (clientId) =>
    void runAction(async () => {
      const services = await listLatestServices(store.db, clientId);
      if (!isEqual(getServiceValues(), preselectedValues)) return;
      setServices(services);
      setPreselectedValues(getServiceValues());
    });
}
