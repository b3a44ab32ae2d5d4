import type { ApiSchemas } from '@/lib/api/types';
import type { Workspace } from '@/lib/workspace/types';

/** Returns the URL where the client manages the appointment. Rejects with ApiError offline. */
export async function fetchSelfServiceUrl(
  { api, syncEngine }: Workspace,
  appointmentId: string,
): Promise<string> {
  // The server links only an appointment that it has stored.
  await syncEngine.runSync();
  const response = await api.post<ApiSchemas['SelfServiceLinkResponse']>(
    `/booking/appointments/${appointmentId}/link`,
  );
  return response.data.url;
}
