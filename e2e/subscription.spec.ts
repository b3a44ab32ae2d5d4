import {
  fillField,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  saveEditor,
  triggerSync,
} from './support/app';
import { bookAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { addLine, createProduct, openCatalog } from './support/stock';
import {
  configureBilling,
  failPurchaseVerification,
  fillDocumentLimit,
  openSubscription,
} from './support/subscription';

test.describe('saving a sale at 20 documents', () => {
  test.beforeEach(async ({ page, request, openApp }) => {
    await fillDocumentLimit(request, await openApp());
    await triggerSync(page);
    await expect(getText(page, '20/20')).toBeVisible();
    await createProduct(page, { Name: 'Shampoo', 'Sale price': '6' });
    await openCatalog(page, 'Sales & purchases');
    await pressButton(page, 'New sale');
    await addLine(page, 'Shampoo', { Quantity: '3' });
    await pressButton(page, 'Save');
  });

  test('acceptance 4: opens Subscription, and an expense still saves', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Subscription' })).toBeVisible();
    await expect(getText(page, '20/20 documents')).toBeVisible();

    await page.reload();
    await openTab(page, 'Finance');
    await getButton(page, 'New transaction').first().click();
    await fillField(page, 'Amount', '12');
    await saveEditor(page);

    await expect(getButton(page, /−\$12\.00/).first()).toBeVisible();
  });

  test('keeps the draft, which saves after a purchase', async ({ page }) => {
    await pressButton(page, 'Subscribe');
    await pressButton(page, 'Back to your draft');

    await expect(getField(page, 'Quantity')).toHaveValue('3');
    await saveEditor(page);
    await expect(getButton(page, /Shampoo, \$18\.00/)).toBeVisible();
  });
});

test('a refused appointment is marked until an upgrade syncs it', async ({
  page,
  context,
  request,
  openApp,
}) => {
  const account = await openApp();
  await context.setOffline(true);
  await createClient(page, 'Ana');
  await bookAppointment(page, 'Ana', '10:00');
  await fillDocumentLimit(request, account);
  await context.setOffline(false);
  await pressButton(page, /^Ana.*Over limit/);
  await expect(getText(page, /on this phone only and gets no reminder/)).toBeVisible();

  await pressButton(page, 'See plans');
  await pressButton(page, 'Subscribe');
  await expect(getText(page, /^Renews \w+ \d/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, 'Over limit')).toBeHidden();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Sync: Up to date')).toBeVisible();
});

test('a pending payment upgrades once it completes and is verified', async ({ page, openApp }) => {
  await openApp();
  await configureBilling(page, { nextOutcome: 'pending' });
  await failPurchaseVerification(page);
  await openSubscription(page);
  await page.getByRole('radio', { name: 'Monthly, $7.99 a month' }).click();
  await pressButton(page, 'Subscribe');
  await expect(getText(page, 'Payment pending')).toBeVisible();

  await page.evaluate(() => window.fakePorts.billing.completePendingPayments());
  await expect(getText(page, 'Payment received, not confirmed yet')).toBeVisible();
  await page.unrouteAll();
  await triggerSync(page);

  await expect(getButton(page, 'Manage subscription')).toBeVisible();
  await expect(getText(page, 'Monthly')).toBeVisible();
});
