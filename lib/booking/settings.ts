import { invariant } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { type BookingSettings, bookingSettings } from '@/lib/db/schema/booking';
import type { WorkSchedule } from '@/lib/db/schema/schedules';
import type { Service } from '@/lib/db/schema/services';
import { type DocumentUsage, FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';

export type PageProblem = 'noServices' | 'noOfferedServices' | 'noSchedule' | 'documentLimit';

export interface PageState {
  settings: Pick<BookingSettings, 'schedule_id' | 'service_ids'>;
  services: Pick<Service, 'id' | 'archived'>[];
  schedules: Pick<WorkSchedule, 'id' | 'archived'>[];
  usage: Pick<DocumentUsage, 'documentCount' | 'isLimited'>;
}

/** The server creates the row, so it exists once the first sync has completed. */
export async function getBookingSettings(db: Db): Promise<BookingSettings> {
  const settings = await db.select().from(bookingSettings).get();
  invariant(settings, 'booking_settings has no row; the first sync has not completed');
  return settings;
}

export function listOfferedServiceIds(
  { service_ids }: PageState['settings'],
  services: PageState['services'],
): string[] {
  const activeIds = services.filter((service) => !service.archived).map((service) => service.id);
  return activeIds.filter((id) => service_ids === null || service_ids.includes(id));
}

/** Returns why an enabled page would offer no slot on any date. */
export function findPageProblem({
  settings,
  services,
  schedules,
  usage,
}: PageState): PageProblem | null {
  const schedule = schedules.find(({ id }) => id === settings.schedule_id);
  if (services.every((service) => service.archived)) return 'noServices';
  if (listOfferedServiceIds(settings, services).length === 0) return 'noOfferedServices';
  if (!schedule || schedule.archived) return 'noSchedule';
  if (usage.isLimited && usage.documentCount >= FREE_DOCUMENT_LIMIT) return 'documentLimit';
  return null;
}
