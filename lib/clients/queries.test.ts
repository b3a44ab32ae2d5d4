import { range } from 'es-toolkit';

import { buildAppointment, deleteRow, insertRow, updateRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { appointments, type AppointmentStatus } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import type { Store } from '@/lib/sync/store';

import { ARCHIVED_CLIENTS_FILTER } from './filters';
import { listClientAppointments } from './history';
import { type ClientSearch, listRecentClients, searchClients } from './queries';
import { countClientAppointments, findNextAppointments } from './visits';

const NOW = '2027-02-15T00:00:00.000Z';
let store: Store;

beforeEach(async () => {
  store = await openTestStore();
});

async function searchNames(query: string, options: Partial<ClientSearch> = {}) {
  const rows = await searchClients(store.db, { query, region: 'GB', limit: 50, ...options });
  return rows.map((client) => client.name);
}

function addAppointment(client_id: string, day: number, status: AppointmentStatus = 'completed') {
  const times = {
    start_at: `2027-02-${day}T10:00:00.000Z`,
    end_at: `2027-02-${day}T11:00:00.000Z`,
  };
  return insertRow(store, appointments, buildAppointment({ client_id, status, ...times }));
}

describe('search', () => {
  test.each([
    ['тест', 'Тест'],
    ['zoe', 'Zoë'],
    ['tor an', 'Ana Torres'],
    ['obrien', 'Pat O’Brien'],
  ])('"%s" finds %s', async (query, name) => {
    await store.write((writer) => writer.insertRows(clients, [{ name }, { name: 'Ben' }]));

    expect(await searchNames(query)).toEqual([name]);
  });

  test.each(['020 7946 0001', '020 79', '+44 20 7946', '0001'])(
    '"%s" finds +442079460001',
    async (query) => {
      await insertRow(store, clients, { name: 'Ana', phones: ['+442079460001'] });
      await insertRow(store, clients, { name: 'Ben', phones: ['+441134960002'] });

      expect(await searchNames(query)).toEqual(['Ana']);
    },
  );

  test('a prefix of thousands of clients returns the first page in order', async () => {
    const rows = ['Abe', ...range(1000, 3100).map((number) => `Ana ${number}`)].map((name) => ({
      name,
    }));
    await store.write((writer) => writer.insertRows(clients, rows));

    expect(await searchNames('an', { limit: 2 })).toEqual(['Ana 1000', 'Ana 1001']);
  });

  test('a rare word and a prefix of thousands of clients must both match', async () => {
    const names = ['Ana Torres', 'Ben Torres', ...range(2100).map((number) => `Ana ${number}`)];
    await store.write((writer) =>
      writer.insertRows(
        clients,
        names.map((name) => ({ name })),
      ),
    );

    expect(await searchNames('an tor')).toEqual(['Ana Torres']);
  });

  test('a renamed client is not found by the old name', async () => {
    const { id } = await insertRow(store, clients, { name: 'Ana' });
    await updateRow(store, clients, id, { name: 'Bea' });

    expect(await searchNames('ana')).toEqual([]);
  });

  test('an archived client appears only under the archive filter', async () => {
    await insertRow(store, clients, { name: 'Ana', archived: true });

    expect(await searchNames('')).toEqual([]);
    expect(await searchNames('', { filter: ARCHIVED_CLIENTS_FILTER })).toEqual(['Ana']);
  });
});

describe('visits', () => {
  const sortByLastVisit = () => searchNames('', { sortOrder: 'lastVisit' });

  beforeEach(async () => {
    const rows = ['Ana', 'Ben', 'Cleo'].map((name) => ({ id: name, name }));
    await store.write((writer) => writer.insertRows(clients, rows));
    await addAppointment('Ben', 11);
  });

  test('sorting by last visit counts only completed appointments', async () => {
    await addAppointment('Cleo', 12);
    await addAppointment('Ana', 13, 'no_show');

    expect(await sortByLastVisit()).toEqual(['Cleo', 'Ben', 'Ana']);
  });

  test('deleting the last visit restores the one before it', async () => {
    await addAppointment('Cleo', 10);
    await deleteRow(store, appointments, (await addAppointment('Cleo', 12)).id);

    expect(await sortByLastVisit()).toEqual(['Ben', 'Cleo', 'Ana']);
  });

  test('a client stored after its appointment has a last visit', async () => {
    await addAppointment('Dev', 12);
    await insertRow(store, clients, { id: 'Dev', name: 'Dev' });

    expect((await sortByLastVisit())[0]).toBe('Dev');
  });

  test('recent clients are listed once, latest first, without archived ones', async () => {
    await addAppointment('Cleo', 10);
    await addAppointment('Cleo', 12);
    await addAppointment('Ana', 13);
    await updateRow(store, clients, 'Ana', { archived: true });

    expect(await listRecentClients(store.db, NOW)).toMatchObject([{ id: 'Cleo' }, { id: 'Ben' }]);
  });

  test('the next appointment is the earliest open one', async () => {
    await addAppointment('Ben', 20, 'booked');
    await addAppointment('Ben', 16, 'cancelled');
    const { id } = await addAppointment('Ben', 18, 'pending_online');

    expect(await findNextAppointments(store.db, ['Ben'], NOW)).toMatchObject({ Ben: { id } });
  });

  test('visits and no-shows are counted separately', async () => {
    await addAppointment('Ben', 12, 'no_show');
    await addAppointment('Ben', 13, 'cancelled');

    expect(await countClientAppointments(store.db, 'Ben')).toEqual({
      totalCount: 3,
      visitCount: 1,
      noShowCount: 1,
    });
  });

  test('the history starts with the soonest upcoming appointment, then the latest past one', async () => {
    for (const day of [12, 20, 18]) await addAppointment('Ben', day, 'booked');

    const history = await listClientAppointments(store.db, 'Ben', NOW, 3);

    expect(history.map(({ start_at }) => start_at.slice(8, 10))).toEqual(['18', '20', '12']);
  });
});
