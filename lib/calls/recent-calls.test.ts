import { FakePhoneCalls } from '@/dev/fakes/fake-phone-calls';
import { insertRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { clients } from '@/lib/db/schema/clients';

import { listRecentCalls } from './recent-calls';

async function listCalls({ numbers, activeCallNumber = null, clientRows = [] }) {
  const store = await openTestStore();
  for (const row of clientRows) await insertRow(store, clients, row);
  const loggedCalls = numbers.map((number) => ({
    number,
    kind: 'incoming',
    startedAt: '2027-02-01T09:00:00.000Z',
  }));
  const phoneCalls = Object.assign(new FakePhoneCalls(), { activeCallNumber, loggedCalls });
  return listRecentCalls(store.db, phoneCalls, 'US');
}

test('lists the call in progress first', async () => {
  const calls = await listCalls({ numbers: ['2025550101'], activeCallNumber: '2025550102' });

  expect(calls).toMatchObject([
    { phone: '+12025550102', loggedCall: null },
    { phone: '+12025550101' },
  ]);
});

test('lists the national and the international form of a number once', async () => {
  expect(await listCalls({ numbers: ['(202) 555-0101', '+12025550101'] })).toHaveLength(1);
});

test('omits withheld numbers and service codes', async () => {
  expect(await listCalls({ numbers: ['', '-2', '*100#', '611'], activeCallNumber: '' })).toEqual(
    [],
  );
});

test('finds a client by any of their numbers', async () => {
  const clientRows = [{ name: 'Ana', phones: ['+12025550199', '+12025550101'] }];

  const [call] = await listCalls({ numbers: ['2025550101'], clientRows });

  expect(call.client.name).toBe('Ana');
});

test('does not match a client whose number only ends with the caller’s', async () => {
  const clientRows = [{ name: 'Ana', phones: ['+4912025550101'] }];

  const [call] = await listCalls({ numbers: ['2025550101'], clientRows });

  expect(call.client).toBeNull();
});

test('prefers an active client to an archived one', async () => {
  const phones = ['+12025550101'];
  const clientRows = [
    { name: 'Archived', phones, archived: true },
    { name: 'Active', phones },
  ];

  const [call] = await listCalls({ numbers: phones, clientRows });

  expect(call.client.name).toBe('Active');
});
