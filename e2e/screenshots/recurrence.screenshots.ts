import { fillField, getText, pressButton, saveEditor, selectOption } from '../support/app';
import { fillAppointment } from '../support/appointments';
import { captureScreen } from '../support/capture-screen';
import { createClient } from '../support/clients';
import { FIXED_NOW, test } from '../support/fixtures';
import { enableRepeat } from '../support/recurrence';

test('a series in the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await fillAppointment(page, 'Marcus Lee', '16:00');
  await enableRepeat(page, 10);
  await captureScreen(page, 'recurrence-rule', { scrollTarget: getText(page, /^Ends$/) });
  await pressButton(page, /^Skip \d+ unavailable/);
  await captureScreen(page, 'recurrence-skipped', { scrollTarget: getText(page, /^Tap a date/) });
  await saveEditor(page);

  await pressButton(page, /^Marcus Lee, 4:00/);
  await captureScreen(page, 'recurrence-detail');
  await pressButton(page, 'Cancel appointment');
  await captureScreen(page, 'recurrence-scope');
});

test('a series over the free limit', async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW });
  await createClient(page, 'Ana');
  await fillAppointment(page, 'Ana', '14:00');
  await enableRepeat(page, 200);
  await captureScreen(page, 'recurrence-invalid', { scrollTarget: getText(page, /^On$/) });
  await fillField(page, 'Number of visits', '24');
  await captureScreen(page, 'recurrence-over-limit', {
    scrollTarget: getText(page, /^Tap a date/),
  });
  await pressButton(page, 'Monthly');
  await selectOption(page, 'Ends', 'On a date');
  await captureScreen(page, 'recurrence-monthly', { scrollTarget: getText(page, /^Dates$/) });
});
