import { expect, type Page } from '@playwright/test';

import type { TestDrive } from '@/dev/testing/test-drive';

import { getButton, openMoreRow, openTab, pressButton } from './app';

export async function toggleSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name }).click();
}

export async function openClientPhotos(page: Page, clientName: string) {
  await openTab(page, 'Clients');
  await page.getByRole('textbox').fill(clientName);
  await pressButton(page, new RegExp(`^${clientName}`));
  await page.getByRole('tab', { name: /^Photos/ }).click();
}

export async function addLibraryPhotos(page: Page, photoCount: number) {
  await page.evaluate((count) => (window.fakePorts.imagePicker.selectionCount = count), photoCount);
  await pressButton(page, 'Add photos');
  await pressButton(page, 'Choose from library');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Ends on the More tab. */
export async function connectDrive(page: Page) {
  await openMoreRow(page, 'Photo sync');
  await pressButton(page, 'Connect Google Drive');
  await expect(getButton(page, 'Disconnect')).toBeVisible();
  await pressButton(page, 'Back');
}

/** Takes effect at the next upload or download. */
export async function revokeDriveAccess(page: Page, drive: TestDrive) {
  await drive.queueFaults('authError');
  await page.route('**/google/refresh', (route) =>
    route.fulfill({ status: 403, json: { error: 'google_access_revoked' } }),
  );
}

export function countImageFiles(page: Page) {
  return page.evaluate(() => {
    const { imageFiles, imagePicker } = window.fakePorts;
    return imageFiles.listPaths().length + imagePicker.temporaryFiles.size;
  });
}

/** Turns the call log picker on, and ends in the editor of a new appointment. */
export async function openEditorWithCallLog(page: Page) {
  await openMoreRow(page, 'Caller card');
  await toggleSwitch(page, 'Book from a call');
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await pressButton(page, 'New appointment');
}
