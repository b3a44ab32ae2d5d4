import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { useMoveNode } from '@/hooks/trees/use-move-node';
import { findRow } from '@/lib/db/find-row';
import { addNode } from '@/lib/trees/edit-tree';
import { DIMENSION_TABLES, getDimension } from '@/lib/trees/queries';
import { listSubtreeIds } from '@/lib/trees/tree';

import { NodeCommandRows, type NodeMenuProps } from './node-command-rows';
import { NodeNameSheet } from './node-name-sheet';
import { NodePickerSheet } from './node-picker-sheet';

const STEPS = [
  { name: 'rename', icon: 'pencil-outline' },
  { name: 'addInside', icon: 'subdirectory-arrow-right' },
  { name: 'moveTo', icon: 'folder-move-outline' },
] as const;

/** A node's menu, and the sheets that its entries lead to. */
export function NodeActions(props: NodeMenuProps): ReactElement {
  const { treeName, item, onDismiss } = props;
  const { t } = useTranslation();
  const moveNode = useMoveNode(treeName);
  const [step, setStep] = useState<(typeof STEPS)[number]['name']>();
  const table = DIMENSION_TABLES[getDimension(treeName)];

  switch (step) {
    case 'rename':
      return (
        <NodeNameSheet
          title={t('trees.actions.rename')}
          initialName={item.name}
          readName={async (db) => (await findRow(db, table, item.id))?.name}
          saveName={(writer, name) => writer.updateRow(table, item.id, { name })}
          onDismiss={onDismiss}
        />
      );
    case 'addInside':
      return (
        <NodeNameSheet
          title={t('trees.addInsideTitle', { name: item.name })}
          saveName={(writer, name) => addNode(writer, treeName, { name, parent_id: item.id })}
          onDismiss={onDismiss}
        />
      );
    case 'moveTo':
      return (
        <NodePickerSheet
          title={t('trees.moveTitle', { name: item.name })}
          treeName={treeName}
          nodeId={item.parent_id}
          nullLabel={t('trees.topLevel')}
          excludedIds={listSubtreeIds(item)}
          onSelect={(parentId) => moveNode(item.id, { parentId, nextSiblingId: null })}
          onDismiss={onDismiss}
        />
      );
    default:
      return (
        <Sheet title={item.name} onDismiss={onDismiss}>
          <View>
            {STEPS.map(({ name, icon }) => (
              <SettingsRow
                key={name}
                icon={icon}
                title={t(`trees.actions.${name}`)}
                onPress={() => setStep(name)}
              />
            ))}
            <NodeCommandRows {...props} />
          </View>
        </Sheet>
      );
  }
}
