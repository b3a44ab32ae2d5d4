import { buildAppointment, insertRow, updateRow } from '@/dev/testing/factories';
import { buildProduct, createTrades } from '@/dev/testing/stock-fixture';
import { openTestDevice, type TestDevice } from '@/dev/testing/test-device';
import { startTestServer, type TestServer } from '@/dev/testing/test-server';
import { listOpenBalances } from '@/lib/balances/balances';
import { checkOutAppointment } from '@/lib/balances/checkout';
import { removePayment } from '@/lib/balances/payments';
import { appointments } from '@/lib/db/schema/appointments';
import { accounts, transactions } from '@/lib/db/schema/finance';
import { products } from '@/lib/db/schema/stock';
import { labelTransaction } from '@/lib/finance/label-transaction';

import { getProduct } from './products';

let server: TestServer;
let phone: TestDevice;
let tablet: TestDevice;
let productId: string;
let accountId: string;

async function syncBothDevices() {
  for (const device of [phone, tablet, phone]) await device.syncEngine.runSync();
}

async function readStockOfBothDevices() {
  const rows = await Promise.all(
    [phone, tablet].map(({ store }) => getProduct(store.db, productId)),
  );
  return rows.map((product) => product.stock_qty_milli);
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  const owner = await server.createAccount();
  phone = await openTestDevice(server, owner);
  tablet = await openTestDevice(server, owner);
  await phone.syncEngine.runSync();
  productId = (await insertRow(phone.store, products, buildProduct())).id;
  accountId = (await insertRow(phone.store, accounts, { name: 'Bank', currency: 'USD' })).id;
  await createTrades(phone.store, productId, accountId).savePurchase('10', 2000);
  await syncBothDevices();
});

test('two offline devices that sell 2 and 3 of 10 both show 5 after syncing', async () => {
  await createTrades(phone.store, productId, accountId).saveSale('2', 1200);
  await createTrades(tablet.store, productId, accountId).saveSale('3', 1800);

  await syncBothDevices();

  expect(await readStockOfBothDevices()).toEqual([5000, 5000]);
});

describe('a checkout and a later offline edit of the note', () => {
  beforeEach(async () => {
    const { id } = await insertRow(phone.store, appointments, buildAppointment());
    await syncBothDevices();
    const { buildPayment } = createTrades(phone.store, productId, accountId);
    const checkout = {
      materials: [{ product_id: productId, service_id: null, qty: '1.5' }],
      payment: buildPayment(2000),
    };
    await phone.store.write((writer) => checkOutAppointment(writer, id, checkout, '2027-02-01'));
    await phone.syncEngine.runSync();
    await updateRow(tablet.store, appointments, id, { note: 'Bring photos' });
    await syncBothDevices();
  });

  test('keep the materials', async () => {
    expect(await readStockOfBothDevices()).toEqual([8500, 8500]);
  });

  test('keep the charge and the payment', async () => {
    expect(await listOpenBalances(tablet.store.db)).toMatchObject([{ balance_minor: 500 }]);
  });
});

describe('payments of one appointment', () => {
  let appointmentId: string;

  function runCheckout({ store }: TestDevice, tip_minor = 0) {
    const { buildPayment } = createTrades(store, productId, accountId);
    const checkout = { materials: [], payment: buildPayment(2500 + tip_minor, { tip_minor }) };
    return store.write((writer) =>
      checkOutAppointment(writer, appointmentId, checkout, '2027-02-01'),
    );
  }

  async function listPayments({ store }: TestDevice) {
    const rows = await store.db.select().from(transactions).orderBy(transactions.amount_minor);
    return rows.filter((row) => row.type !== 'expense');
  }

  beforeEach(async () => {
    appointmentId = (await insertRow(phone.store, appointments, buildAppointment())).id;
    await syncBothDevices();
  });

  test('two offline checkouts leave one payment and one tip', async () => {
    await runCheckout(phone, 500);
    await runCheckout(tablet, 500);

    await syncBothDevices();

    const expected = [{ amount_minor: 500 }, { amount_minor: 2500 }];
    expect(await Promise.all([phone, tablet].map(listPayments))).toMatchObject([
      expected,
      expected,
    ]);
  });

  test('a payment kept as credit survives a second checkout and an offline edit', async () => {
    await runCheckout(phone);
    await syncBothDevices();
    const [payment] = await listPayments(tablet);
    await phone.store.write((writer) =>
      removePayment(writer, { appointment_id: appointmentId }, true),
    );
    await runCheckout(phone);
    await phone.syncEngine.runSync();
    await tablet.store.write((writer) => labelTransaction(writer, payment!.id, 'place', null));

    await syncBothDevices();

    expect(await listOpenBalances(phone.store.db)).toMatchObject([{ balance_minor: -2500 }]);
  });
});
