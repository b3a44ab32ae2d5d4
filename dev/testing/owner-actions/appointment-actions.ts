import { eq } from 'drizzle-orm';

import { deleteAppointment } from '@/lib/appointments/edit-appointment';
import { saveAppointment } from '@/lib/appointments/save-appointment';
import { chargeAppointmentFee, checkOutAppointment, undoCheckout } from '@/lib/balances/checkout';
import { answerRequest } from '@/lib/booking/requests';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { workSchedules } from '@/lib/db/schema/schedules';
import { services } from '@/lib/db/schema/services';
import { products } from '@/lib/db/schema/stock';

import { buildInterval } from '../calendar-workspace';
import { type ActionContext, type OwnerActions, pickRow } from './action-context';
import { buildPayment } from './money-actions';

async function bookAppointment(context: ActionContext, appointmentId?: string): Promise<unknown> {
  const service = await pickRow(context, services);
  const input = {
    // At this hour the date depends on the profile's time zone.
    ...buildInterval(`${context.date}T02:00`),
    client_id: (await pickRow(context, clients)).id,
    schedule_id: (await pickRow(context, workSchedules)).id,
    service_ids: [service.id],
    service_prices_minor: { [service.id]: service.price_minor },
    price_minor: context.amountMinor,
    currency: 'USD',
    note: '',
  };
  return context.store.write((writer) =>
    saveAppointment(writer, input, { appointmentId, allowsOverlap: true }),
  );
}

export const APPOINTMENT_ACTIONS: OwnerActions = {
  bookAppointment,
  async moveAppointment(context) {
    await bookAppointment(context, (await pickRow(context, appointments)).id);
  },
  async completeAppointment(context) {
    const { id } = await pickRow(context, appointments);
    const product = await pickRow(context, products);
    const input = {
      materials: [{ product_id: product.id, qty: context.qty, service_id: null }],
      payment: { ...(await buildPayment(context)), tip_minor: context.rowIndex * 10 },
    };
    await context.store.write((writer) => checkOutAppointment(writer, id, input, context.date));
  },
  async reopenAppointment(context) {
    const appointment = await pickRow(context, appointments, eq(appointments.status, 'completed'));
    await context.store.write((writer) =>
      undoCheckout(writer, { ...appointment, status: 'booked', materials: [] }),
    );
  },
  async chargeNoShow(context) {
    const { id } = await pickRow(context, appointments);
    const fee = { fee_minor: context.amountMinor, payment: null };
    await context.store.write(async (writer) => {
      await writer.updateRow(appointments, id, { status: 'no_show' });
      await chargeAppointmentFee(writer, id, fee, context.date);
    });
  },
  async deleteAppointment(context) {
    const { id } = await pickRow(context, appointments);
    await context.store.write((writer) => deleteAppointment(writer, id, true));
  },
  async approveRequest(context) {
    const request = await pickRow(context, appointments, eq(appointments.status, 'pending_online'));
    await context.store.write((writer) => answerRequest(writer, request, 'booked'));
  },
};
