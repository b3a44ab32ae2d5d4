import { getButton, getText, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('checklist and insights of a new account', async ({ page, openApp }) => {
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
  await captureScreen(page, 'insights-figures', { scrollTarget: getButton(page, /^No-shows/) });
  await captureScreen(page, 'insights-services', {
    scrollTarget: getButton(page, 'Due for a visit'),
  });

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
});
