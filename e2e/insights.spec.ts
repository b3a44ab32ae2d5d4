import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  saveEditor,
  signIn,
} from './support/app';
import { bookAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, FIXED_NOW, test } from './support/fixtures';
import { pushRows } from './support/push-rows';
import { createService } from './support/services';
import {
  createProduct,
  getFigure,
  openCatalog,
  pickProduct,
  recordPurchase,
} from './support/stock';

const SCHEDULE = { id: randomUUID(), name: 'Studio', weekly_hours: [], slot_step_min: 15 };

function buildAppointment(client_id: string, date: string, status = 'completed') {
  return {
    client_id,
    schedule_id: SCHEDULE.id,
    status,
    start_at: `${date}T15:00:00.000Z`,
    end_at: `${date}T16:00:00.000Z`,
    service_ids: [],
    service_prices_minor: {},
    price_minor: 4000,
    currency: 'USD',
  };
}

test('a completed service shows its profit per hour after materials, and opens its visit', async ({
  page,
  openApp,
}) => {
  test.slow();
  await openApp({ now: FIXED_NOW });
  await createService(page, { name: 'Color', price: '90.00', duration: '90' });
  await createProduct(page, { Name: 'Tint', Unit: 'ml' });
  await recordPurchase(page, 'Tint', { Quantity: '1,000', 'Line total': '45.00' });
  await openCatalog(page, 'Services');
  await pressButton(page, /^Color/);
  await pressButton(page, 'Add material');
  await pickProduct(page, 'Tint');
  await fillField(page, 'Quantity of Tint', '60');
  await saveEditor(page);
  await createClient(page, 'Ana');
  await bookAppointment(page, 'Ana', '11:00', 'Color');
  await pressButton(page, /Ana/);
  await pressButton(page, 'Complete');
  await pressButton(page, 'Complete and record $90.00');
  await expect(getFigure(page, 'Material cost: $2.70')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'More');
  await pressButton(page, 'Insights');
  await pressButton(page, 'Color, $58.20 per hour, 1 visit');

  await expect(getFigure(page, 'Materials: −$2.70')).toBeVisible();
  await expect(getButton(page, /^Ana, Jan 13/)).toBeVisible();
});

test.describe('with a regular client, a no-show and a birthday', () => {
  test.beforeEach(async ({ page, request, createAccount }) => {
    const [anaId, benId] = [randomUUID(), randomUUID()];
    const account = await createAccount();
    await pushRows(request, account, {
      work_schedules: [SCHEDULE],
      clients: [
        { id: anaId, name: 'Ana', phones: ['+12025550110'] },
        { id: benId, name: 'Ben', birthday: '--01-15' },
      ],
      appointments: [
        buildAppointment(anaId, '2026-10-26'),
        buildAppointment(anaId, '2026-11-16'),
        buildAppointment(anaId, '2026-12-07'),
        buildAppointment(benId, '2027-01-04', 'no_show'),
        buildAppointment(benId, '2027-01-05'),
      ],
    });
    await page.clock.setSystemTime(FIXED_NOW);
    await signIn(page, account);
  });

  test('a figure is compared with the previous month and opens its records', async ({ page }) => {
    await openTab(page, 'More');
    await pressButton(page, 'Reports');
    await pressButton(page, 'Insights');

    await pressButton(page, 'No-shows, 50.0%, 1 of 2, Up from 0.0%');
    await expect(getButton(page, /^Ben, Jan/)).toHaveAccessibleName(/^Ben, Jan 4/);
    await pressButton(page, 'Back');
    await pressButton(page, 'New clients, 1, Up from 0');
    await expect(getButton(page, /^(Ana|Ben)/)).toHaveAccessibleName(/^Ben/);
  });

  test('booking a due client removes them from the list', async ({ page }) => {
    await openTab(page, 'Clients');
    await pressButton(page, 'Due for a visit');
    await expect(getText(page, /37 days ago\s+Usually comes every 21 days/)).toBeVisible();

    await pressButton(page, 'Book Ana');
    await saveEditor(page);

    await expect(getButton(page, 'Book Ben')).toBeVisible();
    await expect(getButton(page, 'Book Ana')).toBeHidden();
  });

  test('a birthday this week offers a message to the client', async ({ page }) => {
    await openTab(page, 'Clients');
    await pressButton(page, 'Due for a visit');
    const card = page.getByRole('group').filter({ hasText: 'Birthday on Fri, Jan 15' });

    await card.getByRole('button', { name: 'Message' }).click();

    await expect(page.getByRole('dialog', { name: 'Ben' })).toBeVisible();
  });
});

test('scrolling the due list loads the clients beyond its first page', async ({
  page,
  request,
  createAccount,
}) => {
  const clients = range(10, 62).map((number) => ({ id: randomUUID(), name: `Client ${number}` }));
  const appointments = clients.flatMap((client, index) =>
    ['2026-09-01', '2026-10-01', '2026-11-01'].map((date) => ({
      ...buildAppointment(client.id, date),
      // A month for each client keeps the account within the free document limit.
      created_at: new Date(Date.UTC(2020, index, 15)).toISOString(),
    })),
  );
  const account = await createAccount();
  await pushRows(request, account, { work_schedules: [SCHEDULE], clients, appointments });
  await page.clock.setSystemTime(FIXED_NOW);
  await signIn(page, account);
  await openTab(page, 'Clients');
  await pressButton(page, 'Due for a visit');
  await getButton(page, 'Book Client 10').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(getButton(page, 'Book Client 61')).toBeVisible({ timeout: 500 });
  }).toPass();
});
