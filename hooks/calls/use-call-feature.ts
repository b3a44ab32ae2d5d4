import { useDeviceSetting } from '@/hooks/use-device-setting';
import { type PermissionState, usePermission } from '@/hooks/use-permission';
import { useRunAction } from '@/hooks/use-run-action';
import type { CallFeature } from '@/lib/calls/call-features';
import type { CallPermissionName, PhoneCalls } from '@/lib/ports/phone-calls';

interface CallFeatureState {
  isOn: boolean;
  /** Whether the feature is on and has every permission. */
  isUsable: boolean;
  /** The first permission that the feature lacks while it is on. */
  missingPermissionName: CallPermissionName | undefined;
  /** Turning the feature on requests its permissions, up to the first refusal. */
  setIsOn: (isOn: boolean) => void;
}

export function useCallPermissions({
  permissions,
}: PhoneCalls): Record<CallPermissionName, PermissionState> {
  return {
    phoneState: usePermission('phoneState', permissions.phoneState),
    callLog: usePermission('callLog', permissions.callLog),
    overlay: usePermission('overlay', permissions.overlay),
  };
}

export function useCallFeature(phoneCalls: PhoneCalls, feature: CallFeature): CallFeatureState {
  const permissions = useCallPermissions(phoneCalls);
  const runAction = useRunAction();
  const [isOn, storeIsOn] = useDeviceSetting(feature.setting);
  const isChecked = feature.permissionNames.every((name) => permissions[name].status);
  const missingName = feature.permissionNames.find(
    (name) => permissions[name].status !== 'granted',
  );

  async function enableFeature(): Promise<void> {
    for (const name of feature.permissionNames) {
      if (!(await permissions[name].request())) break;
    }
    storeIsOn(true);
  }

  return {
    isOn,
    isUsable: isOn && missingName === undefined,
    missingPermissionName: isOn && isChecked ? missingName : undefined,
    setIsOn: (value) => (value ? void runAction(enableFeature) : storeIsOn(false)),
  };
}
