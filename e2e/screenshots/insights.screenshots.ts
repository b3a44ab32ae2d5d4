import { getButton, getText, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const NARROW_VIEWPORT = { width: 320, height: 568 };

test('checklist and insights of a new account', async ({ page, openApp }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await openApp();
  await expect(getButton(page, /^Get set up/)).toBeVisible();
  await captureScreen(page, 'onboarding-calendar');
  await pressButton(page, /^Get set up/);
  await pressButton(page, 'Set your hours');
  await pressButton(page, 'Save');
  await pressButton(page, /^Get set up, 1 of/);
  await captureScreen(page, 'onboarding-checklist');
  await pressButton(page, 'Add your clients');
  await pressButton(page, 'Due for a visit');
  await expect(getText(page, 'Nobody is due')).toBeVisible();
  await captureScreen(page, 'insights-due-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await pressButton(page, 'Insights');
  await expect(getText(page, 'No figures yet')).toBeVisible();
  await captureScreen(page, 'insights-empty');
});

test('insights of the demo business', async ({ page, openDemoApp }) => {
  test.slow();
  await openDemoApp();
  await openTab(page, 'More');
  await pressButton(page, 'Insights');
  await expect(getButton(page, /^Visits/)).toBeVisible();
  await captureScreen(page, 'insights');
  await getButton(page, /^Upcoming bookings/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-figures');
  await getButton(page, 'Due for a visit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-services');

  const buttonNames = {
    'insights-service': /^Color/,
    'insights-due': 'Due for a visit',
    'insights-appointments': /^Upcoming bookings/,
    'insights-clients': /^Returning clients/,
  };
  for (const [screenshotName, buttonName] of Object.entries(buttonNames)) {
    await pressButton(page, buttonName);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(page, screenshotName);
    await pressButton(page, 'Back');
  }

  await page.setViewportSize(NARROW_VIEWPORT);
  await getButton(page, /^Hours booked/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-narrow');
});
