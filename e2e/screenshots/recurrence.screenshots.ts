import type { Page } from '@playwright/test';

import { fillField, getText, pressButton, saveEditor, selectOption } from '../support/app';
import { fillAppointment } from '../support/appointments';
import { captureScreen } from '../support/capture-screen';
import { createClient } from '../support/clients';
import { FIXED_NOW, test } from '../support/fixtures';
import { enableRepeat } from '../support/recurrence';

function scrollToText(page: Page, text: RegExp) {
  return getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('a series in the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await fillAppointment(page, 'Marcus Lee', '16:00');
  await captureScreen(page, 'recurrence-off');
  await enableRepeat(page, 10);
  await scrollToText(page, /^Ends$/);
  await captureScreen(page, 'recurrence-rule');
  await pressButton(page, /^Skip \d+ unavailable/);
  await scrollToText(page, /^Tap a date/);
  await captureScreen(page, 'recurrence-skipped');
  await saveEditor(page);

  await pressButton(page, /^Marcus Lee, 4:00/);
  await captureScreen(page, 'recurrence-detail');
  await pressButton(page, 'Cancel appointment');
  await captureScreen(page, 'recurrence-scope');
});

test('a series over the free limit on a small phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp({ now: FIXED_NOW });
  await createClient(page, 'Ana');
  await fillAppointment(page, 'Ana', '14:00');
  await enableRepeat(page, 200);
  await scrollToText(page, /^On$/);
  await captureScreen(page, 'recurrence-invalid');
  await fillField(page, 'Number of visits', '24');
  await scrollToText(page, /^Tap a date/);
  await captureScreen(page, 'recurrence-over-limit');
  await pressButton(page, 'Monthly');
  await selectOption(page, 'Ends', 'On a date');
  await scrollToText(page, /^Dates$/);
  await captureScreen(page, 'recurrence-monthly');
});
