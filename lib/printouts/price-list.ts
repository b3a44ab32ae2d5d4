import type { Db } from '@/lib/db/database';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';
import { listServices } from '@/lib/services/queries';
import { listProducts } from '@/lib/stock/products';
import { formatQuantity, MILLI_PER_UNIT } from '@/lib/stock/quantity';
import type { PlainDate } from '@/lib/time/plain-date';

import type { Printout, PrintoutTable } from './printout';

/** Omits archived items, and materials, which have no sale price. */
export async function buildPriceList(
  db: Db,
  today: PlainDate,
  formatter: Formatter,
): Promise<Printout> {
  const services = (await listServices(db)).filter((service) => !service.archived);
  const products = (await listProducts(db)).filter(
    (product) => !product.archived && product.sale_price_minor > 0,
  );
  const serviceTable: PrintoutTable = {
    headers: [t('reports.columns.service'), t('common.price')],
    rows: services.map(({ name, duration_min, price_minor, currency }) => [
      `${name} · ${formatter.formatDuration(duration_min)}`,
      { amountMinor: price_minor, currency },
    ]),
  };
  const productTable: PrintoutTable = {
    headers: [t('reports.columns.product'), t('common.price')],
    rows: products.map(({ name, unit, sale_price_minor, currency }) => [
      `${name} · ${formatQuantity(MILLI_PER_UNIT, unit, formatter.locale)}`,
      { amountMinor: sale_price_minor, currency },
    ]),
  };
  const tables = [serviceTable, productTable].filter((table) => table.rows.length > 0);
  if (tables.length === 0) throw new UserFacingError(t('reports.priceList.empty'));
  return { title: t('reports.priceList.title'), details: [formatter.formatDate(today)], tables };
}
