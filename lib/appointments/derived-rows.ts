import { sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { appointments, appointmentServices } from '@/lib/db/schema/appointments';
import { isAnyOf } from '@/lib/db/sql';

export async function refreshAppointmentServices(db: Db, appointmentIds: string[]): Promise<void> {
  await db
    .delete(appointmentServices)
    .where(isAnyOf(appointmentServices.appointment_id, appointmentIds));
  await db.run(sql`
    insert or ignore into ${appointmentServices} (appointment_id, service_id)
    select ${appointments.id}, service.value
    from ${appointments}, json_each(${appointments.service_ids}) service
    where ${isAnyOf(appointments.id, appointmentIds)}
  `);
}
