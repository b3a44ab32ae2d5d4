import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import type { PhotoStatus } from '@/lib/attachments/photo-status';

export const PHOTO_STATUS_ICONS: Record<PhotoStatus, { name: IconName; color: ColorName }> = {
  unsaved: { name: 'pencil-outline', color: 'secondaryText' },
  deviceOnly: { name: 'cellphone', color: 'secondaryText' },
  local: { name: 'cloud-clock-outline', color: 'secondaryText' },
  uploading: { name: 'cloud-upload-outline', color: 'primary' },
  synced: { name: 'cloud-check-outline', color: 'success' },
  error: { name: 'cloud-alert-outline', color: 'error' },
  notUploaded: { name: 'cloud-clock-outline', color: 'secondaryText' },
  needsDrive: { name: 'google-drive', color: 'secondaryText' },
  downloading: { name: 'cloud-download-outline', color: 'primary' },
  downloadFailed: { name: 'cloud-alert-outline', color: 'error' },
  notInDrive: { name: 'cloud-off-outline', color: 'secondaryText' },
};
