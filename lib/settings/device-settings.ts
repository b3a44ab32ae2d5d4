import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/ports/key-value-storage';

/** A JSON value that belongs to one user on one device, and is never synced. */
export interface DeviceSetting<Value> {
  key: string;
  defaultValue: Value;
}

export interface DeviceSettings {
  values: StoreApi<Record<string, unknown>>;
  getValue<Value>(setting: DeviceSetting<Value>): Value;
  setValue<Value>(setting: DeviceSetting<Value>, value: Value): Promise<void>;
  clear(): Promise<void>;
}

export async function loadDeviceSettings(
  storage: KeyValueStorage,
  userId: string,
): Promise<DeviceSettings> {
  const storageKey = `settings.${userId}`;
  const storedJson = (await storage.getItem(storageKey)) ?? '{}';
  const values = createStore<Record<string, unknown>>(() => JSON.parse(storedJson));

  return {
    values,
    getValue<Value>({ key, defaultValue }: DeviceSetting<Value>) {
      const storedValue = values.getState()[key];
      return storedValue === undefined ? defaultValue : (storedValue as Value);
    },
    setValue({ key }, value) {
      values.setState({ [key]: value });
      return storage.setItem(storageKey, JSON.stringify(values.getState()));
    },
    clear: () => storage.removeItem(storageKey),
  };
}
