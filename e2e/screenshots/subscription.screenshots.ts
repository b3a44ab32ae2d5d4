import type { Page } from '@playwright/test';
import { minutesInMonth } from 'date-fns/constants';

import type { User } from '@/lib/api/types';
import { addMinutes } from '@/lib/time/instant';

import { getButton, getText, openTab, pressButton, triggerSync } from '../support/app';
import { bookAppointment, fillAppointment } from '../support/appointments';
import { captureScreen } from '../support/capture-screen';
import { createClient, openClientCard } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { createProduct, openCatalog, recordPurchase } from '../support/stock';
import {
  configureBilling,
  failPurchaseVerification,
  fillDocumentLimit,
  openSubscription,
} from '../support/subscription';

async function overridePulledUser(page: Page, fields: Partial<User>) {
  await page.route('**/sync/pull*', async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({ json: { ...body, user: { ...body.user, ...fields } } });
  });
  await triggerSync(page);
}

async function captureState(page: Page, text: string, name: string) {
  await expect(getText(page, text)).toBeVisible();
  await captureScreen(page, `subscription-${name}`);
}

test('subscription states', async ({ page, openApp }) => {
  await openApp();
  await configureBilling(page, { isReachable: false });
  await openSubscription(page);
  await captureState(page, 'Can’t reach the store', 'store-unreachable');
  await configureBilling(page, { isReachable: true, nextOutcome: 'cancelled' });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'subscription-plans', { scrollTarget: getText(page, 'Save 37%') });
  await pressButton(page, 'Subscribe');
  await captureState(page, 'Purchase cancelled', 'cancelled');
  await pressButton(page, 'Back');
  await openSubscription(page);
  await overridePulledUser(page, {
    plan_expires_at: addMinutes(new Date().toISOString(), -minutesInMonth),
  });
  await captureState(page, 'Your plan ended', 'expired');
  await page.unrouteAll({ behavior: 'wait' });
  await triggerSync(page);
  await failPurchaseVerification(page);
  await configureBilling(page, { nextOutcome: 'pending' });
  await pressButton(page, 'Subscribe');
  await captureState(page, 'Payment pending', 'pending');
  await page.evaluate(() => window.fakePorts.billing.completePendingPayments());
  await captureState(page, 'Payment received', 'unverified');
});

test('plan states', async ({ page, openApp }) => {
  const plan_expires_at = addMinutes(new Date().toISOString(), minutesInMonth);
  const subscription = {
    store: 'play_store',
    product_id: 'tallyday_pro_monthly',
    expires_at: plan_expires_at,
    will_renew: true,
  } as const;
  await page.route('**/account', (route) =>
    route.fulfill({ json: { integrations: { play_store: false } } }),
  );
  await openApp();
  await openSubscription(page);
  await captureState(page, 'Plans aren’t sold here', 'not-sold');
  await overridePulledUser(page, { plan: 'paid', plan_expires_at });
  await captureState(page, 'Complimentary plan', 'granted');
  await overridePulledUser(page, {
    plan: 'paid',
    plan_expires_at,
    subscription: { ...subscription, status: 'grace_period' },
  });
  await captureState(page, 'Your last payment didn’t go through', 'grace-period');
  await overridePulledUser(page, { subscription: { ...subscription, status: 'on_hold' } });
  await captureState(page, 'Your plan is on hold', 'on-hold');
  await overridePulledUser(page, { subscription: { ...subscription, status: 'paused' } });
  await captureState(page, 'Your plan is paused', 'paused');
  await page.unrouteAll({ behavior: 'wait' });
});

test('document limit', async ({ page, context, request, openApp }) => {
  const account = await openApp();
  await context.setOffline(true);
  await createClient(page, 'Ana Torres');
  await bookAppointment(page, 'Ana Torres', '10:00');
  await createProduct(page, { Name: 'Shampoo', 'Sale price': '20' });
  await recordPurchase(page, 'Shampoo', { Quantity: '10', 'Unit price': '12' });
  await fillDocumentLimit(request, account);
  await context.setOffline(false);
  await openCatalog(page, 'Sales & purchases');
  await expect(getText(page, 'Over limit')).toBeVisible();
  await captureScreen(page, 'over-limit-document-list');
  await pressButton(page, /\$120\.00/);
  await captureScreen(page, 'over-limit-document');
  await pressButton(page, 'Back');
  await openClientCard(page, 'Ana Torres');
  await getText(page, 'Over limit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'over-limit-appointment-list');
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await getButton(page, /^Ana.*Over limit/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'over-limit-calendar');
  await pressButton(page, /^Ana.*Over limit/);
  await captureScreen(page, 'over-limit-appointment');
  await pressButton(page, 'Back');
  await fillAppointment(page, 'Ana Torres', '14:00');
  await pressButton(page, 'Save');
  await captureState(page, 'This goes over your 20 free documents', 'limit');
  await pressButton(page, 'Subscribe');
  await captureState(page, 'Back to your draft', 'active');
});
