import { deleteRow, insertRow, updateRow } from '@/dev/testing/factories';
import { openTestDevice } from '@/dev/testing/test-device';
import { openTestDrive } from '@/dev/testing/test-drive';
import { startTestServer } from '@/dev/testing/test-server';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { attachmentCleanupJob } from '@/lib/attachments/local-files';
import { countPendingUploads, listAttachments } from '@/lib/attachments/queries';
import { saveWithAttachments } from '@/lib/attachments/save-attachments';
import { findRow } from '@/lib/db/find-row';
import { attachmentFiles, attachments } from '@/lib/db/schema/attachments';
import { clients } from '@/lib/db/schema/clients';
import { connectGoogle } from '@/lib/google/connect-google';
import { disconnectGoogle, getGoogleStatus } from '@/lib/google/connection';
import { GoogleAccessRevokedError } from '@/lib/google/errors';

import { downloadAttachment } from './download-attachment';
import { DRIVE_FAILURE_SETTING } from './drive-failure';
import { driveSyncJob } from './drive-sync-job';
import { WIFI_ONLY_SETTING } from './uploads';

let server, account, drive, phone, nowMs;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  nowMs = Date.now();
  account = await server.createAccount();
  drive = openTestDrive(server.url, account.id);
  phone = await openConnectedDevice();
});

async function openConnectedDevice() {
  const device = await openTestDevice(server, account, { getDeviceTime: () => nowMs });
  const workspace = { ...(await openTestWorkspace()), ...device };
  workspace.ports.googleDriveUrl = `${server.url}/dev/google`;
  await connectGoogle(workspace, 'drive.file');
  return workspace;
}

async function addPhoto(device, image = device.ports.imagePicker.createImage()) {
  const changes = { ownerType: 'client', addedImages: [image] };
  const client = await saveWithAttachments(device, changes, (writer) =>
    writer.insertRow(clients, { name: 'Ana' }),
  );
  const [row] = await listAttachments(device.store.db, client.id);
  return { id: row.attachment_id, path: row.local_path, clientId: client.id };
}

async function syncDevices(...devices) {
  for (const device of devices) {
    await device.syncEngine.runSync();
    await attachmentCleanupJob.run(device);
    await driveSyncJob.run(device);
    await device.syncEngine.runSync();
  }
}

const getFailure = () => phone.deviceSettings.getValue(DRIVE_FAILURE_SETTING);

async function retryAfterBackoff() {
  nowMs = Math.ceil(getFailure().retryAtMs);
  await driveSyncJob.run(phone);
}

test('a 2 MB image reaches a second device once, despite a dropped response and a rate limit', async () => {
  const tablet = await openConnectedDevice();
  const bytes = Uint8Array.from({ length: 2_000_000 }, (_value, index) => index % 251);
  const photo = await addPhoto(phone, { readBytes: async () => bytes });
  await drive.queueFaults('droppedResponse', 'userRateLimitExceeded');

  await driveSyncJob.run(phone);
  const fileIdsAfterDroppedResponse = await drive.listFileIds();
  await retryAfterBackoff();
  await retryAfterBackoff();
  await syncDevices(phone, tablet);
  await downloadAttachment(tablet, photo.id);

  expect(Buffer.compare(await tablet.ports.imageFiles.readBytes(photo.path), bytes)).toBe(0);
  expect(fileIdsAfterDroppedResponse).toHaveLength(1);
  expect(await drive.listFileIds()).toEqual(fileIdsAfterDroppedResponse);
});

test.each([
  ['userRateLimitExceeded', 'unavailable'],
  ['rateLimitExceeded', 'unavailable'],
  ['backendError', 'unavailable'],
  ['storageQuotaExceeded', 'storageFull'],
])('after %s, uploads pause with the cause %s', async (fault, cause) => {
  await addPhoto(phone);
  await drive.queueFaults(fault);

  await driveSyncJob.run(phone);
  await driveSyncJob.run(phone);

  expect(await drive.listFileIds()).toEqual([]);
  expect(getFailure()).toMatchObject({ cause, failureCount: 1 });
});

test('the backoff grows with consecutive failures', async () => {
  await addPhoto(phone);
  await drive.queueFaults('backendError', 'backendError', 'backendError');

  await driveSyncJob.run(phone);
  const firstBackoffMs = getFailure().retryAtMs - nowMs;
  await retryAfterBackoff();
  await retryAfterBackoff();

  expect(getFailure().retryAtMs - nowMs).toBeGreaterThanOrEqual(2 * firstBackoffMs);
});

test.each([
  [false, 0],
  [true, 1],
])('with Wi-Fi only and hasWifi %s, %d images upload', async (hasWifi, expectedCount) => {
  await addPhoto(phone);
  await phone.deviceSettings.setValue(WIFI_ONLY_SETTING, true);
  phone.ports.network.hasWifi = hasWifi;

  await driveSyncJob.run(phone);

  expect(await drive.listFileIds()).toHaveLength(expectedCount);
});

test('revoked access ends the connection and keeps the image queued', async () => {
  await addPhoto(phone);
  await drive.queueFaults('authError');
  jest.spyOn(phone.api, 'post').mockRejectedValue(new GoogleAccessRevokedError());

  await driveSyncJob.run(phone);

  expect(getGoogleStatus(phone, 'drive.file')).toBe('revoked');
  expect(await countPendingUploads(phone.store.db)).toBe(1);
});

test('an unreadable file does not block later uploads', async () => {
  phone.ports.reportError = jest.fn();
  phone.ports.imageFiles.deleteFile((await addPhoto(phone)).path);
  await addPhoto(phone);

  await driveSyncJob.run(phone);

  expect(await drive.listFileIds()).toHaveLength(1);
  expect(getFailure().cause).toBe('unexpected');
});

test('two devices upload into one folder', async () => {
  const tablet = await openConnectedDevice();
  await addPhoto(phone);
  await addPhoto(tablet);

  await syncDevices(phone, tablet);

  expect(await drive.listFileIds('application/vnd.google-apps.folder')).toHaveLength(1);
});

test.each([
  ['an image', attachments, 'id'],
  ['its owner', clients, 'clientId'],
])('deleting %s removes the Drive file and every device’s copy', async (_name, table, idKey) => {
  const tablet = await openConnectedDevice();
  const photo = await addPhoto(phone);
  await syncDevices(phone, tablet);
  await downloadAttachment(tablet, photo.id);

  await deleteRow(tablet.store, table, photo[idKey]);
  await syncDevices(tablet, phone);

  expect(await drive.listFileIds()).toEqual([]);
  for (const { ports, store } of [phone, tablet]) {
    expect(ports.imageFiles.listPaths()).toEqual([]);
    expect(await store.db.select().from(attachmentFiles)).toEqual([]);
  }
});

test('deleting an image whose upload response was dropped removes the Drive file', async () => {
  const photo = await addPhoto(phone);
  await drive.queueFaults('droppedResponse');
  await driveSyncJob.run(phone);

  await deleteRow(phone.store, attachments, photo.id);
  await retryAfterBackoff();

  expect(await drive.listFileIds()).toEqual([]);
});

test('an image deleted while disconnected leaves Drive after reconnecting', async () => {
  const photo = await addPhoto(phone);
  await syncDevices(phone);
  await disconnectGoogle(phone, 'drive.file');
  await deleteRow(phone.store, attachments, photo.id);
  await syncDevices(phone);

  await connectGoogle(phone, 'drive.file');
  await syncDevices(phone);

  expect(await drive.listFileIds()).toEqual([]);
});

test.each([
  ['earlier', -30_000],
  ['later', 30_000],
])('an upload and a concurrent, %s change of owner both survive', async (_order, offsetMs) => {
  const tablet = await openConnectedDevice();
  const photo = await addPhoto(phone);
  await phone.syncEngine.runSync();
  await tablet.syncEngine.runSync();
  const target = await insertRow(tablet.store, clients, { name: 'Ana Torres' });

  nowMs += 60_000;
  await driveSyncJob.run(phone);
  nowMs += offsetMs;
  await updateRow(tablet.store, attachments, photo.id, { owner_id: target.id });
  await syncDevices(tablet, phone, tablet);

  const [fileId, ...duplicateIds] = await drive.listFileIds();
  const row = await findRow(tablet.store.db, attachments, photo.id);
  expect(row).toMatchObject({ owner_id: target.id, remote_file_id: fileId });
  expect(duplicateIds).toEqual([]);
});
