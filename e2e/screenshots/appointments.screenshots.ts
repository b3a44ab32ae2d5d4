import {
  confirmDialog,
  fillField,
  getButton,
  getField,
  getText,
  pressButton,
} from '../support/app';
import { fillAppointment } from '../support/appointments';
import { captureLoadingAndError, captureScreen } from '../support/capture-screen';
import { createClient } from '../support/clients';
import { failDatabase, holdDatabase, restoreDatabase } from '../support/database-faults';
import { expect, FIXED_NOW, test } from '../support/fixtures';

const INSERT_APPOINTMENT = /^insert into "appointments"/;

test('appointments of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await pressButton(page, /^Nora Whitfield/);
  await captureScreen(page, 'appointment-detail');
  await captureScreen(page, 'appointment-detail-end', { scrollTarget: getText(page, /^Photos$/) });
  await pressButton(page, 'More actions');
  await captureScreen(page, 'appointment-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'appointment-delete');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Reschedule');
  await captureScreen(page, 'appointment-reschedule');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Search appointments');
  await fillField(page, 'Client, service or note', 'nora');
  await expect(getButton(page, /^Nora Whitfield, Dec/)).toBeVisible();
  await captureScreen(page, 'appointment-search');
  await fillField(page, 'Client, service or note', 'xylophone');
  await expect(getText(page, 'No results')).toBeVisible();
  await captureScreen(page, 'appointment-search-no-results');
  await pressButton(page, 'Back');

  await fillAppointment(page, 'Marcus Lee', '13:30');
  await captureScreen(page, 'appointment-editor-overlap', {
    scrollTarget: getText(page, 'Overlaps Farah Nasser'),
  });
  await pressButton(page, 'Close');
  await captureScreen(page, 'appointment-editor-discard');
});

test('appointments of a new account', async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW });
  await pressButton(page, 'Search appointments');
  await captureScreen(page, 'appointment-search-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Add at 8:00\sAM/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'appointment-editor-invalid');
  // As from a link to an appointment that was deleted.
  await page.evaluate(() =>
    window.navigationRef.navigate('AppointmentDetail', { appointmentId: crypto.randomUUID() }),
  );
  await captureScreen(page, 'appointment-missing');
});

test(
  'loading, saving and error states of an appointment',
  { tag: '@screenshots-only' },
  async ({ page, openApp }) => {
    await openApp({ now: FIXED_NOW });
    await captureLoadingAndError(page, 'appointment-search', () =>
      pressButton(page, 'Search appointments'),
    );
    await pressButton(page, 'Back');
    await captureLoadingAndError(page, 'appointment-editor', () =>
      pressButton(page, 'New appointment'),
    );
    await pressButton(page, 'Close');

    await createClient(page, 'Ana Torres');
    await fillAppointment(page, 'Ana Torres', '12:00');
    await holdDatabase(page, INSERT_APPOINTMENT);
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Save')).toBeDisabled();
    await captureScreen(page, 'appointment-editor-saving', {
      scrollTarget: getField(page, 'Price'),
    });
    await failDatabase(page, INSERT_APPOINTMENT);
    await captureScreen(page, 'appointment-editor-save-failed');
    await restoreDatabase(page);
    await pressButton(page, 'Save');

    await expect(getButton(page, /^Ana Torres, 12:00/)).toBeVisible();
    await captureLoadingAndError(page, 'appointment-detail', () =>
      pressButton(page, /^Ana Torres/),
    );
    await pressButton(page, 'No-show');
    await captureScreen(page, 'appointment-no-show');
  },
);
