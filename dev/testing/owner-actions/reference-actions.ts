import { ne } from 'drizzle-orm';

import { mergeClients } from '@/lib/clients/merge-clients';
import { attachments } from '@/lib/db/schema/attachments';
import { bookingSettings, personalBusyTimes } from '@/lib/db/schema/booking';
import { clients } from '@/lib/db/schema/clients';
import { messages, reminderSettings } from '@/lib/db/schema/messaging';
import { profiles } from '@/lib/db/schema/profiles';
import { workSchedules } from '@/lib/db/schema/schedules';
import { services } from '@/lib/db/schema/services';
import { products } from '@/lib/db/schema/stock';
import type { RowChanges, SyncedTable } from '@/lib/db/synced-columns';
import { saveAccount } from '@/lib/finance/accounts';
import { markNotificationsAsRead } from '@/lib/notifications/mark-as-read';
import { buildOverrideValues, saveOverride } from '@/lib/schedules/overrides';
import { addNode } from '@/lib/trees/edit-tree';

import { buildInterval } from '../calendar-workspace';
import { buildService, insertRow, updateRow } from '../factories';
import { buildProduct } from '../stock-fixture';
import { type ActionContext, type OwnerActions, pickRow } from './action-context';

async function editRow<T extends SyncedTable>(
  context: ActionContext,
  table: T,
  changes: RowChanges<T>,
): Promise<void> {
  await updateRow(context.store, table, String((await pickRow(context, table)).id), changes);
}

/** The actions that create what the other actions refer to. */
export const SETUP_ACTIONS: OwnerActions = {
  addClient: ({ store }) => insertRow(store, clients, { name: 'Ana' }),
  addProduct: ({ store }) => insertRow(store, products, buildProduct()),
  addService: ({ store }) => insertRow(store, services, buildService()),
  addAccount: ({ store, amountMinor }) =>
    store.write((writer) =>
      saveAccount(writer, {
        name: `Account ${amountMinor}`,
        currency: 'USD',
        opening_balance_minor: amountMinor,
      }),
    ),
  addTreeNodes: ({ store, amountMinor }) =>
    store.write(async (writer) => {
      for (const treeName of ['expense', 'project', 'place'] as const) {
        await addNode(writer, treeName, { name: `Node ${amountMinor}`, parent_id: null });
      }
    }),
  enableBooking: (context) =>
    editRow(context, bookingSettings, { enabled: true, auto_accept: context.rowIndex === 1 }),
};

export const REFERENCE_ACTIONS: OwnerActions = {
  ...SETUP_ACTIONS,
  renameClient: (context) => editRow(context, clients, { name: `Client ${context.amountMinor}` }),
  editProduct: (context) => editRow(context, products, { archived: context.rowIndex === 1 }),
  editService: (context) => editRow(context, services, { price_minor: context.amountMinor }),
  renameSchedule: (context) => editRow(context, workSchedules, { name: context.date }),
  editLeadTime: (context) =>
    editRow(context, reminderSettings, { lead_times_min: [60 * (context.rowIndex + 1)] }),
  changeTimeZone: (context) =>
    editRow(context, profiles, { time_zone: context.rowIndex % 2 ? 'Asia/Tokyo' : 'America/Lima' }),
  addTimeOff: ({ store, date }) =>
    store.write((writer) => saveOverride(writer, buildOverrideValues(null, date))),
  addBusyTime: ({ store, date }) =>
    insertRow(store, personalBusyTimes, { intervals: [buildInterval(`${date}T15:00`)] }),
  readNotifications: ({ store }) => markNotificationsAsRead(store),
  async mergeClient(context) {
    const target = await pickRow(context, clients);
    const source = await pickRow(context, clients, ne(clients.id, target.id));
    await mergeClients(context.store, { targetId: target.id, sourceId: source.id });
  },
  async sendMessage(context) {
    const client_id = (await pickRow(context, clients)).id;
    await insertRow(context.store, messages, { client_id, channel: 'sms', body: 'See you soon' });
  },
  async attachPhoto(context) {
    const owner_id = (await pickRow(context, clients)).id;
    await insertRow(context.store, attachments, { owner_type: 'client', owner_id });
  },
};
