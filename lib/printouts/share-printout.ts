import { loadFormatter } from '@/lib/format/load-formatter';
import { getProfile } from '@/lib/profile/profile';
import type { Workspace } from '@/lib/workspace/types';

import { getPageSetup } from './page-style';
import type { Printout } from './printout';
import { renderCsv } from './render-csv';
import { renderHtml } from './render-html';

export type PrintoutFormat = 'pdf' | 'csv';

/** At four UTF-8 bytes each, this stays below the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;
const SEPARATORS = /[\s/\\:*?"<>|#%,.–[\]{}^`-]+/g;

function buildBaseName({ title, details }: Printout): string {
  const characters = [...`${title} ${details[0] ?? ''}`.trim().replace(SEPARATORS, '-')];
  return characters.slice(0, MAX_BASE_NAME_LENGTH).join('');
}

export async function sharePrintout(
  workspace: Workspace,
  printout: Printout,
  format: PrintoutFormat,
): Promise<void> {
  const { fileSharing, pdfPrinter } = workspace.ports;
  const profile = await getProfile(workspace.store.db);
  const formatter = await loadFormatter(workspace);
  const page = getPageSetup(profile.region);
  const content =
    format === 'csv'
      ? renderCsv(printout, formatter.locale)
      : await pdfPrinter.printHtml(renderHtml(printout, profile, formatter), page);
  await fileSharing.shareFile({ baseName: buildBaseName(printout), format, content });
}
