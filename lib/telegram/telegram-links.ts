import type { ApiSchemas } from '@/lib/api/types';
import type { Workspace } from '@/lib/workspace/types';

/** Returns the URL that links a chat to a client or, when `clientId` is null, to the owner. */
export async function fetchInviteUrl(
  { api, syncEngine }: Workspace,
  clientId: string | null,
): Promise<string> {
  // The server invites only a client that it has stored.
  await syncEngine.runSync();
  const body: ApiSchemas['InviteRequest'] = { client_id: clientId };
  return (await api.post<ApiSchemas['InviteResponse']>('/telegram/invites', body)).data.url;
}

export async function unlinkChat(
  { api, syncEngine }: Workspace,
  clientId: string | null,
): Promise<void> {
  await api.delete(clientId ? `/telegram/client-links/${clientId}` : '/telegram/owner-link');
  await syncEngine.runSync();
}

/** Makes the chat that is linked to one booking the chat of its client. */
export async function keepBookingLink(
  { api, syncEngine }: Workspace,
  appointmentId: string,
): Promise<void> {
  await api.post(`/telegram/booking-links/${appointmentId}/keep`);
  await syncEngine.runSync();
}
