import { fillField, getButton, getText, openTab, pressButton, saveEditor } from './support/app';
import { failDatabase, restoreDatabase } from './support/database-faults';
import { expect, test } from './support/fixtures';

// The assertions on the snackbar do not retry, since its timeout would also dismiss it.

test.beforeEach(async ({ openApp }) => {
  await openApp();
});

test.describe('a snackbar with Undo', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, /^Get set up/);
    await pressButton(page, 'Hide this checklist');
    await expect(getButton(page, 'Undo')).toBeVisible();
  });

  test('does not follow to another tab', async ({ page }) => {
    await openTab(page, 'Clients');
    await getButton(page, 'New client').waitFor();

    expect(await getButton(page, 'Undo').count()).toBe(0);
  });

  test('does not follow to a pushed screen', async ({ page }) => {
    await pressButton(page, 'Search appointments');
    await getText(page, 'No appointments yet').waitFor();

    expect(await getButton(page, 'Undo').count()).toBe(0);
  });
});

test('a successful retry dismisses the failure message', async ({ page }) => {
  await openTab(page, 'Clients');
  await pressButton(page, 'New client');
  await fillField(page, 'Name', 'Ana');
  await failDatabase(page, /^insert into "clients"/);
  await pressButton(page, 'Save');
  await getText(page, 'Something went wrong').waitFor();
  await restoreDatabase(page);

  await saveEditor(page);

  expect(await getText(page, 'Something went wrong').count()).toBe(0);
});
