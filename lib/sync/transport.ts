import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '@/lib/api/types';

export type PushedOp = ApiSchemas['PushRequest.SyncOp'];
export type PushResponse = ApiSchemas['PushResponse'];
export type PullResponse = ApiSchemas['PullResponse'];

/** Both calls reject with `server_restored` when `epoch` is not the server's. */
export interface SyncTransport {
  pushOps(ops: PushedOp[], epoch: number): Promise<PushResponse>;
  pullPage(since: number, epoch: number): Promise<PullResponse>;
}

/** A full batch on a slow mobile connection outlasts the default timeout. */
const SYNC_TIMEOUT_MS = 60_000;

export function createHttpTransport(api: AxiosInstance, signal?: AbortSignal): SyncTransport {
  const config = { timeout: SYNC_TIMEOUT_MS, signal };
  return {
    async pushOps(ops, epoch) {
      return (await api.post<PushResponse>('/sync/push', { ops, epoch }, config)).data;
    },
    async pullPage(since, epoch) {
      const params = { since, epoch };
      return (await api.get<PullResponse>('/sync/pull', { ...config, params })).data;
    },
  };
}
