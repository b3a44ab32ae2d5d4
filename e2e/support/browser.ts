import which from 'which';

export const LAUNCH_OPTIONS = {
  // Without either, Playwright uses the browser from `npx playwright install chromium`.
  executablePath:
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
