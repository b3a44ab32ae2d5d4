import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/picker-field';
import { useRow } from '@/hooks/use-local-query';
import { DIMENSION_TABLES, getDimension, type TreeName } from '@/lib/trees/queries';

import { DIMENSION_ICONS } from './dimension-icons';
import { NodePickerSheet } from './node-picker-sheet';

interface NodeFieldProps {
  treeName: TreeName;
  nodeId: string | null;
  onChange: (nodeId: string | null) => void;
  fill?: boolean;
}

export function NodeField({ treeName, nodeId, onChange, fill }: NodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const dimension = getDimension(treeName);
  const { data: node } = useRow(DIMENSION_TABLES[dimension], nodeId);
  const label = t(`trees.${dimension}.label`);
  return (
    <>
      <PickerField
        fill={fill}
        label={label}
        icon={fill ? undefined : DIMENSION_ICONS[dimension]}
        placeholder={t('common.none')}
        valueText={nodeId && node === null ? t(`trees.${dimension}.deleted`) : node?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NodePickerSheet
          title={label}
          treeName={treeName}
          nodeId={nodeId}
          nullLabel={t('common.none')}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
