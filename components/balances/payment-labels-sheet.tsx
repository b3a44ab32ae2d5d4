import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NodeField } from '@/components/trees/node-field';
import { Button } from '@/components/ui/button';
import { GroupLabel } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { type Transaction, transactions, type TransactionSplit } from '@/lib/db/schema/finance';

interface PaymentLabelsSheetProps {
  transaction: Transaction;
  onDismiss: () => void;
}

/** Changes a saved payment's category, project and place. Each choice is stored at once. */
export function PaymentLabelsSheet({
  transaction,
  onDismiss,
}: PaymentLabelsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatMoney } = useFormatter();
  const runAction = useRunAction();

  function updateSplit(editedSplit: TransactionSplit, changes: Partial<TransactionSplit>): void {
    const splits = transaction.splits.map((split) =>
      split === editedSplit ? { ...split, ...changes } : split,
    );
    void runAction(() =>
      store.write((writer) => writer.updateRow(transactions, transaction.id, { splits })),
    );
  }

  return (
    <Sheet
      title={t('balances.labels.title')}
      subtitle={t('balances.labels.description')}
      onDismiss={onDismiss}
    >
      {transaction.splits.map((split, index) => (
        <Fragment key={index}>
          {transaction.splits.length > 1 && (
            <GroupLabel title={formatMoney(split.amount_minor, transaction.currency)} />
          )}
          <NodeField
            treeName={transaction.type === 'expense' ? 'expense' : 'income'}
            nodeId={split.category_id ?? null}
            onChange={(category_id) => updateSplit(split, { category_id })}
          />
          <Row gap="sm" align="flex-start">
            <NodeField
              fill
              treeName="project"
              nodeId={split.project_id ?? null}
              onChange={(project_id) => updateSplit(split, { project_id })}
            />
            <NodeField
              fill
              treeName="place"
              nodeId={split.place_id ?? null}
              onChange={(place_id) => updateSplit(split, { place_id })}
            />
          </Row>
        </Fragment>
      ))}
      <Button label={t('common.done')} onPress={onDismiss} />
    </Sheet>
  );
}
