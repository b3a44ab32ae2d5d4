import { insertRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { clients } from '@/lib/db/schema/clients';

import { listWeekBirthdays } from './birthdays';

test.each([
  ['1990-01-16', '2027-01-10', ['2027-01-16']],
  ['1990-01-17', '2027-01-10', []],
  ['--01-01', '2026-12-27', ['2027-01-01']],
  ['--02-29', '2027-02-28', ['2027-02-28']],
  ['--02-29', '2028-02-27', ['2028-02-29']],
])('birthday %s in the week from %s is listed on %j', async (birthday, weekStart, expected) => {
  const store = await openTestStore();
  await insertRow(store, clients, { name: 'Ana', birthday });

  const birthdayClients = await listWeekBirthdays(store.db, weekStart);

  expect(birthdayClients.map((client) => client.date)).toEqual(expected);
});

test("an archived client's birthday is not listed", async () => {
  const store = await openTestStore();
  await insertRow(store, clients, { name: 'Ana', birthday: '--01-12', archived: true });

  expect(await listWeekBirthdays(store.db, '2027-01-10')).toEqual([]);
});
