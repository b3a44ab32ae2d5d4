import { sumBy } from 'es-toolkit';

export function sumLineTotals(lines: { total_minor: number }[]): number {
  return sumBy(lines, (line) => line.total_minor);
}
