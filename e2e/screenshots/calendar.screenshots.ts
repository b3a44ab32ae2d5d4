import { getText, openTab } from '../support/app';
import { fillAppointment } from '../support/appointments';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('calendar of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await captureScreen(page, 'calendar-day');
  await openTab(page, 'Clients');
  await captureScreen(page, 'clients-list');
  await fillAppointment(page, 'Marcus Lee', '13:30', 'Haircut');
  await expect(getText(page, 'Overlaps Farah Nasser')).toBeVisible();
  await captureScreen(page, 'appointment-editor-overlap');
});
