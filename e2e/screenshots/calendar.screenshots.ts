import { getButton, getText, openTab, pressButton } from '../support/app';
import {
  denyCalendarPermission,
  enablePersonalCalendars,
  HOUR_HEIGHT,
  startDrag,
} from '../support/calendar';
import { captureLoadingAndError, captureScreen } from '../support/capture-screen';
import { expect, FIXED_NOW, test } from '../support/fixtures';

const VIEWS = ['Week', 'Month', 'Year', 'Day'];

test('calendar of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await enablePersonalCalendars(page);
  await captureScreen(page, 'personal-calendars');
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  for (const view of VIEWS) {
    await pressButton(page, view);
    await expect(getButton(page, /^(Nora Whitfield|January 2027), \d/).first()).toBeVisible();
    await captureScreen(page, `calendar-${view.toLowerCase()}`);
  }
});

test('calendar of a new account in another time zone', async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW, time_zone: 'America/Los_Angeles' });
  await expect(getText(page, 'No appointments')).toBeVisible();
  await captureScreen(page, 'calendar-other-time-zone');
  await denyCalendarPermission(page);
  await enablePersonalCalendars(page);
  await captureScreen(page, 'personal-calendars-denied');
});

test(
  'loading, error and empty states of the calendar',
  { tag: '@screenshots-only' },
  async ({ page, openApp }) => {
    await openApp({ now: FIXED_NOW });
    for (const view of VIEWS) {
      const name = `calendar-${view.toLowerCase()}`;
      await captureLoadingAndError(page, name, () => pressButton(page, view));
      await captureScreen(page, `${name}-empty`);
    }
  },
);

// No accessibility check: the block at the drag's origin is dimmed on purpose.
test('a dragged appointment', { tag: '@screenshots-only' }, async ({ page, openDemoApp }) => {
  await openDemoApp();
  await startDrag(page, getButton(page, /^Nora Whitfield/), 0, -HOUR_HEIGHT / 2);
  await captureScreen(page, 'calendar-drag');
});
