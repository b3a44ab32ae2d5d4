import { escape } from 'es-toolkit';

import type { Profile } from '@/lib/db/schema/profiles';
import type { Formatter } from '@/lib/format/formatter';
import { formatQuantity } from '@/lib/stock/quantity';

import { STYLE_SHEET } from './page-style';
import type { Printout, PrintoutCell, PrintoutTable } from './printout';

const MAX_FULL_SIZE_COLUMN_COUNT = 7;

function renderCellContent(cell: PrintoutCell, formatter: Formatter): string {
  if (typeof cell === 'string') return escape(cell);
  if ('currency' in cell) return escape(formatter.formatMoney(cell.amountMinor, cell.currency));
  if ('date' in cell) return escape(formatter.formatDate(cell.date));
  if ('qtyMilli' in cell) {
    return escape(formatQuantity(cell.qtyMilli, '', formatter.locale));
  }
  const depth = cell.ancestorNames.length;
  if (depth === 0) return escape(cell.name);
  return `<div class="nested" style="padding-left: ${1.5 * depth}em">${escape(cell.name)}</div>`;
}

function renderTable(table: PrintoutTable, formatter: Formatter): string {
  const { headers, rows, totalRows = [], textColumnCount = 1 } = table;
  const renderCells = (tag: 'th' | 'td', cells: PrintoutCell[]): string =>
    cells
      .map((cell, index) => {
        const attributes = index < textColumnCount ? '' : ' class="number"';
        return `<${tag}${attributes}>${renderCellContent(cell, formatter)}</${tag}>`;
      })
      .join('');
  return `
    <table${headers.length > MAX_FULL_SIZE_COLUMN_COUNT ? ' class="dense"' : ''}>
      <thead><tr>${renderCells('th', headers)}</tr></thead>
      <tbody>
        ${rows.map((row) => `<tr>${renderCells('td', row)}</tr>`).join('')}
        ${totalRows.map((row) => `<tr class="total">${renderCells('td', row)}</tr>`).join('')}
      </tbody>
    </table>`;
}

export function renderHtml(
  { title, details, tables }: Printout,
  business: Pick<Profile, 'business_name' | 'business_address'>,
  formatter: Formatter,
): string {
  return `<!doctype html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${escape(title)}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>
        <header>
          <div>
            <h1>${escape(title)}</h1>
            ${details.map((line) => `<p>${escape(line)}</p>`).join('')}
          </div>
          <address>
            <strong>${escape(business.business_name)}</strong>
            <p>${escape(business.business_address)}</p>
          </address>
        </header>
        ${tables.map((table) => renderTable(table, formatter)).join('')}
      </body>
    </html>`;
}
