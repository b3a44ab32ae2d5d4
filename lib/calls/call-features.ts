import type { CallPermissionName } from '@/lib/ports/phone-calls';
import type { DeviceSetting } from '@/lib/settings/device-settings';

export interface CallFeature {
  name: 'overlay' | 'picker';
  setting: DeviceSetting<boolean>;
  /** In the order in which they are requested. */
  permissionNames: CallPermissionName[];
}

export const CALLER_OVERLAY: CallFeature = {
  name: 'overlay',
  setting: { key: 'showsCallerOverlay', defaultValue: false },
  // Android gives an incoming call's number only to apps that may read the call log.
  permissionNames: ['phoneState', 'callLog', 'overlay'],
};

export const CALL_LOG_PICKER: CallFeature = {
  name: 'picker',
  setting: { key: 'showsCallLogPicker', defaultValue: false },
  permissionNames: ['phoneState', 'callLog'],
};
