import { usePendingAction } from '@/hooks/use-pending-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Db } from '@/lib/db/database';
import type { Printout } from '@/lib/printouts/printout';
import { type PrintoutFormat, sharePrintout } from '@/lib/printouts/share-printout';

export type BuildPrintout = (db: Db) => Printout | Promise<Printout>;

interface PrintoutSharing {
  share: (format: PrintoutFormat) => void;
  isSharing: boolean;
}

export function useSharePrintout(buildPrintout: BuildPrintout): PrintoutSharing {
  const workspace = useWorkspace();
  const { start, isPending } = usePendingAction(async (format: PrintoutFormat) =>
    sharePrintout(workspace, await buildPrintout(workspace.store.db), format),
  );
  return { share: start, isSharing: isPending };
}
