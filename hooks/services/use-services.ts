import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { type Service, services } from '@/lib/db/schema/services';
import { listServices } from '@/lib/services/queries';

export function useServices(): UseQueryResult<Service[]> {
  return useLocalQuery({ key: ['services'], tables: [services], read: listServices });
}
