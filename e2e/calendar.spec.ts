import { confirmDialog, fillField, getButton, getText, pressButton } from './support/app';
import { dragBlock, HOUR_HEIGHT, startDrag, swipeLeft } from './support/calendar';
import { expect, test } from './support/fixtures';

test.beforeEach(({ openDemoApp }) => openDemoApp());

test('moves between periods by swipe, date picker and Today', async ({ page }) => {
  await expect(getButton(page, /^Nora Whitfield, 10:30 – 11:30.*Jan 13/)).toBeInViewport();

  await swipeLeft(page);
  await expect(getButton(page, /^Add at 9:00\sAM, Thu, Jan 14/)).toBeAttached();

  await pressButton(page, 'Go to date');
  await page.getByLabel('Picker value').fill('2027-11-07');
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Add at 1:00\sAM, Sun, Nov 7/)).toHaveCount(2);

  await pressButton(page, 'Today');
  await expect(getButton(page, /^Nora Whitfield, 10:30 – 11:30.*Jan 13/)).toBeInViewport();
});

test('opens an appointment from the year through its month', async ({ page }) => {
  await pressButton(page, 'Year');
  await pressButton(page, /^January 2027, \d+ appointments/);
  await pressButton(page, /^Farah Nasser, 12:30/);

  await expect(getText(page, 'Same shade as last time')).toBeVisible();
});

test('a drag snaps to the slot step and can be undone', async ({ page }) => {
  await dragBlock(page, getButton(page, /^Nora Whitfield, 10:30/), 0, 0.9 * HOUR_HEIGHT);
  await expect(getButton(page, /^Nora Whitfield, 11:30\sAM – 12:30/)).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getButton(page, /^Nora Whitfield, 10:30/)).toBeVisible();
});

test('a drag onto another appointment moves only after an override', async ({ page }) => {
  await dragBlock(page, getButton(page, /^Nora Whitfield, 10:30/), 0, 2 * HOUR_HEIGHT);
  await expect(getText(page, 'Overlaps Farah Nasser')).toBeVisible();
  await confirmDialog(page, 'Cancel');

  await dragBlock(page, getButton(page, /^Nora Whitfield, 10:30/), 0, 2 * HOUR_HEIGHT);
  await confirmDialog(page, 'Book anyway');
  await expect(getButton(page, /^Nora Whitfield, 12:30 – 1:30/)).toBeVisible();
});

test('a drag in the week to a day off warns about working hours', async ({ page }) => {
  await pressButton(page, 'Week');

  await dragBlock(page, getButton(page, /^Nora Whitfield, 10:30.*Jan 13/), -145, 0);

  await expect(getButton(page, /^Nora Whitfield, 10:30.*Sun, Jan 10/)).toBeVisible();
  await expect(getText(page, 'Outside working hours')).toBeVisible();
});

test('a drag to the bottom edge scrolls the timeline', async ({ page }) => {
  await startDrag(page, getButton(page, /^Nora Whitfield, 10:30/), 0, HOUR_HEIGHT);

  await page.mouse.move(250, 770, { steps: 4 });

  await expect(getButton(page, /^Add at 11:00\sPM/)).toBeInViewport();
});

test('search finds a past appointment that awaits an outcome by its note', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-13T19:10:00.000Z');
  await pressButton(page, 'Search appointments');
  await page.getByRole('checkbox', { name: /^Awaiting outcome/ }).click();
  await expect(getButton(page, /^Farah Nasser, Jan 13/)).toBeVisible();

  await fillField(page, 'Client, service or note', 'unscented');

  await expect(getButton(page, /^Farah Nasser, Jan 13/)).toBeHidden();
  await expect(getButton(page, /^Nora Whitfield, Jan 13/)).toBeVisible();
});
