import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  pickDateOrTime,
  pressButton,
  saveEditor,
} from '../support/app';
import { fillAppointment } from '../support/appointments';
import {
  denyCalendarPermission,
  enablePersonalCalendars,
  HOUR_HEIGHT,
  openSchedules,
  startDrag,
} from '../support/calendar';
import { captureScreen, isWritingScreenshots } from '../support/capture-screen';
import { expect, FIXED_NOW, test } from '../support/fixtures';

const VIEWPORTS = { narrow: { width: 320, height: 640 }, tablet: { width: 820, height: 1180 } };

test('calendar and appointments of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await enablePersonalCalendars(page);
  await captureScreen(page, 'personal-calendars');
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  for (const view of ['Week', 'Month', 'Year', 'Day']) {
    await pressButton(page, view);
    await expect(getButton(page, /^(Nora Whitfield|January 2027), \d/).first()).toBeVisible();
    await captureScreen(page, `calendar-${view.toLowerCase()}`);
  }

  await pressButton(page, /^Nora Whitfield/);
  await captureScreen(page, 'appointment-detail');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Reschedule');
  await expect(getText(page, 'Free times')).toBeVisible();
  await captureScreen(page, 'appointment-reschedule');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await fillAppointment(page, 'Marcus Lee', '13:30');
  await expect(getText(page, 'Overlaps Farah Nasser')).toBeVisible();
  await captureScreen(page, 'appointment-editor-overlap');
  await pressButton(page, 'Book anyway');
  await startDrag(page, getButton(page, /^Nora Whitfield/), 0, -HOUR_HEIGHT / 2);
  // No accessibility check: the block at the drag's origin is dimmed on purpose.
  if (isWritingScreenshots()) await captureScreen(page, 'calendar-drag');
  await page.mouse.up();

  await pressButton(page, 'Search appointments');
  await fillField(page, 'Client, service or note', 'nora');
  await expect(getButton(page, /^Nora Whitfield, Jan 13/)).toBeVisible();
  await captureScreen(page, 'appointment-search');
  await fillField(page, 'Client, service or note', 'xylophone');
  await expect(getText(page, 'No results')).toBeVisible();
  await captureScreen(page, 'appointment-search-no-results');
});

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`calendar with a pending request on a ${device} screen`, async ({ page, openDemoApp }) => {
    await page.setViewportSize(viewport);
    await openDemoApp();
    await expect(getButton(page, '1 booking request')).toBeVisible();
    for (const view of ['Week', 'Month', 'Day']) {
      await pressButton(page, view);
      await expect(getButton(page, /^Nora Whitfield, \d/).first()).toBeVisible();
      await captureScreen(page, `calendar-${view.toLowerCase()}-${device}`);
    }
    await pressButton(page, 'Next day');
    await captureScreen(page, `calendar-tomorrow-${device}`);
  });
}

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
});

test('a new account on a small phone in another time zone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp({ now: FIXED_NOW, time_zone: 'America/Los_Angeles' });
  for (const view of ['Week', 'Month', 'Year', 'Day']) {
    await pressButton(page, view);
    await captureScreen(page, `calendar-${view.toLowerCase()}-empty`);
  }
  await pressButton(page, /^Add at 8:00\sAM/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'appointment-editor-invalid');
  await pressButton(page, 'Close');

  await openSchedules(page);
  await pressButton(page, /^Main/);
  await pickDateOrTime(page, 'Monday end', '08:00');
  await pressButton(page, 'Save');
  await captureScreen(page, 'schedule-editor-invalid');
  await pressButton(page, 'Close');
  await confirmDialog(page, 'Discard');
  await pressButton(page, 'Back');

  await denyCalendarPermission(page);
  await enablePersonalCalendars(page);
  await captureScreen(page, 'personal-calendars-denied');
});
