import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NodeNameSheet } from '@/components/trees/node-name-sheet';
import { TreeEditor } from '@/components/trees/tree-editor';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTree } from '@/hooks/trees/use-tree';
import { addNode } from '@/lib/trees/edit-tree';
import { getDimension, type TreeName } from '@/lib/trees/queries';
import { removeArchivedItems } from '@/lib/trees/tree';

const TREE_NAMES = ['expense', 'income', 'project', 'place'] as const;

export function TreesScreen(): ReactElement {
  const { t } = useTranslation();
  const [treeName, setTreeName] = useState<TreeName>('expense');
  const [showsArchived, setShowsArchived] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const dimension = getDimension(treeName);

  const actions = (
    <>
      <IconButton
        icon="archive-outline"
        variant={showsArchived ? 'primary' : 'outlined'}
        accessibilityLabel={t(showsArchived ? 'common.hideArchived' : 'common.showArchived')}
        onPress={() => setShowsArchived(!showsArchived)}
      />
      <IconButton
        variant="primary"
        icon="plus"
        accessibilityLabel={t(`trees.${dimension}.new`)}
        onPress={() => setIsAdding(true)}
      />
    </>
  );
  const tabs = (
    <SegmentedControl
      options={TREE_NAMES.map((value) => ({ value, label: t(`trees.tabs.${value}`) }))}
      value={treeName}
      onChange={setTreeName}
    />
  );
  return (
    <Screen title={t(`trees.${dimension}.plural`)} actions={actions} toolbar={tabs}>
      <QueryView query={useTree(treeName)}>
        {(roots) => (
          <TreeEditor
            key={treeName}
            treeName={treeName}
            roots={showsArchived ? roots : removeArchivedItems(roots)}
            onAdd={() => setIsAdding(true)}
          />
        )}
      </QueryView>
      {isAdding && (
        <NodeNameSheet
          title={t(`trees.${dimension}.new`)}
          saveName={(writer, name) => addNode(writer, treeName, { name, parent_id: null })}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
