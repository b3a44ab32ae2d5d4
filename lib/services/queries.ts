import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { appointmentServices } from '@/lib/db/schema/appointments';
import { type Service, services } from '@/lib/db/schema/services';
import { normalizeText } from '@/lib/text/normalize-text';

/** Includes archived services, which past appointments still show. */
export async function listServices(db: Db): Promise<Service[]> {
  return sortBy(await db.select().from(services), [(service) => normalizeText(service.name)]);
}

export async function hasServiceHistory(db: Db, serviceId: string): Promise<boolean> {
  const rows = await db
    .select()
    .from(appointmentServices)
    .where(eq(appointmentServices.service_id, serviceId))
    .limit(1);
  return rows.length > 0;
}
