import type { Locator, Page } from '@playwright/test';

import type { DeviceEvent } from '@/lib/ports/personal-calendars';

import { openMoreRow, pressButton } from './app';
import { waitUntilIdle } from './capture/wait-until-idle';

export const HOUR_HEIGHT = 72;

/** Events in the week of FIXED_NOW. */
const PERSONAL_EVENTS: Record<string, DeviceEvent[]> = {
  personal: [
    {
      title: 'Yoga',
      isBusy: true,
      isAllDay: false,
      start_at: '2027-01-10T15:00:00.000Z',
      end_at: '2027-01-10T16:00:00.000Z',
    },
    {
      title: 'Lunch with Sam',
      isBusy: true,
      isAllDay: false,
      start_at: '2027-01-13T16:45:00.000Z',
      end_at: '2027-01-13T17:15:00.000Z',
    },
  ],
  family: [
    {
      title: 'Mom’s birthday',
      isBusy: false,
      isAllDay: true,
      startDate: '2027-01-13',
      endDate: '2027-01-13',
    },
  ],
};

/** Ends on the Personal calendars screen. */
export async function enablePersonalCalendars(page: Page) {
  await page.evaluate((events) => {
    window.fakePorts.personalCalendars.eventsByCalendarId = events;
  }, PERSONAL_EVENTS);
  await openMoreRow(page, 'Personal calendars');
  await page.getByRole('switch', { name: 'Show personal events' }).click();
}

export async function denyCalendarPermission(page: Page) {
  await page.evaluate(() => {
    window.fakePorts.personalCalendars.permission.promptAnswer = 'denied';
  });
}

export async function openSchedules(page: Page) {
  await pressButton(page, /^Schedule shown/);
  await pressButton(page, 'Edit hours and time off');
}

/** Long-presses `block` and moves it, without releasing. */
export async function startDrag(page: Page, block: Locator, distanceX: number, distanceY: number) {
  // If a closing overlay still covered the block, `hover` would scroll it to the timeline's edge.
  await page.getByTestId('drag-preview').waitFor({ state: 'detached' });
  await waitUntilIdle(page);
  await block.hover();
  const { x, y, width, height } = (await block.boundingBox())!;
  await page.mouse.down();
  await page.getByTestId('drag-preview').waitFor();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 8 });
}

export async function dragBlock(page: Page, block: Locator, distanceX: number, distanceY: number) {
  await startDrag(page, block, distanceX, distanceY);
  await page.mouse.up();
}

/** Uses touch events, because the release of a mouse drag also clicks the element under it. */
export async function swipeLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (const x of [320, 280, 240, 200, 160, 120]) {
    const type = x === 320 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
