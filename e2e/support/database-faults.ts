import type { Page } from '@playwright/test';

const ANY_STATEMENT = /./;
const READ_STATEMENT = /^\s*(select|with)\b/i;

/** Blocks the database at the next statement whose SQL matches `pattern`. */
export function holdDatabase(page: Page, pattern = ANY_STATEMENT) {
  return page.evaluate(
    (pattern) => window.databaseFaults.setFault({ kind: 'hold', pattern }),
    pattern,
  );
}

/** Rejects each statement whose SQL matches `pattern`, including a held one. */
export function failDatabase(page: Page, pattern = READ_STATEMENT) {
  return page.evaluate(
    (pattern) => window.databaseFaults.setFault({ kind: 'fail', pattern }),
    pattern,
  );
}

export function restoreDatabase(page: Page) {
  return page.evaluate(() => window.databaseFaults.setFault(null));
}
