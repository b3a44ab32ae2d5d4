import { and, ne, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { appointmentNoteTokens, appointments } from '@/lib/db/schema/appointments';
import { isAnyOf } from '@/lib/db/sql';
import { splitWords } from '@/lib/text/split-words';

export async function refreshAppointmentNoteTokens(
  db: Db,
  appointmentIds: string[],
): Promise<void> {
  const rows = await db
    .select({ id: appointments.id, note: appointments.note })
    .from(appointments)
    .where(and(isAnyOf(appointments.id, appointmentIds), ne(appointments.note, '')));
  const tokensById = Object.fromEntries(rows.map(({ id, note }) => [id, uniq(splitWords(note))]));

  await db
    .delete(appointmentNoteTokens)
    .where(isAnyOf(appointmentNoteTokens.appointment_id, appointmentIds));
  await db.run(sql`
    insert into ${appointmentNoteTokens} (token, appointment_id)
    select token.value, entry.key
    from json_each(${JSON.stringify(tokensById)}) entry, json_each(entry.value) token
  `);
}
