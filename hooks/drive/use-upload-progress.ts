import type { UseQueryResult } from '@tanstack/react-query';

import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useWorkspace } from '@/hooks/use-workspace';
import {
  ATTACHMENT_TABLES,
  countPendingUploads,
  countUploadedFiles,
} from '@/lib/attachments/queries';
import { syncState } from '@/lib/db/schema/sync';
import { isWaitingForWifi, WIFI_ONLY_SETTING } from '@/lib/drive/uploads';

export interface UploadProgress {
  uploadedCount: number;
  pendingCount: number;
  needsWifi: boolean;
}

export function useUploadProgress(): UseQueryResult<UploadProgress> {
  const workspace = useWorkspace();
  const [isWifiOnly] = useDeviceSetting(WIFI_ONLY_SETTING);
  return useLocalQuery({
    key: ['uploadProgress', isWifiOnly],
    // A change of network starts a sync, which changes syncState.
    tables: [...ATTACHMENT_TABLES, syncState],
    keepsPreviousData: true,
    read: async (db) => ({
      uploadedCount: await countUploadedFiles(db),
      pendingCount: await countPendingUploads(db),
      needsWifi: await isWaitingForWifi(workspace),
    }),
  });
}
