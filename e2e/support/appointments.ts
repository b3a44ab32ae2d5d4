import type { Page } from '@playwright/test';

import { openTab, pickDateOrTime, pressButton, saveEditor } from './app';
import { pickClient } from './clients';

export async function fillAppointment(
  page: Page,
  clientName: string,
  time: string,
  serviceName?: string,
) {
  await openTab(page, 'Calendar');
  await pressButton(page, 'New appointment');
  await pickClient(page, clientName);
  if (serviceName) await page.getByRole('checkbox', { name: serviceName }).check();
  await pickDateOrTime(page, 'Time', time);
}

export async function bookAppointment(
  page: Page,
  clientName: string,
  time: string,
  serviceName?: string,
) {
  await fillAppointment(page, clientName, time, serviceName);
  await saveEditor(page);
}
