import { useFormContext } from 'react-hook-form';

import { useFormatter } from '@/hooks/use-formatter';
import { useProfile } from '@/hooks/use-profile';
import {
  type AppointmentFormValues,
  type BookedService,
  sumServices,
} from '@/lib/appointments/appointment-form';

export const SERVICE_FIELD_NAMES = ['currency', 'services', 'duration', 'price'] as const;

/** Returns a function that sets the form's services, and its duration and price to their sums. */
export function useSetServices(): (services: BookedService[]) => void {
  const { locale } = useFormatter();
  const { base_currency } = useProfile();
  const { setValue, trigger } = useFormContext<AppointmentFormValues>();
  return (services) => {
    const values = sumServices(services, base_currency, locale);
    for (const name of SERVICE_FIELD_NAMES) setValue(name, values[name], { shouldDirty: true });
    void trigger(SERVICE_FIELD_NAMES);
  };
}
