import { useStore } from 'zustand';

import type { DeviceSetting } from '@/lib/settings/device-settings';

import { useRunAction } from './use-run-action';
import { useWorkspace } from './use-workspace';

export function useDeviceSetting<Value>(
  setting: DeviceSetting<Value>,
): [Value, (value: Value) => void] {
  const { deviceSettings } = useWorkspace();
  const runAction = useRunAction();
  const value = useStore(deviceSettings.values, () => deviceSettings.getValue(setting));
  return [value, (newValue) => void runAction(() => deviceSettings.setValue(setting, newValue))];
}
