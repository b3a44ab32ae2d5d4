import { hasErrorCode } from '@/lib/api/api-error';
import type { ApiSchemas } from '@/lib/api/types';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { PickedSpreadsheet } from '@/lib/ports/spreadsheet-picker';
import type { Workspace } from '@/lib/workspace/types';

import { buildCandidates, type ImportCandidate } from './candidates';

/** The server's limit. */
const MAX_FILE_BYTES = 10 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 120_000;
const REFUSAL_CODES = [
  'missing_name_column',
  'request_too_large',
  'too_many_rows',
  'unreadable_file',
] as const;

type ImportResponse = ApiSchemas['ClientImportResponse'];

export type Encoding = NonNullable<ImportResponse['encoding']>;

export const ENCODINGS: Encoding[] = ['utf_8', 'utf_16', 'cp1252', 'cp1251'];

export interface FilePreview extends Omit<ImportResponse, 'clients'> {
  candidates: ImportCandidate[];
}

/** Without `encoding`, the server detects it. */
export async function previewFile(
  { api, store }: Workspace,
  file: PickedSpreadsheet,
  encoding?: Encoding,
): Promise<FilePreview> {
  if (file.byteCount && file.byteCount > MAX_FILE_BYTES) {
    throw new UserFacingError(t('imports.file.refusals.request_too_large'));
  }
  const form = new FormData();
  file.appendToForm(form, 'file');
  if (encoding) form.append('encoding', encoding);

  try {
    const response = await api.postForm<ImportResponse>('/imports/clients', form, {
      timeout: UPLOAD_TIMEOUT_MS,
    });
    const { clients, ...details } = response.data;
    const entries = clients.map((values) => ({ values }));
    return { ...details, candidates: await buildCandidates(store.db, entries) };
  } catch (error) {
    const refusalCode = REFUSAL_CODES.find((code) => hasErrorCode(error, code));
    throw refusalCode ? new UserFacingError(t(`imports.file.refusals.${refusalCode}`)) : error;
  }
}
