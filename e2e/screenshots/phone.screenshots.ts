import { openTestDrive } from '@/dev/testing/test-drive';

import { getButton, getText, openMoreRow, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { createClient } from '../support/clients';
import { expect, test } from '../support/fixtures';
import {
  addLibraryPhotos,
  countImageFiles,
  openClientPhotos,
  openEditorWithCallLog,
  revokeDriveAccess,
  toggleSwitch,
} from '../support/phone';

test('photos and Drive sync', async ({ page, baseURL, openDemoApp }) => {
  const account = await openDemoApp();
  await openClientPhotos(page, 'Farah Nasser');
  await captureScreen(page, 'photos-not-downloaded', {
    scrollTarget: getButton(page, 'Add photos'),
  });
  await page.evaluate(() => (window.fakePorts.imagePicker.cameraPermission.status = 'denied'));
  await pressButton(page, 'Add photos');
  await captureScreen(page, 'photos-camera-denied');
  await pressButton(page, 'Dismiss');
  await addLibraryPhotos(page, 2);
  await pressButton(page, /^Photo 1 of 5/);
  await captureScreen(page, 'photos-viewer-needs-drive');

  await pressButton(page, 'Set up Photo sync');
  await captureScreen(page, 'drive-disconnected');
  await page.evaluate(() => (window.fakePorts.network.hasWifi = false));
  await toggleSwitch(page, 'Upload on Wi-Fi only');
  await pressButton(page, 'Connect Google Drive');
  await expect(getText(page, '2 photos are waiting for Wi-Fi')).toBeVisible();
  await captureScreen(page, 'drive-waiting-for-wifi');
  await expect.poll(() => countImageFiles(page)).toBe(5);
  await openTestDrive(baseURL!, account.id).queueFaults('storageQuotaExceeded');
  await toggleSwitch(page, 'Upload on Wi-Fi only');
  await expect(getText(page, 'Your Google Drive is full')).toBeVisible();
  await captureScreen(page, 'drive-full');

  await pressButton(page, 'Back');
  await captureScreen(page, 'photos-viewer');
  await pressButton(page, 'Close photo');
  await captureScreen(page, 'photos-grid', { scrollTarget: getButton(page, /^Photo 5 of 5/) });
});

test('calls and the widget', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await openMoreRow(page, 'Home screen widget');
  await expect(getText(page, 'Thu, Jan 14')).toBeVisible();
  await captureScreen(page, 'widget-settings');
  await pressButton(page, 'Back');

  await page.evaluate(() => {
    window.fakePorts.phoneCalls.permissions.overlay.promptAnswer = 'denied';
    window.fakePorts.phoneCalls.activeCallNumber = '2025550115';
  });
  await openMoreRow(page, 'Caller card');
  await captureScreen(page, 'calls-settings');
  await toggleSwitch(page, 'Caller card');
  await captureScreen(page, 'calls-permission-denied');
  await pressButton(page, 'Back');

  await openEditorWithCallLog(page);
  await pressButton(page, 'Pick from recent calls');
  await captureScreen(page, 'calls-recent');
  await pressButton(page, /On the phone now/);
  await captureScreen(page, 'calls-editor');
  await addLibraryPhotos(page, 2);
  await captureScreen(page, 'photos-editor', { scrollTarget: getButton(page, 'Add photos') });
});

test('revoked Drive access and an empty call log', async ({ page, baseURL, openApp }) => {
  const account = await openApp();
  await createClient(page, 'Ana');
  await openClientPhotos(page, 'Ana');
  await addLibraryPhotos(page, 1);
  await pressButton(page, 'Back');
  await revokeDriveAccess(page, openTestDrive(baseURL!, account.id));
  await openMoreRow(page, 'Photo sync');
  await pressButton(page, 'Connect Google Drive');
  await expect(getButton(page, 'Connect again')).toBeVisible();
  await captureScreen(page, 'drive-revoked');
  await pressButton(page, 'Back');

  await page.evaluate(() => (window.fakePorts.phoneCalls.loggedCalls = []));
  await openEditorWithCallLog(page);
  await pressButton(page, 'Pick from recent calls');
  await expect(getText(page, 'No recent calls')).toBeVisible();
  await captureScreen(page, 'calls-empty');
});

test('calls on iOS', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    window.configureFakePorts = (ports) => Object.assign(ports, { phoneCalls: null });
  });
  await openApp();
  await openMoreRow(page, 'Caller card');
  await captureScreen(page, 'calls-unavailable');
});
