import type { ReactElement } from 'react';

import { NodeField } from '@/components/trees/node-field';
import { Chip } from '@/components/ui/chip';
import { FieldRow } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import { useFrequentCategories } from '@/hooks/finance/use-frequent-categories';
import { useTransactionForm } from '@/hooks/finance/use-transaction-form';
import type { CategoryKind } from '@/lib/db/schema/finance';
import type { Dimension } from '@/lib/trees/queries';

interface NodeBinding {
  nodeId: string | null;
  onChange: (nodeId: string | null) => void;
}

function CategoryChips({
  kind,
  nodeId,
  onChange,
}: NodeBinding & { kind: CategoryKind }): ReactElement {
  const { data: categories = [] } = useFrequentCategories(kind);
  return (
    <Row wrap gap="sm">
      {categories.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === nodeId}
          onPress={() => onChange(id === nodeId ? null : id)}
        />
      ))}
    </Row>
  );
}

interface SplitLabelFieldsProps {
  index: number;
  showsSuggestions?: boolean;
}

/** The category, project and place of one split. */
export function SplitLabelFields({ index, showsSuggestions }: SplitLabelFieldsProps): ReactElement {
  const { values, changeValue } = useTransactionForm();
  const kind = values.type === 'income' ? 'income' : 'expense';
  const bindNode = (dimension: Dimension): NodeBinding => ({
    nodeId: values.splits[index]?.[`${dimension}_id`] ?? null,
    onChange: (nodeId) => changeValue(`splits.${index}.${dimension}_id`, nodeId),
  });
  return (
    <>
      <NodeField treeName={kind} {...bindNode('category')} />
      {showsSuggestions && <CategoryChips kind={kind} {...bindNode('category')} />}
      <FieldRow>
        <NodeField fill treeName="project" {...bindNode('project')} />
        <NodeField fill treeName="place" {...bindNode('place')} />
      </FieldRow>
    </>
  );
}
