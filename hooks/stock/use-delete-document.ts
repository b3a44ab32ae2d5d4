import { useTranslation } from 'react-i18next';

import { useConfirmChargeRemoval } from '@/hooks/balances/use-confirm-charge-removal';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { StockDocument } from '@/lib/db/schema/stock';
import { deleteDocument } from '@/lib/stock/save-document';

/** Returns a function that deletes after confirmation, and resolves to whether it deleted. */
export function useDeleteDocument(): (document: StockDocument) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatDate } = useFormatter();
  const runAction = useRunAction();
  const confirmRemoval = useConfirmChargeRemoval();

  return async ({ id, kind, date }) => {
    const removal = await confirmRemoval({
      link: { document_id: id },
      title: t(`stock.documents.delete.title.${kind}`, { date: formatDate(date) }),
      deletionMessage: t(`stock.documents.delete.message.${kind}`),
    });
    if (!removal) return false;
    return runAction(() =>
      store.write((writer) => deleteDocument(writer, id, removal.keepsAsCredit)),
    );
  };
}
