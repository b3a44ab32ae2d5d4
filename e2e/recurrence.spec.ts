import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openMoreRow,
  openTab,
  pickDateOrTime,
  pressButton,
  saveEditor,
} from './support/app';
import { fillAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, FIXED_NOW, test } from './support/fixtures';
import { enableRepeat } from './support/recurrence';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW });
  await createClient(page, 'Ana');
  await fillAppointment(page, 'Ana', '14:00');
});

test('books a weekly series without the date that is taken', async ({ page }) => {
  await pickDateOrTime(page, 'Date', '2027-01-20');
  await saveEditor(page);
  await fillAppointment(page, 'Ana', '14:00');

  await enableRepeat(page, 4);
  await expect(page.getByRole('checkbox', { name: 'Wed, Jan 20, Overlaps Ana' })).toBeChecked();
  await pressButton(page, 'Skip 1 unavailable date');
  await expect(getText(page, 'Uses 3 of the 19 free documents left this month')).toBeVisible();
  await saveEditor(page);

  await expect(getText(page, '4/20')).toBeVisible();
  await pressButton(page, /^Ana, 2:00/);
  await expect(getText(page, '2 more visits, until Feb 3, 2027')).toBeVisible();
});

test('the preview marks a date in time off', async ({ page }) => {
  await saveEditor(page);
  await openMoreRow(page, 'Work schedules');
  await pressButton(page, 'Add time off or special hours');
  await pickDateOrTime(page, 'Last day', '2027-01-20');
  await saveEditor(page);
  await pressButton(page, 'Back');
  await fillAppointment(page, 'Ana', '16:00');

  await enableRepeat(page, 3);

  await expect(
    page.getByRole('checkbox', { name: 'Wed, Jan 20, During your time off' }),
  ).toBeVisible();
});

test('a monthly series moves to the new day of each month', async ({ page }) => {
  await enableRepeat(page, 3);
  await pressButton(page, 'Monthly');
  await saveEditor(page);
  await pressButton(page, 'Search appointments');
  await pressButton(page, /^Ana, Feb 13/);

  await pressButton(page, 'Edit appointment');
  await pickDateOrTime(page, 'Date', '2027-03-02');
  await pressButton(page, 'Save');
  await confirmDialog(page, 'This and following');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Ana, (Mar|Apr) 2,/)).toHaveCount(2);
});

test.describe('in a series of three', () => {
  test.beforeEach(async ({ page }) => {
    await enableRepeat(page, 3);
    await saveEditor(page);
    await pressButton(page, 'Search appointments');
    await pressButton(page, /^Ana, Jan 20/);
  });

  test('moves this and following, after going back once', async ({ page }) => {
    await pressButton(page, 'Edit appointment');
    await pickDateOrTime(page, 'Time', '15:00');
    await pressButton(page, 'Save');
    await confirmDialog(page, 'Go back');
    await pressButton(page, 'Save');
    await confirmDialog(page, 'This and following');
    await pressButton(page, 'Back');

    await expect(getButton(page, /^Ana, Jan 13, 2:00/)).toBeVisible();
    await expect(getButton(page, /^Ana, Jan (20|27), 3:00/)).toHaveCount(2);
  });

  test('cancels this and following, with Undo', async ({ page }) => {
    await pressButton(page, 'Cancel appointment');
    await confirmDialog(page, 'This and following');
    await expect(getText(page, 'No later visits in this series')).toBeVisible();

    await pressButton(page, 'Undo');
    await expect(getText(page, '1 more visit, on Jan 27, 2027')).toBeVisible();
  });

  test('cancels only this one', async ({ page }) => {
    await pressButton(page, 'Cancel appointment');
    await confirmDialog(page, 'Only this one');
    await pressButton(page, 'Back');

    await expect(getButton(page, /^Ana, .*Cancelled$/)).toHaveText([/Jan 20/]);
  });

  test('a cancelled visit can be charged a fee', async ({ page }) => {
    await pressButton(page, 'Cancel appointment');
    await confirmDialog(page, 'Only this one');

    await pressButton(page, 'Charge a fee');
    await fillField(page, 'Fee, or a share of the price', '15.00');
    await pressButton(page, 'Charge $15.00');

    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openTab(page, 'Clients');
    await expect(getButton(page, /^Ana.*\$15\.00, Owes/)).toBeVisible();
  });

  test('deletes this and following', async ({ page }) => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Delete');
    await confirmDialog(page, 'This and following');
    await confirmDialog(page, 'Delete');

    await expect(getButton(page, /^Ana, Jan/)).toHaveText([/Jan 13/]);
  });
});
