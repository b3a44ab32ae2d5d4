import type { SyncOp } from '@/lib/db/schema/sync';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';
import { en } from '@/locales/en';

function isLabelledTable(table: string): table is keyof typeof en.sync.tables {
  return table in en.sync.tables;
}

/** Names the row of `op` in the owner's words, such as "Client · Ana". */
export function describeOp({ table, payload }: SyncOp, formatter: Formatter): string {
  const label = t(`sync.tables.${isLabelledTable(table) ? table : 'other'}`);
  if (typeof payload?.name === 'string') return `${label} · ${payload.name}`;
  if (typeof payload?.date === 'string') return `${label} · ${formatter.formatDate(payload.date)}`;
  if (typeof payload?.start_at === 'string') {
    return `${label} · ${formatter.formatDateTime(payload.start_at, 'monthDay')}`;
  }
  return label;
}
