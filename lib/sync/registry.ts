import { getTableName } from 'drizzle-orm';
import { invariant } from 'es-toolkit';

import { refreshAppointmentServices } from '@/lib/appointments/derived-rows';
import { refreshAppointmentNoteTokens } from '@/lib/appointments/note-index';
import { refreshAttachmentFiles } from '@/lib/attachments/derived-rows';
import {
  refreshAppointmentPostings,
  refreshPostingTimeZone,
} from '@/lib/balances/appointment-postings';
import { refreshPaymentEntries } from '@/lib/balances/ledger';
import { refreshLastVisits, refreshStaleClients } from '@/lib/clients/derived-rows';
import { refreshClientSearchIndex } from '@/lib/clients/search-index';
import { appointments } from '@/lib/db/schema/appointments';
import { attachments } from '@/lib/db/schema/attachments';
import { bookingRequests, bookingSettings, personalBusyTimes } from '@/lib/db/schema/booking';
import { clients } from '@/lib/db/schema/clients';
import { accounts, categories, places, projects, transactions } from '@/lib/db/schema/finance';
import { messages, reminderSettings } from '@/lib/db/schema/messaging';
import { notifications } from '@/lib/db/schema/notifications';
import { profiles } from '@/lib/db/schema/profiles';
import { typedRates } from '@/lib/db/schema/rates';
import { scheduleOverrides, workSchedules } from '@/lib/db/schema/schedules';
import { services } from '@/lib/db/schema/services';
import { documents, products } from '@/lib/db/schema/stock';
import type { SyncedTable } from '@/lib/db/synced-columns';
import { refreshTransactionRows } from '@/lib/finance/derived-rows';
import { refreshDocumentPostings } from '@/lib/stock/derived-rows';
import { revalueStaleProducts } from '@/lib/stock/revalue-products';

import { chainRefreshes, type TableConfig } from './table-config';

export const TABLE_CONFIGS: TableConfig[] = [
  { table: profiles, refreshDerivedRows: refreshPostingTimeZone },
  { table: bookingSettings, serverOwnedColumns: ['logo_id'] },
  { table: bookingRequests },
  { table: personalBusyTimes },
  { table: workSchedules },
  { table: scheduleOverrides },
  {
    table: clients,
    serverOwnedColumns: ['telegram_chat_id'],
    explicitColumns: ['reminders_enabled'],
    localOnlyColumns: ['normalized_name', 'last_visit_at'],
    refreshDerivedRows: chainRefreshes(refreshClientSearchIndex, refreshLastVisits),
  },
  { table: services },
  {
    table: appointments,
    serverOwnedColumns: ['reminder_status', 'telegram_chat_id', 'confirmation'],
    explicitColumns: [
      'status',
      'source',
      'start_at',
      'end_at',
      'materials',
      'fee_minor',
      'series_frequency',
      'series_date',
    ],
    refreshDerivedRows: chainRefreshes(
      refreshAppointmentServices,
      refreshAppointmentNoteTokens,
      refreshAppointmentPostings,
    ),
    finalizeDerivedRows: refreshStaleClients,
  },
  { table: products, finalizeDerivedRows: revalueStaleProducts },
  { table: documents, refreshDerivedRows: refreshDocumentPostings },
  { table: accounts },
  { table: categories },
  { table: projects },
  { table: places },
  { table: typedRates },
  {
    table: transactions,
    explicitColumns: ['document_id', 'appointment_id'],
    localOnlyColumns: ['normalized_note'],
    refreshDerivedRows: chainRefreshes(refreshTransactionRows, refreshPaymentEntries),
  },
  {
    table: messages,
    serverOwnedColumns: ['auto', 'status', 'error', 'kind', 'appointment_start_at'],
  },
  { table: reminderSettings },
  { table: notifications, localOnlyColumns: ['alert_handled'] },
  {
    table: attachments,
    explicitColumns: ['owner_id', 'remote_file_id'],
    refreshDerivedRows: refreshAttachmentFiles,
  },
];

export function findTableConfig(tableName: string): TableConfig | undefined {
  return TABLE_CONFIGS.find((config) => getTableName(config.table) === tableName);
}

export function getTableConfig(table: SyncedTable): TableConfig {
  const config = findTableConfig(getTableName(table));
  invariant(config, `Table ${getTableName(table)} is not in TABLE_CONFIGS`);
  return config;
}
