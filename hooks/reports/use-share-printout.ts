import { useState } from 'react';

import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Db } from '@/lib/db/database';
import type { Printout } from '@/lib/printouts/printout';
import { type PrintoutFormat, sharePrintout } from '@/lib/printouts/share-printout';

export type BuildPrintout = (db: Db) => Printout | Promise<Printout>;

interface PrintoutSharing {
  share: (format: PrintoutFormat) => Promise<void>;
  isSharing: boolean;
}

export function useSharePrintout(buildPrintout: BuildPrintout): PrintoutSharing {
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const [isSharing, setIsSharing] = useState(false);

  async function share(format: PrintoutFormat): Promise<void> {
    setIsSharing(true);
    await runAction(async () =>
      sharePrintout(workspace, await buildPrintout(workspace.store.db), format),
    );
    setIsSharing(false);
  }

  return { share, isSharing };
}
