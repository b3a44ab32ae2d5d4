import { buildAppointment, insertRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { findRow } from '@/lib/db/find-row';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';

test.each([{ ids: ['a', 'b'] }, { ids: ['b', 'a'] }])(
  'the last of two simultaneous visits is independent of their insertion order $ids',
  async ({ ids }) => {
    const store = await openTestStore();
    const client = await insertRow(store, clients, { name: 'Ana' });

    for (const id of ids) {
      const visit = buildAppointment({ id, client_id: client.id, status: 'completed' });
      await insertRow(store, appointments, visit);
    }

    expect(await findRow(store.db, clients, client.id)).toMatchObject({ last_visit_id: 'a' });
  },
);
