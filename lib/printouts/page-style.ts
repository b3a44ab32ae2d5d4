import { LIGHT_THEME } from '@/constants/theme';
import type { PageSetup } from '@/lib/ports/pdf-printer';

const MARGIN_POINTS = 40;
const LETTER_REGIONS = ['CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'PA', 'PH', 'PR', 'US', 'VE'];
const LETTER_PAGE: PageSetup = { width: 612, height: 792, margin: MARGIN_POINTS };
const A4_PAGE: PageSetup = { width: 595, height: 842, margin: MARGIN_POINTS };

export function getPageSetup(region: string): PageSetup {
  return LETTER_REGIONS.includes(region) ? LETTER_PAGE : A4_PAGE;
}

const { border, primary, secondaryText, text } = LIGHT_THEME.colors;

export const STYLE_SHEET = `
  @page { margin: ${MARGIN_POINTS}pt; }
  body { margin: 0; color: ${text}; overflow-wrap: anywhere;
    font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 14pt;
    border-bottom: 2pt solid ${primary}; }
  h1 { margin: 0 0 2pt; font-size: 20pt; line-height: 1.2; }
  p { margin: 0; color: ${secondaryText}; white-space: pre-line; }
  address { max-width: 45%; padding-top: 7pt; font-style: normal; text-align: right; }
  address strong { display: block; margin-bottom: 2pt; color: ${primary}; font-size: 12pt; }
  table { width: 100%; margin-top: 18pt; border-collapse: collapse; }
  table.dense { font-size: 8.5pt; }
  tr { break-inside: avoid; }
  th, td { padding: 0.55em 0 0.55em 1em; border-bottom: 0.75pt solid ${border}; text-align: left;
    vertical-align: top; }
  th:first-child, td:first-child { padding-left: 0; min-width: 7em; }
  th { border-color: ${secondaryText}; color: ${secondaryText}; font-size: 0.8em;
    letter-spacing: 0.04em; text-transform: uppercase; vertical-align: bottom;
    overflow-wrap: normal; }
  td:not(:first-child) { min-width: 4em; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  td.number { white-space: nowrap; }
  .nested { color: ${secondaryText}; }
  .total { break-before: avoid; font-weight: bold; }
  .total td { border: 0; padding-bottom: 0; }
`;
