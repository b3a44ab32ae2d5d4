import { sumBy } from 'es-toolkit';

import { buildService, insertRow } from '@/dev/testing/factories';
import {
  getFebruaryInsights,
  insertVisit,
  type VisitOptions,
} from '@/dev/testing/insights-fixture';
import {
  buildProduct,
  createTrades,
  insertRate,
  openStockFixture,
  type StockFixture,
} from '@/dev/testing/stock-fixture';
import { checkOutAppointment } from '@/lib/balances/checkout';
import { type Service, services } from '@/lib/db/schema/services';
import { products, type UsedMaterial } from '@/lib/db/schema/stock';
import { listProducts } from '@/lib/stock/products';
import type { Store } from '@/lib/sync/store';

let fixture: StockFixture;
let store: Store;
let color: Service;
let haircut: Service;

beforeEach(async () => {
  fixture = await openStockFixture();
  store = fixture.store;
  const colorValues = { name: 'Color', price_minor: 9000, duration_min: 90 };
  color = await insertRow(store, services, buildService(colorValues));
  haircut = await insertRow(store, services, buildService({ price_minor: 1000 }));
  await fixture.savePurchase('1000', 4500);
});

function buildVisitOptions(bookedServices: Service[]): VisitOptions {
  return {
    service_ids: bookedServices.map(({ id }) => id),
    service_prices_minor: Object.fromEntries(
      bookedServices.map(({ id, price_minor }) => [id, price_minor]),
    ),
    price_minor: sumBy(bookedServices, (service) => service.price_minor),
    durationMin: sumBy(bookedServices, (service) => service.duration_min),
  };
}

function buildMaterials(
  service_id: string | null,
  product_id = fixture.product.id,
): UsedMaterial[] {
  return [{ product_id, qty: '60', service_id }];
}

async function listServiceProfits() {
  return (await getFebruaryInsights(store)).current.serviceProfits;
}

test('90 minutes at 90.00 that use 60 of 1,000 ml bought for 45.00 earn 58.20 per hour', async () => {
  const options = { ...buildVisitOptions([color]), status: 'booked' } as const;
  const { id } = await insertVisit(store, '2027-02-02', options);
  const checkout = { materials: buildMaterials(color.id), payment: fixture.buildPayment(9000) };

  await store.write((writer) => checkOutAppointment(writer, id, checkout, '2027-02-02'));

  expect(await listProducts(store.db)).toMatchObject([{ stock_qty_milli: 940_000 }]);
  expect(await listServiceProfits()).toMatchObject([
    { materialCostMinor: 270, profitPerHourMinor: 5820 },
  ]);
});

test('profit per hour divides the total profit by the total booked time', async () => {
  const options = { ...buildVisitOptions([color]), materials: buildMaterials(color.id) };
  await insertVisit(store, '2027-02-02', options);
  await insertVisit(store, '2027-02-03', options);
  await insertVisit(store, '2027-02-04', { ...options, durationMin: 180 });

  expect(await listServiceProfits()).toMatchObject([
    { visitCount: 3, durationMin: 360, profitMinor: 26_190, profitPerHourMinor: 4365 },
  ]);
});

describe('a visit with two services', () => {
  function insertCombinedVisit(overrides: VisitOptions) {
    const options = { ...buildVisitOptions([haircut, color]), ...overrides };
    return insertVisit(store, '2027-02-02', options);
  }

  test('allocates a discounted price by the booked prices', async () => {
    await insertCombinedVisit({ price_minor: 8000 });

    expect(await listServiceProfits()).toMatchObject([
      { revenueMinor: 7200 },
      { revenueMinor: 800 },
    ]);
  });

  test('allocates its duration by the default durations', async () => {
    await insertCombinedVisit({ durationMin: 80 });

    expect(await listServiceProfits()).toMatchObject([{ durationMin: 60 }, { durationMin: 20 }]);
  });

  test('charges a material to the service that lists it', async () => {
    await insertCombinedVisit({ materials: buildMaterials(color.id) });

    const rows = await listServiceProfits();

    expect(rows).toMatchObject([{ materialCostMinor: 270 }, { materialCostMinor: 0 }]);
  });

  test('allocates a material added at checkout by the booked prices', async () => {
    await insertCombinedVisit({ materials: buildMaterials(null) });

    const rows = await listServiceProfits();

    expect(rows).toMatchObject([{ materialCostMinor: 243 }, { materialCostMinor: 27 }]);
  });
});

describe('two visits that each use 2.70 EUR of materials', () => {
  beforeEach(async () => {
    const product = await insertRow(store, products, buildProduct({ currency: 'EUR' }));
    const { savePurchase } = createTrades(store, product.id, fixture.account.id);
    await savePurchase('1000', 4500, { currency: 'EUR' });
    const materials = buildMaterials(color.id, product.id);
    await insertVisit(store, '2027-02-02', { ...buildVisitOptions([color]), materials });
    await insertVisit(store, '2027-02-03', { ...buildVisitOptions([color]), materials });
    await insertRate(store, { currency: 'EUR', date: '2027-02-03', per_usd: '0.9' });
  });

  test('convert the cost at the rate of each date', async () => {
    await insertRate(store, { currency: 'EUR', date: '2027-02-02', per_usd: '0.5' });

    expect(await listServiceProfits()).toMatchObject([{ materialCostMinor: 540 + 300 }]);
  });

  test('exclude the visit whose date has no rate, and report its cost', async () => {
    expect(await getFebruaryInsights(store)).toMatchObject({
      current: { serviceProfits: [{ visitCount: 1, profitMinor: 8700 }] },
      unconvertedAmounts: [{ currency: 'EUR', amountMinor: 270 }],
    });
  });
});
