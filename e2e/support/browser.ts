import which from 'which';

function findProgram(name: string) {
  return which.sync(name, { nothrow: true }) ?? undefined;
}

export const LAUNCH_OPTIONS = {
  // Without any of these, Playwright uses the browser from `npx playwright install chromium`.
  executablePath:
    process.env.CHROMIUM_PATH ?? findProgram('chromium-headless-shell') ?? findProgram('chromium'),
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
