import { ApiError } from '@/lib/api/api-error';
import { GoogleApiError } from '@/lib/google/errors';

import { getPhotoStatus } from './photo-status';

test.each([
  ['deviceOnly', 'a.jpg', 'error', false, null],
  ['error', 'a.jpg', 'error', true, null],
  ['synced', 'a.jpg', 'synced', false, null],
  ['notUploaded', null, 'local', true, null],
  ['needsDrive', null, 'synced', false, null],
  ['downloading', null, 'synced', true, null],
  ['downloadFailed', null, 'synced', true, new ApiError('network')],
  ['notInDrive', null, 'synced', true, new GoogleApiError(404)],
])(
  'is %s for local_path %s and sync_state %s when connected is %s',
  (expectedStatus, local_path, sync_state, isConnected, downloadError) => {
    const status = getPhotoStatus({ local_path, sync_state }, isConnected, downloadError);

    expect(status).toBe(expectedStatus);
  },
);
