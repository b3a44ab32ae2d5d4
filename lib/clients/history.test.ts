import { buildAppointment, insertRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { appointments } from '@/lib/db/schema/appointments';
import { addMinutes } from '@/lib/time/instant';

import { listClientAppointments } from './history';

test('an appointment in progress is listed as upcoming', async () => {
  const store = await openTestStore();
  const { client_id, start_at } = await insertRow(store, appointments, buildAppointment());

  const history = await listClientAppointments(store.db, client_id, addMinutes(start_at, 10), 5);

  expect(history.map(({ group }) => group)).toEqual(['upcoming']);
});
