import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  pickDateOrTime,
  pressButton,
  saveEditor,
  triggerSync,
} from './support/app';
import { bookAppointment, fillAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { enableRepeat } from './support/recurrence';

function waitForSync(page: Page) {
  return expect(getButton(page, 'Sync: Up to date')).toBeVisible();
}

async function openReschedule(page: Page) {
  await pressButton(page, /^Ana, 2:00/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Reschedule');
}

test('a series reaches a second device', async ({ page, openApp, openSecondDevice }) => {
  const account = await openApp();
  await createClient(page, 'Ana');
  await fillAppointment(page, 'Ana', '14:00');
  await enableRepeat(page, 3);
  await saveEditor(page);
  await waitForSync(page);

  const secondDevice = await openSecondDevice(account);
  await pressButton(secondDevice, /^Ana, 2:00/);

  await expect(getText(secondDevice, /^2 more visits/)).toBeVisible();
});

test('an open editor asks before it reverts a move made elsewhere', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const account = await openApp();
  await createClient(page, 'Ana');
  await bookAppointment(page, 'Ana', '14:00');
  await waitForSync(page);
  await openReschedule(page);

  const secondDevice = await openSecondDevice(account);
  await openReschedule(secondDevice);
  await pickDateOrTime(secondDevice, 'Time', '15:00');
  await saveEditor(secondDevice);
  await expect(getText(secondDevice, /^3:00 – 3:30/)).toBeVisible();
  await expect(async () => {
    await triggerSync(page);
    await expect(getText(page, /3:00\sPM · 30 min/)).toBeVisible({ timeout: 2_000 });
  }).toPass({ timeout: 45_000 });
  await pressButton(page, 'Save');

  await expect(getText(page, 'Changed while you were editing')).toBeVisible();
});
