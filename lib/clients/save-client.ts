import { findRow } from '@/lib/db/find-row';
import { type Client, clients } from '@/lib/db/schema/clients';
import type { NewRow } from '@/lib/db/synced-columns';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { Writer } from '@/lib/sync/writer';

/** Updates the client `clientId`, or inserts one when it is undefined. */
export async function saveClient(
  writer: Writer,
  input: NewRow<typeof clients>,
  clientId?: string,
): Promise<Client> {
  if (clientId && !(await findRow(writer.db, clients, clientId))) {
    throw new UserFacingError(t('clients.deletedOrMerged'));
  }
  return writer.saveRow(clients, clientId, input);
}
