import { dropRightWhile } from 'es-toolkit';

import { t } from '@/lib/i18n';
import type { WidgetEntry, WidgetRow } from '@/lib/ports/home-widget';

export function buildMessageRows(message: 'signedOut' | 'outdated'): WidgetRow[] {
  return [
    { kind: 'heading', title: t('common.appName'), detail: '' },
    { kind: 'note', title: t(`widget.${message}`) },
  ];
}

export function findCurrentRows(timeline: WidgetEntry[], nowMs: number): WidgetRow[] {
  const entry = timeline.filter(({ startsAtMs }) => startsAtMs <= nowMs).at(-1) ?? timeline[0];
  return entry?.rows ?? buildMessageRows('signedOut');
}

/** Fits `rows` into a widget that cannot scroll. The last row counts the omitted items. */
export function limitRows(rows: WidgetRow[], maxRowCount: number): WidgetRow[] {
  const countItems = (startIndex: number): number =>
    rows.slice(startIndex).filter((row) => row.kind === 'item').length;
  const takeRows = (rowCount: number): WidgetRow[] =>
    dropRightWhile(rows.slice(0, rowCount), (row) => row.kind === 'heading');

  if (countItems(maxRowCount) === 0) return takeRows(maxRowCount);
  const title = t('widget.more', { count: countItems(maxRowCount - 1) });
  return [...takeRows(maxRowCount - 1), { kind: 'note', title }];
}
