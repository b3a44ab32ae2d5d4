import { fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { insertAppointment } from '@/dev/testing/calendar-workspace';
import { insertRow } from '@/dev/testing/factories';
import { insertReminderSettings } from '@/dev/testing/reminder-factories';
import { renderApp } from '@/dev/testing/render-app';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { clients } from '@/lib/db/schema/clients';
import { APP_URL, buildAppointmentUrl, buildClientUrl } from '@/lib/links/deep-links';

const NOTE = 'Bring the color chart';

let workspace, client, appointment;

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.setTimeout(180_000);

function launchWithUrl(url) {
  getLinkingURL.mockReturnValue(url);
  renderApp(workspace);
}

beforeEach(async () => {
  workspace = await openTestWorkspace();
  await insertReminderSettings(workspace.store);
  client = await insertRow(workspace.store, clients, { name: 'Ana', email: 'ana@example.com' });
  appointment = await insertAppointment(workspace.store, { client_id: client.id, note: NOTE });
});

test("a widget row's link opens its appointment", async () => {
  launchWithUrl(buildAppointmentUrl(appointment.id));

  expect(await screen.findByText(NOTE)).toBeVisible();
});

test("the caller card's link opens its client", async () => {
  launchWithUrl(buildClientUrl(client.id));

  expect(await screen.findByText('ana@example.com')).toBeVisible();
});

test('going back from a linked screen shows the calendar', async () => {
  launchWithUrl(buildClientUrl(client.id));

  fireEvent.press(await screen.findByLabelText('Back'));

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test.each([APP_URL, `${APP_URL}google-callback?code=1`])('%s opens the calendar', async (url) => {
  launchWithUrl(url);

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('a pressed notification opens its appointment', async () => {
  const press = { userId: workspace.store.userId, appointmentId: appointment.id };
  workspace.ports.pushGateway.launchPress = press;

  launchWithUrl(null);

  expect(await screen.findByText(NOTE)).toBeVisible();
});
