import { attachmentCleanupJob } from '@/lib/attachments/local-files';
import { purchaseDiscoveryJob, purchaseVerificationJob } from '@/lib/billing/jobs';
import { busyTimesJob } from '@/lib/booking/busy-times-job';
import { callerSnapshotJob } from '@/lib/calls/caller-snapshot-job';
import { contactPushJob, contactSyncJob } from '@/lib/contacts/sync-contacts';
import { driveSyncJob } from '@/lib/drive/drive-sync-job';
import { cachedFilesJob } from '@/lib/export/cached-files-job';
import { googleTokensJob } from '@/lib/google/token-storage';
import { alertsJob } from '@/lib/notifications/alerts-job';
import { rateDownloadJob } from '@/lib/rates/download-rates';
import { integrationsJob } from '@/lib/settings/integrations';
import { overLimitRetryJob } from '@/lib/subscription/over-limit';
import { widgetJob } from '@/lib/widget/widget-job';

import type { WorkspaceJob } from './types';

export const WORKSPACE_JOBS: WorkspaceJob[] = [
  alertsJob,
  attachmentCleanupJob,
  busyTimesJob,
  cachedFilesJob,
  callerSnapshotJob,
  contactPushJob,
  contactSyncJob,
  driveSyncJob,
  googleTokensJob,
  integrationsJob,
  overLimitRetryJob,
  purchaseDiscoveryJob,
  purchaseVerificationJob,
  rateDownloadJob,
  widgetJob,
];

/** The jobs that display client data outside the app, where Sign-in cannot cover it. */
export const EXTERNAL_DISPLAY_JOBS: WorkspaceJob[] = [alertsJob, callerSnapshotJob, widgetJob];
