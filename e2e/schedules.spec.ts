import {
  fillField,
  getButton,
  getText,
  openTab,
  pickDateOrTime,
  pressButton,
  saveEditor,
} from './support/app';
import { bookAppointment } from './support/appointments';
import { denyCalendarPermission, enablePersonalCalendars, openSchedules } from './support/calendar';
import { createClient } from './support/clients';
import { expect, FIXED_NOW, test } from './support/fixtures';

test.beforeEach(({ openApp }) => openApp({ now: FIXED_NOW }));

test('copies a day with two intervals to another day', async ({ page }) => {
  await openSchedules(page);
  await pressButton(page, /^Main/);
  await pickDateOrTime(page, 'Monday end', '13:00');
  await pressButton(page, 'Monday: add hours');
  await pressButton(page, 'Copy Monday to other days');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await pressButton(page, 'Copy hours');
  await expect(getButton(page, /^Tuesday start/)).toHaveCount(2);
  await saveEditor(page);

  await expect(
    getText(page, /^Mon–Tue 9:00\sAM – 1:00\sPM, 2:00\sPM – 4:00\sPM · Wed–Fri/),
  ).toBeVisible();
});

test('the selector hides the appointments of other schedules', async ({ page }) => {
  await createClient(page, 'Ana');
  await bookAppointment(page, 'Ana', '10:00');
  await openSchedules(page);
  await pressButton(page, 'New schedule');
  await fillField(page, 'Name', 'Home visits');
  await saveEditor(page);
  await pressButton(page, 'Back');

  await pressButton(page, /^Schedule shown/);
  await page.getByRole('radio', { name: 'Home visits' }).click();

  await expect(getText(page, 'No appointments — tap a time to add one.')).toBeVisible();
});

test('free times skip time off', async ({ page }) => {
  await openSchedules(page);
  await pressButton(page, 'Add time off or special hours');
  await pickDateOrTime(page, 'Last day', '2027-01-15');
  await saveEditor(page);
  await pressButton(page, 'Back');
  await expect(getText(page, /^Time off$/)).toBeVisible();

  await pressButton(page, 'New appointment');

  await expect(getText(page, 'Free times · Mon, Jan 18')).toBeVisible();
});

test('shows the events of the chosen personal calendars', async ({ page }) => {
  await enablePersonalCalendars(page);
  await page.getByRole('switch', { name: 'Family' }).click();
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');

  await expect(getText(page, 'Lunch with Sam')).toBeVisible();
  await expect(getText(page, 'Mom’s birthday')).toBeHidden();
});

test('a denied calendar permission shows a banner that opens the settings', async ({ page }) => {
  await denyCalendarPermission(page);
  await enablePersonalCalendars(page);

  await pressButton(page, 'Open settings');

  expect(await page.evaluate(() => window.fakePorts.systemActions.settingsOpenCount)).toBe(1);
});
