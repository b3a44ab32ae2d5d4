import type { ContactSource } from '@/lib/db/schema/contacts';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import type { Instant } from '@/lib/time/instant';
import type { Workspace } from '@/lib/workspace/types';

type SourceSettings<Value> = Record<ContactSource, DeviceSetting<Value | null>>;

function defineSourceSettings<Value>(name: string): SourceSettings<Value> {
  return {
    phone: { key: `contacts.phone.${name}`, defaultValue: null },
    google: { key: `contacts.google.${name}`, defaultValue: null },
  };
}

/** When the owner turned on writing to contacts. Null while it is off. */
export const WRITE_BACK_SINCE = defineSourceSettings<Instant>('writeBackSince');
export const SYNC_TOKEN = defineSourceSettings<string>('syncToken');
/** Why the latest run in each direction failed, in the owner's words. */
export const PULL_FAILURE = defineSourceSettings<string>('pullFailure');
export const PUSH_FAILURE = defineSourceSettings<string>('pushFailure');

export async function setWriteBack(
  { store, deviceSettings }: Workspace,
  source: ContactSource,
  isEnabled: boolean,
): Promise<void> {
  // The writer's clock is the one that stamps updated_at.
  const since = isEnabled ? await store.write(async (writer) => writer.now) : null;
  await deviceSettings.setValue(WRITE_BACK_SINCE[source], since);
}
