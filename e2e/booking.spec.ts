import {
  confirmDialog,
  fillField,
  getField,
  getText,
  openTab,
  pressButton,
  saveEditor,
  triggerSync,
} from './support/app';
import {
  chooseServices,
  chooseTime,
  enableBooking,
  getBookingPath,
  sendRequest,
} from './support/booking';
import { expect, test } from './support/fixtures';

test('acceptance 10: an online request appears as pending, with a push to the owner', async ({
  page,
  context,
  request,
  openApp,
}) => {
  await page.addInitScript(() => {
    window.configureFakePorts = (ports) => {
      ports.pushGateway.permission.status = 'granted';
    };
  });
  const account = await openApp();
  const visitorPage = await context.newPage();
  await visitorPage.goto(await enableBooking(request, account));
  await chooseServices(visitorPage, 'Haircut');
  await chooseTime(visitorPage);
  await sendRequest(visitorPage);
  await expect(visitorPage.getByText('Request sent')).toBeVisible();

  await page.bringToFront();
  await triggerSync(page);
  await expect
    .poll(() => page.evaluate(() => window.fakePorts.pushGateway.sentAlerts))
    .toMatchObject([{ title: 'New booking request', body: expect.stringContaining('Mia Wong') }]);
  await pressButton(page, '1 booking request');
  await pressButton(page, 'Approve Mia Wong');
  await expect(getField(page, 'Message')).toHaveValue(/Hi Mia Wong, .* is confirmed/);
  await expect
    .poll(async () => (await request.get(visitorPage.url())).text())
    .toContain('You’re booked');
});

test('an offline approval does not undo the client’s cancellation', async ({
  page,
  context,
  request,
  openApp,
}) => {
  const account = await openApp();
  const visitorPage = await context.newPage();
  await visitorPage.goto(await enableBooking(request, account));
  await chooseServices(visitorPage, 'Haircut');
  await chooseTime(visitorPage);
  await fillField(visitorPage, 'Email (optional)', 'mia@example.com');
  await sendRequest(visitorPage);
  await expect(visitorPage.getByText('Request sent')).toBeVisible();
  await page.bringToFront();
  await triggerSync(page);
  await pressButton(page, '1 booking request');
  await pressButton(page, /Haircut/);

  await page.route('**/sync/**', (route) => route.abort());
  await request.post(`${visitorPage.url()}/cancel`);
  await pressButton(page, 'Approve Mia Wong');
  await expect(getText(page, /^Booked$/)).toBeVisible();
  await page.unroute('**/sync/**');
  await triggerSync(page);

  await expect(getText(page, /^Cancelled$/)).toBeVisible();
});

test('the owner turns booking on and shares a named link with a logo', async ({
  page,
  request,
  openApp,
}) => {
  const account = await openApp();
  const suffix = account.id.slice(0, 8);
  await openTab(page, 'More');
  await pressButton(page, 'Online booking, Off');
  await page.getByRole('switch', { name: 'Let clients book online' }).click();
  await pressButton(page, /^Link name/);
  await fillField(page, 'Link name', `Zoë’s Studio ${suffix}`);
  await saveEditor(page);
  await pressButton(page, 'Copy link');
  await pressButton(page, 'Logo, None');
  await pressButton(page, 'Choose picture');
  await expect(getText(page, 'Remove logo')).toBeVisible();

  const url = await page.evaluate(() => window.fakePorts.systemActions.clipboardText);
  expect(await getBookingPath(request, account)).toBe(`/book/zoes-studio-${suffix}`);
  const response = await request.get(url, { failOnStatusCode: true });
  expect(await response.text()).toContain('/logos/');
});

test('the owner declines a request from its appointment', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await pressButton(page, '1 booking request');
  await pressButton(page, /^Today · /);
  await pressButton(page, 'Decline Chloe Bennett');
  await confirmDialog(page, 'Decline');
  await pressButton(page, 'Back');

  await expect(getText(page, 'No requests waiting')).toBeVisible();
});
