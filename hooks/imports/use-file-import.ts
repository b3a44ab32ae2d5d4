import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { type Encoding, type FilePreview, previewFile } from '@/lib/imports/preview-file';
import type { PickedSpreadsheet } from '@/lib/ports/spreadsheet-picker';

export interface FileImport {
  file: PickedSpreadsheet | undefined;
  encoding: Encoding | undefined;
  preview: UseQueryResult<FilePreview>;
  chooseFile: () => void;
  setEncoding: (encoding: Encoding | undefined) => void;
}

export function useFileImport(): FileImport {
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const [file, setFile] = useState<PickedSpreadsheet & { id: string }>();
  const [encoding, setEncoding] = useState<Encoding>();
  const preview = useQuery({
    queryKey: ['imports', 'file', file?.id, encoding],
    queryFn: file ? () => previewFile(workspace, file, encoding) : skipToken,
  });

  async function pickFile(): Promise<void> {
    const pickedFile = await workspace.ports.spreadsheetPicker.pickSpreadsheet();
    if (!pickedFile) return;
    setFile({ ...pickedFile, id: workspace.ports.generateId() });
    setEncoding(undefined);
  }

  return { file, encoding, preview, setEncoding, chooseFile: () => void runAction(pickFile) };
}
