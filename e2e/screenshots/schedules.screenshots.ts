import { getText, pickDateOrTime, pressButton, saveEditor } from '../support/app';
import { openSchedules } from '../support/calendar';
import { captureScreen } from '../support/capture-screen';
import { FIXED_NOW, test } from '../support/fixtures';

test('schedules of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await pressButton(page, /^Schedule shown/);
  await captureScreen(page, 'schedule-selector');
  await pressButton(page, 'Edit hours and time off');
  await pressButton(page, 'Add time off or special hours');
  await pickDateOrTime(page, 'Last day', '2027-01-15');
  await captureScreen(page, 'schedule-time-off');
  await pressButton(page, 'Special hours');
  await captureScreen(page, 'schedule-special-hours');
  await saveEditor(page);
  await captureScreen(page, 'schedules');
  await pressButton(page, /^Studio/);
  await pressButton(page, 'Monday: add hours');
  await captureScreen(page, 'schedule-editor');
  await pressButton(page, 'Copy Monday to other days');
  await captureScreen(page, 'schedule-copy-hours');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'schedule-delete');
});

test('schedules of a new account', async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW });
  await openSchedules(page);
  await captureScreen(page, 'schedules-no-time-off');
  await pressButton(page, /^Main/);
  await pickDateOrTime(page, 'Monday start', '22:00');
  await pressButton(page, 'Save');
  await captureScreen(page, 'schedule-editor-invalid', {
    scrollTarget: getText(page, 'The end must be after the start'),
  });
});
