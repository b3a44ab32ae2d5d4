import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay, noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import { AppointmentChargeSheet } from '@/components/balances/appointment-charge-sheet';
import { RateSheet } from '@/components/rates/rate-sheet';
import { OverlayHost } from '@/components/ui/overlay-host';
import { buildSchedule, insertAppointment } from '@/dev/testing/calendar-workspace';
import { deleteRow, insertRow, updateRow } from '@/dev/testing/factories';
import { insertReminderSettings } from '@/dev/testing/reminder-factories';
import { renderApp } from '@/dev/testing/render-app';
import { openStockFixture, type StockFixture } from '@/dev/testing/stock-fixture';
import { TEST_USER } from '@/dev/testing/test-store';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { findAppointmentSummary } from '@/lib/appointments/queries';
import { chargeAppointmentFee, checkOutAppointment } from '@/lib/balances/checkout';
import { removePayment } from '@/lib/balances/payments';
import type { Appointment } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { accounts, categories } from '@/lib/db/schema/finance';
import { reminderSettings } from '@/lib/db/schema/messaging';
import { typedRates } from '@/lib/db/schema/rates';
import { scheduleOverrides, workSchedules } from '@/lib/db/schema/schedules';
import { products } from '@/lib/db/schema/stock';
import { syncState } from '@/lib/db/schema/sync';
import { getReminderSettings } from '@/lib/reminders/reminder-settings';
import type { Store } from '@/lib/sync/store';

import { BookingSlugEditorScreen } from './booking/booking-slug-editor-screen';
import { ClientEditorScreen } from './clients/client-editor-screen';
import { AccountEditorScreen } from './finance/account-editor-screen';
import { TreesScreen } from './finance/trees-screen';
import { MessageTemplateEditorScreen } from './reminders/message-template-editor-screen';
import { ReminderTemplateEditorScreen } from './reminders/reminder-template-editor-screen';
import { OverrideEditorScreen } from './schedules/override-editor-screen';
import { DocumentEditorScreen } from './stock/document-editor-screen';
import { ProductEditorScreen } from './stock/product-editor-screen';

const Stack = createNativeStackNavigator();
const REFETCH_DELAY_MS = 50;
const DATE = '2027-02-01';
const CONFLICT_TITLE = 'Changed while you were editing';

let fixture: StockFixture;
let store: Store;

beforeEach(async () => {
  fixture = await openStockFixture();
  store = fixture.store;
});

async function renderScreen(element: ReactElement) {
  renderApp(
    { ...(await openTestWorkspace()), store },
    <NavigationContainer onUnhandledAction={noop}>
      <Stack.Navigator>
        <Stack.Screen name="Editor">{() => <OverlayHost>{element}</OverlayHost>}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

/** Runs `changeData` under the open form, lets the screen's queries run again, and saves. */
async function saveAfterChange(
  changeData: () => Promise<unknown>,
  saveLabel: string | RegExp = 'Save',
) {
  await screen.findByLabelText(saveLabel);
  await act(changeData);
  await act(() => delay(REFETCH_DELAY_MS));
  fireEvent.press(screen.getByLabelText(saveLabel));
}

async function renderChargeSheet(status: Appointment['status']) {
  const { id } = await insertAppointment(store, { client_id: fixture.client.id, status });
  const appointment = (await findAppointmentSummary(store.db, id))!;
  await renderScreen(<AppointmentChargeSheet appointment={appointment} onDismiss={noop} />);
  return id;
}

describe('saving a row that was deleted during the edit', () => {
  test('creates no client', async () => {
    const clientId = fixture.client.id;
    await renderScreen(<ClientEditorScreen route={{ params: { clientId } }} />);

    await saveAfterChange(() => deleteRow(store, clients, clientId));

    await screen.findByText('This client was deleted or merged on another device.');
    expect(await store.db.$count(clients)).toBe(0);
  });

  test('creates no account', async () => {
    const accountId = fixture.account.id;
    await renderScreen(<AccountEditorScreen route={{ params: { accountId } }} />);

    await saveAfterChange(() => deleteRow(store, accounts, accountId));

    await screen.findByText('This was deleted on another device.');
    expect(await store.db.$count(accounts)).toBe(0);
  });

  test('creates no product', async () => {
    const productId = fixture.product.id;
    await renderScreen(<ProductEditorScreen route={{ params: { productId } }} />);

    await saveAfterChange(() => deleteRow(store, products, productId));

    await screen.findByText('This was deleted on another device.');
    expect(await store.db.$count(products)).toBe(0);
  });
});

describe('Save asks first after a concurrent change to', () => {
  test('the message template', async () => {
    const { id } = await insertReminderSettings(store, {
      message_templates: [{ name: 'Thanks', text: 'Thank you' }],
    });
    await renderScreen(
      <MessageTemplateEditorScreen route={{ params: { templateName: 'Thanks' } }} />,
    );
    const message_templates = [{ name: 'Thanks', text: 'See you soon' }];

    await saveAfterChange(() => updateRow(store, reminderSettings, id, { message_templates }));

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('the reminder template', async () => {
    const { id } = await insertReminderSettings(store);
    await renderScreen(<ReminderTemplateEditorScreen />);

    await saveAfterChange(() =>
      updateRow(store, reminderSettings, id, { reminder_template: 'Hi' }),
    );

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('the booking link name', async () => {
    await renderScreen(<BookingSlugEditorScreen route={{ params: { slug: 'owner' } }} />);
    const user = { ...TEST_USER, booking_slug: 'studio' };

    await saveAfterChange(async () => store.db.update(syncState).set({ user }));

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('the time off', async () => {
    const schedule = await insertRow(store, workSchedules, buildSchedule());
    const { id } = await insertRow(store, scheduleOverrides, {
      schedule_id: schedule.id,
      start_date: DATE,
      end_date: DATE,
      working_intervals: [],
    });
    await renderScreen(<OverrideEditorScreen route={{ params: { overrideId: id } }} />);

    await saveAfterChange(() => deleteRow(store, scheduleOverrides, id));

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('the typed rate', async () => {
    const rate = await insertRow(store, typedRates, {
      currency: 'EUR',
      date: DATE,
      usd_rate: '0.9',
    });
    await renderScreen(<RateSheet rate={rate} onDismiss={noop} />);

    await saveAfterChange(
      () => updateRow(store, typedRates, rate.id, { usd_rate: '0.8' }),
      'Save rate',
    );

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('the category name', async () => {
    await renderScreen(<TreesScreen />);
    fireEvent.press(await screen.findByText('purchases'));
    fireEvent.press(await screen.findByText('Rename'));

    await saveAfterChange(() => updateRow(store, categories, 'purchases', { name: 'Stock' }));

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('the payment of the sale', async () => {
    const { id } = await fixture.saveSale('1', 600, { client_id: fixture.client.id });
    await renderScreen(
      <DocumentEditorScreen route={{ params: { kind: 'sale', documentId: id } }} />,
    );

    await saveAfterChange(() =>
      store.write((writer) => removePayment(writer, { document_id: id }, false)),
    );

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('the payment of the checkout', async () => {
    const id = await renderChargeSheet('completed');
    const input = { materials: [], payment: fixture.buildPayment(2500) };

    await saveAfterChange(() =>
      store.write((writer) => checkOutAppointment(writer, id, input, DATE)),
    );

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('the fee', async () => {
    const id = await renderChargeSheet('no_show');
    const input = { fee_minor: 500, payment: null };

    await saveAfterChange(
      () => store.write((writer) => chargeAppointmentFee(writer, id, input, DATE)),
      /^Charge \$/,
    );

    expect(await screen.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });
});

test('a template saves without a question after a change to another reminder setting', async () => {
  const { id } = await insertReminderSettings(store);
  await renderScreen(<ReminderTemplateEditorScreen />);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'See you');

  await saveAfterChange(() => updateRow(store, reminderSettings, id, { sms_enabled: true }));

  await waitFor(async () =>
    expect((await getReminderSettings(store.db)).reminder_template).toBe('See you'),
  );
});
