import { compact, sumBy } from 'es-toolkit';

import { findBalance, getBalancesByClient } from '@/lib/balances/balances';
import { getUnpaidAmount } from '@/lib/balances/payment-form';
import {
  listLinkedTransactions,
  type PaymentLink,
  summarizePayment,
} from '@/lib/balances/payments';
import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import type { Appointment } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { loadNames } from '@/lib/finance/names';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';
import type { DocumentSummary } from '@/lib/stock/document-queries';
import { formatQuantity } from '@/lib/stock/quantity';
import { formatUnitPrice } from '@/lib/stock/unit-price';
import type { PlainDate } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

import type { Printout, PrintoutCell } from './printout';

/** Offline devices cannot share a counter, so a receipt's reference comes from its record's id. */
const REFERENCE_LENGTH = 8;

interface ReceiptLine {
  name: string;
  detail?: string;
  amountMinor: number;
}

interface Charge {
  id: string;
  link: PaymentLink;
  client_id: string | null;
  date: PlainDate;
  currency: string;
  lines: ReceiptLine[];
}

/** Without this line, a charge that credit or a later payment covered would read as unpaid. */
async function buildBalanceLine(db: Db, clientId: string, currency: string): Promise<ReceiptLine> {
  const balanceMinor = findBalance(await getBalancesByClient(db), clientId, currency);
  return {
    name: t(balanceMinor < 0 ? 'reports.receipt.currentCredit' : 'reports.receipt.currentDebt'),
    amountMinor: Math.abs(balanceMinor),
  };
}

async function listTotalLines(db: Db, charge: Charge): Promise<ReceiptLine[]> {
  const { link, lines, client_id, currency } = charge;
  const payment = summarizePayment(await listLinkedTransactions(db, link));
  const totalMinor = sumBy(lines, (line) => line.amountMinor);
  const [paidMinor, tipMinor] = [payment?.amount_minor ?? 0, payment?.tip_minor ?? 0];
  const unpaidMinor = getUnpaidAmount(totalMinor, payment);
  const changesBalance = client_id !== null && unpaidMinor !== 0;
  return compact([
    { name: t('common.total'), amountMinor: totalMinor },
    tipMinor > 0 && { name: t('reports.receipt.tip'), amountMinor: tipMinor },
    { name: t('reports.receipt.paid'), amountMinor: paidMinor },
    changesBalance && {
      name: t(unpaidMinor > 0 ? 'reports.receipt.charged' : 'reports.receipt.credited'),
      amountMinor: Math.abs(unpaidMinor),
    },
    changesBalance && (await buildBalanceLine(db, client_id, currency)),
  ]);
}

async function buildReceipt(db: Db, charge: Charge, formatter: Formatter): Promise<Printout> {
  const { id, client_id, currency } = charge;
  const client = client_id ? await findRow(db, clients, client_id) : null;
  const toRow = ({ name, detail = '', amountMinor }: ReceiptLine): PrintoutCell[] => [
    name,
    detail,
    { amountMinor, currency },
  ];
  return {
    title: t('reports.receipt.title'),
    details: compact([
      t('reports.receipt.reference', { reference: id.slice(0, REFERENCE_LENGTH).toUpperCase() }),
      formatter.formatDate(charge.date),
      client?.name,
    ]),
    tables: [
      {
        headers: [t('reports.columns.item'), '', t('finance.amount')],
        rows: charge.lines.map(toRow),
        totalRows: (await listTotalLines(db, charge)).map(toRow),
      },
    ],
  };
}

export function buildSaleReceipt(
  db: Db,
  sale: DocumentSummary,
  formatter: Formatter,
): Promise<Printout> {
  const lines = sale.movements.map(({ product, qty_milli, total_minor, currency }) => {
    const quantityText = formatQuantity(qty_milli, product.unit, formatter.locale);
    const unitPrice = { totalMinor: total_minor, qtyMilli: qty_milli, currency };
    const detail = `${quantityText} × ${formatUnitPrice(unitPrice, formatter.locale)}`;
    return { name: product.name, detail, amountMinor: total_minor };
  });
  return buildReceipt(db, { ...sale, link: { document_id: sale.id }, lines }, formatter);
}

export async function buildAppointmentReceipt(
  db: Db,
  appointment: Appointment,
  formatter: Formatter,
): Promise<Printout> {
  const names = await loadNames(db);
  const lines = appointment.service_ids.map((serviceId) => ({
    name: names.get(serviceId) ?? t('reports.columns.service'),
    amountMinor: appointment.service_prices_minor[serviceId] ?? 0,
  }));
  const adjustmentMinor = appointment.price_minor - sumBy(lines, (line) => line.amountMinor);
  if (adjustmentMinor !== 0) {
    const name = t(lines.length > 0 ? 'reports.receipt.adjustment' : 'reports.receipt.appointment');
    lines.push({ name, amountMinor: adjustmentMinor });
  }
  const { date } = toWallClock(appointment.start_at, formatter.timeZone);
  const link = { appointment_id: appointment.id };
  return buildReceipt(db, { ...appointment, link, date, lines }, formatter);
}
