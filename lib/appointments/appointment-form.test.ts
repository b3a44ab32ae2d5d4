import { buildInterval } from '@/dev/testing/calendar-workspace';
import { buildAppointment } from '@/dev/testing/factories';

import {
  buildAppointmentFormValues,
  createAppointmentSchema,
  sumServices,
} from './appointment-form';

const HAIRCUT = { id: 'haircut', price_minor: 2500, currency: 'USD', duration_min: 30 };
const TRIM = { id: 'trim', price_minor: 1050, currency: 'USD', duration_min: 15 };
const VALUES = {
  ...sumServices([HAIRCUT], 'USD', 'en-US'),
  client_id: 'ana',
  schedule_id: 'studio',
  start_at: '2027-02-01T10:00:00.000Z',
  note: '',
};
const schema = createAppointmentSchema('USD', 'en-US');

test('sums the duration and price of the services', () => {
  expect(sumServices([HAIRCUT, TRIM], 'EUR', 'en-US')).toMatchObject({
    duration: '45',
    price: '35.50',
    currency: 'USD',
  });
});

test('an edited duration and price replace the sums', () => {
  expect(schema.parse({ ...VALUES, duration: '50', price: '19,90' })).toMatchObject({
    end_at: '2027-02-01T10:50:00.000Z',
    price_minor: 1990,
    service_prices_minor: { haircut: 2500 },
  });
});

test.each([
  ['client_id', ''],
  ['services', [HAIRCUT, { ...TRIM, currency: 'EUR' }]],
  ['duration', '0'],
  ['duration', '1441'],
  ['price', '-1'],
  ['start_at', '0027-02-01T10:00:00.000Z'],
])('rejects %s = %j', (name, value) => {
  const { error } = schema.safeParse({ ...VALUES, [name]: value });

  expect(error?.issues.map((issue) => issue.path)).toEqual([[name]]);
});

test('an unedited form keeps the booked prices of repriced and deleted services', () => {
  const appointment = buildAppointment({
    ...buildInterval('2027-11-07T06:30'),
    service_ids: ['haircut', 'deleted'],
    service_prices_minor: { haircut: 2000, deleted: 500 },
  });

  const values = buildAppointmentFormValues({ ...appointment, services: [HAIRCUT] }, 'en-US');

  expect(schema.parse(values)).toEqual(appointment);
});
