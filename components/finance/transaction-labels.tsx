import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NodeField } from '@/components/trees/node-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Transaction } from '@/lib/db/schema/finance';
import { labelTransaction } from '@/lib/finance/label-transaction';
import { type Dimension, getDimension } from '@/lib/trees/queries';

/** Sets the category, project and place of a payment whose amounts belong to another record. */
export function TransactionLabels(props: { transaction?: Transaction }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  if (!props.transaction) return null;
  const { id, type, splits } = props.transaction;
  const treeNames = [type === 'expense' ? 'expense' : 'income', 'project', 'place'] as const;

  const saveLabel = (dimension: Dimension, nodeId: string | null): Promise<boolean> =>
    runAction(() => store.write((writer) => labelTransaction(writer, id, dimension, nodeId)));

  return (
    <>
      <Button
        compact
        variant="text"
        icon="shape-outline"
        label={t('finance.labels')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('finance.labels')} onDismiss={() => setIsOpen(false)}>
          {treeNames.map((treeName) => (
            <NodeField
              key={treeName}
              treeName={treeName}
              nodeId={splits[0]?.[`${getDimension(treeName)}_id`] ?? null}
              onChange={(nodeId) => saveLabel(getDimension(treeName), nodeId)}
            />
          ))}
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
