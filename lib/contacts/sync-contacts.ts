import { Mutex } from 'async-mutex';

import { clients } from '@/lib/db/schema/clients';
import type { ContactSource } from '@/lib/db/schema/contacts';
import { describeError, isUnexpectedError } from '@/lib/errors/describe-error';
import { disconnectGoogle, GOOGLE_STATUSES_SETTING } from '@/lib/google/connection';
import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

import { addSyncedGoogleLinks, countLinks, deleteLinks } from './links';
import { applyContactChanges } from './pull-contacts';
import { pushClients } from './push-clients';
import { CONTACT_SOURCES, getAddressBook, hasSourceAccess } from './sources';
import { PULL_FAILURE, PUSH_FAILURE, SYNC_TOKEN, WRITE_BACK_SINCE } from './sync-settings';

/** Both directions read and update the same snapshots. */
const mutexes: Record<ContactSource, Mutex> = { phone: new Mutex(), google: new Mutex() };

async function pullChanges(workspace: Workspace, source: ContactSource): Promise<void> {
  const { store, deviceSettings } = workspace;
  if (source === 'google' && (await store.write(addSyncedGoogleLinks)) > 0) {
    // The new links need snapshots of contacts that may not have changed.
    await deviceSettings.setValue(SYNC_TOKEN.google, null);
  }
  if ((await countLinks(store.db, source)) === 0) return;

  const syncToken = deviceSettings.getValue(SYNC_TOKEN[source]);
  const changes = await getAddressBook(workspace, source).listChanges(syncToken);
  await store.write((writer) => applyContactChanges(writer, source, changes));
  await deviceSettings.setValue(SYNC_TOKEN[source], changes.syncToken);
}

async function pushChanges(workspace: Workspace, source: ContactSource): Promise<void> {
  const since = workspace.deviceSettings.getValue(WRITE_BACK_SINCE[source]);
  if (since) await pushClients(workspace, source, since);
}

const DIRECTIONS = {
  pull: { run: pullChanges, failureSettings: PULL_FAILURE },
  push: { run: pushChanges, failureSettings: PUSH_FAILURE },
};

/** Records a failure for the sync screen instead of rejecting. */
function runDirection(
  workspace: Workspace,
  source: ContactSource,
  direction: keyof typeof DIRECTIONS,
): Promise<void> {
  const { run, failureSettings } = DIRECTIONS[direction];
  return mutexes[source].runExclusive(async () => {
    if (!(await hasSourceAccess(workspace, source))) return;
    let failure: string | null = null;
    try {
      await run(workspace, source);
    } catch (error) {
      if (isUnexpectedError(error)) workspace.ports.reportError(error);
      failure = describeError(error);
    }
    await workspace.deviceSettings.setValue(failureSettings[source], failure);
  });
}

export async function syncContacts(workspace: Workspace, source: ContactSource): Promise<void> {
  await runDirection(workspace, source, 'pull');
  await runDirection(workspace, source, 'push');
}

/** Keeps every client and contact. */
export function stopContactSync(workspace: Workspace, source: ContactSource): Promise<void> {
  return mutexes[source].runExclusive(async () => {
    for (const settings of [WRITE_BACK_SINCE, SYNC_TOKEN, PULL_FAILURE, PUSH_FAILURE]) {
      await workspace.deviceSettings.setValue(settings[source], null);
    }
    if (source === 'google') await disconnectGoogle(workspace, 'contacts');
    await workspace.store.write((writer) => deleteLinks(writer, source));
  });
}

export const contactSyncJob: WorkspaceJob = {
  tables: [],
  settings: [GOOGLE_STATUSES_SETTING, ...Object.values(WRITE_BACK_SINCE)],
  async run(workspace) {
    for (const source of CONTACT_SOURCES) await syncContacts(workspace, source);
  },
};

/** Separate from contactSyncJob, so that editing a client does not read the address books. */
export const contactPushJob: WorkspaceJob = {
  tables: [clients],
  async run(workspace) {
    for (const source of CONTACT_SOURCES) await runDirection(workspace, source, 'push');
  },
};
