import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ContactSource } from '@/lib/db/schema/contacts';
import type { ImportCandidate } from '@/lib/imports/candidates';
import { importClients } from '@/lib/imports/import-clients';
import type { Progress } from '@/lib/ports/address-book';

interface ClientImport {
  /** Null unless an import is running. */
  progress: Progress | null;
  /** Closes the screen after a success. */
  startImport: (candidates: ImportCandidate[]) => Promise<void>;
}

export function useImportClients(
  source: ContactSource | undefined,
  reloadCandidates: () => Promise<unknown>,
): ClientImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const [progress, setProgress] = useState<Progress | null>(null);
  // A second tap can arrive before the render that removes the button.
  const isRunning = useRef(false);

  async function startImport(candidates: ImportCandidate[]): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setProgress({ doneCount: 0, totalCount: candidates.length });
    const options = { source, onProgress: setProgress };
    if (await runAction(() => importClients(store, candidates, options))) {
      showSnackbar({ text: t('imports.done', { count: candidates.length }) });
      if (navigation.isFocused()) navigation.goBack();
      return;
    }
    // Earlier batches may be saved, and must show as duplicates before another attempt.
    await reloadCandidates();
    isRunning.current = false;
    setProgress(null);
  }

  return { progress, startImport };
}
