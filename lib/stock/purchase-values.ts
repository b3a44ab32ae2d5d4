import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { accounts } from '@/lib/db/schema/finance';
import { type DocumentLine, products } from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import { allocateAmount } from '@/lib/money/arithmetic';
import { MAX_AMOUNT_MINOR } from '@/lib/money/currency';
import { createConverter } from '@/lib/rates/converter';
import { loadRateLookup } from '@/lib/rates/rate-lookup';

import type { DocumentInput } from './save-document';

/**
 * Adds each line's value in its product's currency. When the purchase is in another currency, the
 * value is the line's share of what an account in the product's currency paid, or else the line's
 * total at the rate of the purchase's date.
 */
export async function valuePurchaseLines(db: Db, input: DocumentInput): Promise<DocumentLine[]> {
  const { lines, payment, currency, date } = input;
  const productIds = lines.map((line) => line.product_id);
  const lineProducts = await db.select().from(products).where(isAnyOf(products.id, productIds));
  const account = payment && (await findRow(db, accounts, payment.account_id));
  const lineTotals = lines.map((line) => line.total_minor);
  const accountShares = allocateAmount(payment?.account_amount_minor ?? 0, lineTotals);
  const findRate = await loadRateLookup(db, { startDate: date, endDate: date });

  return lines.map((line, index) => {
    const product = lineProducts.find(({ id }) => id === line.product_id);
    if (!product || product.currency === currency)
      return { ...line, value_minor: line.total_minor };
    const value_minor =
      product.currency === account?.currency
        ? (accountShares[index] ?? null)
        : createConverter(findRate, product.currency)(line.total_minor, currency, date);
    if (value_minor === null) {
      const parameters = { name: product.name, currency, productCurrency: product.currency };
      throw new UserFacingError(t('stock.documents.missingRate', parameters));
    }
    if (value_minor > MAX_AMOUNT_MINOR) throw new UserFacingError(t('validation.amount.tooLarge'));
    return { ...line, value_minor };
  });
}
