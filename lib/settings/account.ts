import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '@/lib/api/types';

type SessionList = ApiSchemas['SessionListResponse'];
export type DeviceSession = SessionList['sessions'][number];

export async function fetchDeviceSessions(api: AxiosInstance): Promise<DeviceSession[]> {
  return (await api.get<SessionList>('/auth/sessions')).data.sessions;
}

export async function revokeDeviceSession(api: AxiosInstance, sessionId: string): Promise<void> {
  await api.delete(`/auth/sessions/${sessionId}`);
}

export async function requestDeletionCode(api: AxiosInstance): Promise<void> {
  await api.post('/account/deletion-code');
}

export async function deleteAccount(api: AxiosInstance, code: string): Promise<void> {
  const body: ApiSchemas['DeletionRequest'] = { code };
  await api.post('/account/deletion', body);
}
