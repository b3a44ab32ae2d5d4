import { buildInterval, insertAppointment } from '@/dev/testing/calendar-workspace';
import { buildAppointment, insertRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import type { Appointment } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import type { Store } from '@/lib/sync/store';

import { saveAppointment } from './save-appointment';

const BOOKED_INTERVAL = buildInterval('2027-02-01T10:00');

let store: Store;
let existing: Appointment;

beforeEach(async () => {
  store = await openTestStore();
  const client = await insertRow(store, clients, { name: 'Ana' });
  existing = await insertAppointment(store, { ...BOOKED_INTERVAL, client_id: client.id });
});

function saveValues(values: Partial<Appointment>, options = {}) {
  return store.write((writer) => saveAppointment(writer, buildAppointment(values), options));
}

test('rejects an overlap and names the other client', async () => {
  await expect(saveValues(BOOKED_INTERVAL)).rejects.toThrow('This time is taken by Ana.');
});

test('saves an overlap that the owner allows', async () => {
  expect(await saveValues(BOOKED_INTERVAL, { allowsOverlap: true })).toMatchObject(BOOKED_INTERVAL);
});

test('records the online bookings that an allowed overlap covers', async () => {
  const booking = await insertAppointment(store, { ...BOOKED_INTERVAL, source: 'online' });

  const saved = await saveValues(BOOKED_INTERVAL, { allowsOverlap: true });

  expect(saved.known_overlap_ids).toEqual([booking.id]);
});

test('an appointment does not overlap its own previous time', async () => {
  const interval = buildInterval('2027-02-01T10:15');

  expect(await saveValues(interval, { appointmentId: existing.id })).toMatchObject(interval);
});

test('an edit that keeps an overlapping time needs no second override', async () => {
  const { id } = await insertAppointment(store, BOOKED_INTERVAL);

  const saved = await saveValues({ ...BOOKED_INTERVAL, note: 'Late' }, { appointmentId: id });

  expect(saved.note).toBe('Late');
});

test('a completed appointment can be corrected to an occupied time', async () => {
  const { id } = await insertAppointment(store, {
    ...buildInterval('2027-02-01T08:00'),
    status: 'completed',
  });

  expect(await saveValues(BOOKED_INTERVAL, { appointmentId: id })).toMatchObject({
    ...BOOKED_INTERVAL,
    status: 'completed',
  });
});
