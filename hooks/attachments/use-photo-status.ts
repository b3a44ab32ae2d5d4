import { useQuery } from '@tanstack/react-query';

import { useGoogleConnection } from '@/hooks/google/use-google-connection';
import { useWorkspace } from '@/hooks/use-workspace';
import { getPhotoStatus, type PhotoStatus } from '@/lib/attachments/photo-status';
import { downloadAttachment } from '@/lib/drive/download-attachment';
import { hasGoogleStatus } from '@/lib/google/errors';
import { calculateBackoffMs } from '@/lib/sync/scheduler';

import type { Photo } from './use-photos';

const MAX_RETRY_COUNT = 3;

/** Returns the status of `photo`, and downloads it when it is in Drive but not on this device. */
export function usePhotoStatus({ id, attachment }: Photo): {
  status: PhotoStatus;
  retryDownload: () => void;
} {
  const workspace = useWorkspace();
  const isConnected = useGoogleConnection('drive.file').status === 'connected';
  const { error, refetch } = useQuery({
    queryKey: ['attachmentDownload', id],
    queryFn: () => downloadAttachment(workspace, id),
    enabled: getPhotoStatus(attachment, isConnected, null) === 'downloading',
    retry: (retryCount, cause) => retryCount < MAX_RETRY_COUNT && !hasGoogleStatus(cause, 404),
    retryDelay: (retryCount) => calculateBackoffMs(retryCount + 1),
  });
  return {
    status: getPhotoStatus(attachment, isConnected, error),
    retryDownload: () => void refetch(),
  };
}
