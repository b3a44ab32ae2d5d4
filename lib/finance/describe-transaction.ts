import { compact, uniq } from 'es-toolkit';

import type { Transaction } from '@/lib/db/schema/finance';
import { t } from '@/lib/i18n';

import type { NamesById } from './names';

interface JoinedTransaction extends Transaction {
  clientName: string | null;
  supplierName: string | null;
  serviceIds: string[] | null;
}

export interface TransactionText {
  title: string;
  subtitle: string;
}

function describeCategories({ splits }: Transaction, names: NamesById): string {
  const categoryIds = uniq(compact(splits.map((split) => split.category_id)));
  return categoryIds.map((id) => names.get(id) ?? t('trees.category.deleted')).join(', ');
}

function describeCounterparty(row: JoinedTransaction): string | undefined {
  if (row.client_id) return row.clientName ?? t('clients.deletedClient');
  return row.supplierName || undefined;
}

/** Returns the facts about a row, the most specific first. */
function listFacts(row: JoinedTransaction, names: NamesById): (string | undefined | false)[] {
  const [note] = row.note.split('\n');
  const accountName = names.get(row.account_id);
  if (row.type === 'transfer') {
    const route = t('finance.transferRoute', {
      from: accountName,
      to: names.get(row.to_account_id),
    });
    return [route, t('finance.types.transfer'), note];
  }
  const serviceNames = compact((row.serviceIds ?? []).map((id) => names.get(id))).join(', ');
  const purpose = (row.type === 'settlement' && serviceNames) || describeCategories(row, names);
  return [
    describeCounterparty(row),
    note || names.get(row.splits[0]?.place_id),
    row.amount_minor < 0 && t('finance.refund'),
    purpose || t(`finance.types.${row.type}`),
    accountName,
    row.scope === 'personal' && t('finance.scopes.personal'),
  ];
}

export function describeTransaction(row: JoinedTransaction, names: NamesById): TransactionText {
  const [title = '', ...details] = compact(listFacts(row, names));
  return { title, subtitle: details.join(' · ') };
}
