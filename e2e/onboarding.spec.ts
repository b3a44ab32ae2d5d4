import type { Page } from '@playwright/test';

import { fillField, getButton, getText, openTab, pressButton, saveEditor } from './support/app';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';

async function openStep(page: Page, completedCount: number, title: string) {
  await pressButton(page, `Get set up, ${completedCount} of 5 steps done`);
  await pressButton(page, title);
}

test.beforeEach(async ({ openApp }) => {
  await openApp();
});

test('the checklist follows each completed step, and disappears after the last', async ({
  page,
}) => {
  await openStep(page, 0, 'Set your hours');
  await saveEditor(page);
  await openStep(page, 1, 'Add your first service');
  await fillField(page, 'Name', 'Haircut');
  await fillField(page, 'Price', '25');
  await fillField(page, 'Duration', '30');
  await saveEditor(page);
  await openStep(page, 2, 'Add your clients');
  await expect(getButton(page, 'New client')).toBeVisible();
  await createClient(page, 'Ana');
  await openTab(page, 'Calendar');
  await openStep(page, 3, 'Set up reminders');
  await page.getByRole('switch', { name: 'SMS' }).click();
  await pressButton(page, 'Back');
  await openStep(page, 4, 'Get your booking link');
  await page.getByRole('switch', { name: 'Let clients book online' }).click();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'New appointment')).toBeVisible();
  await expect(getButton(page, /^Get set up/)).toBeHidden();
});

test('the checklist can be hidden, and Undo restores it', async ({ page }) => {
  await pressButton(page, /^Get set up/);
  await pressButton(page, 'Hide this checklist');
  await expect(getText(page, 'Get set up')).toHaveCount(0);

  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Get set up/)).toBeVisible();
});
