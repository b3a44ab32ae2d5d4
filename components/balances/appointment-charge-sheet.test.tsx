import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { OverlayHost } from '@/components/ui/overlay-host';
import { insertAppointment } from '@/dev/testing/calendar-workspace';
import { renderApp } from '@/dev/testing/render-app';
import { openStockFixture, type StockFixture } from '@/dev/testing/stock-fixture';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { findAppointmentSummary } from '@/lib/appointments/queries';
import { checkOutAppointment } from '@/lib/balances/checkout';
import { saveSettlement } from '@/lib/balances/save-settlement';

import { AppointmentChargeSheet } from './appointment-charge-sheet';

const Stack = createNativeStackNavigator();
const DATE = '2027-02-01';

let fixture: StockFixture;
let appointmentId: string;

beforeEach(async () => {
  fixture = await openStockFixture();
  const values = { client_id: fixture.client.id, price_minor: 9000 };
  appointmentId = (await insertAppointment(fixture.store, values)).id;
  const input = { materials: [], payment: fixture.buildPayment(9000) };
  await fixture.store.write((writer) => checkOutAppointment(writer, appointmentId, input, DATE));
});

async function changeCheckoutPrice(priceText: string) {
  const { store } = fixture;
  const appointment = (await findAppointmentSummary(store.db, appointmentId))!;
  const sheet = <AppointmentChargeSheet appointment={appointment} onDismiss={noop} />;
  renderApp(
    { ...(await openTestWorkspace()), store },
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Detail">{() => <OverlayHost>{sheet}</OverlayHost>}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.press(await screen.findByLabelText('Change price'));
  fireEvent.changeText(await screen.findByLabelText('Price'), priceText);
}

test('a full payment follows a corrected price', async () => {
  await changeCheckoutPrice('80');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('80.00');
});

test('a partly refunded payment keeps its amount when the price is lowered', async () => {
  await fixture.store.write((writer) =>
    saveSettlement(writer, {
      client_id: fixture.client.id,
      date: DATE,
      currency: 'USD',
      amount_minor: -1000,
      account_id: fixture.account.id,
      account_amount_minor: -1000,
      note: '',
    }),
  );

  await changeCheckoutPrice('80');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('90.00');
});
