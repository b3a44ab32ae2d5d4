import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { hasRow } from '@/lib/db/has-row';
import { appointmentServices } from '@/lib/db/schema/appointments';
import { type Service, services } from '@/lib/db/schema/services';
import { normalizeText } from '@/lib/text/normalize-text';

/** Includes archived services, which past appointments still show. */
export async function listServices(db: Db): Promise<Service[]> {
  return sortBy(await db.select().from(services), [(service) => normalizeText(service.name)]);
}

export function hasServiceHistory(db: Db, serviceId: string): Promise<boolean> {
  return hasRow(db, appointmentServices, eq(appointmentServices.service_id, serviceId));
}
