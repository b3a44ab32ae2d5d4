import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetList } from '@/components/ui/sheet-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useTree } from '@/hooks/trees/use-tree';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { normalizeText } from '@/lib/text/normalize-text';
import { addNode } from '@/lib/trees/edit-tree';
import type { TreeName } from '@/lib/trees/queries';
import { flattenTree, removeArchivedItems } from '@/lib/trees/tree';

import { getIndent } from './tree-indent';

interface NodePickerSheetProps {
  title: string;
  treeName: TreeName;
  nodeId: string | null;
  /** Names the option that selects null. */
  nullLabel: string;
  excludedIds?: string[];
  onSelect: (nodeId: string | null) => void;
  /** Also called after a selection. */
  onDismiss: () => void;
}

/** Picks an active node, or adds one with the name that was searched for. */
export function NodePickerSheet(props: NodePickerSheetProps): ReactElement {
  const { treeName, nodeId, excludedIds = [], onSelect, onDismiss } = props;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const { data: roots = [] } = useTree(treeName);
  const [query, setQuery] = useState('');
  const term = normalizeText(query);
  const items = flattenTree(removeArchivedItems(roots)).filter(
    ({ id, name }) => !excludedIds.includes(id) && normalizeText(name).includes(term),
  );
  const isNewName = term !== '' && items.every(({ name }) => normalizeText(name) !== term);

  async function createNode(): Promise<void> {
    onDismiss();
    const values = { name: query.trim(), parent_id: null };
    onSelect((await store.write((writer) => addNode(writer, treeName, values))).id);
  }

  return (
    <Sheet fullHeight title={props.title} onDismiss={onDismiss}>
      <SearchField placeholder={t('trees.searchOrAdd')} value={query} onChangeText={setQuery} />
      {isNewName && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('trees.addNamed', { name: query.trim() })}
          onPress={() => runAction(createNode)}
        />
      )}
      <SheetList
        data={term ? items : [{ id: null, name: props.nullLabel, depth: 0 }, ...items]}
        renderItem={({ item: { id, name, depth } }) => (
          <Touchable
            role="radio"
            aria-checked={id === nodeId}
            accessibilityLabel={name}
            style={[styles.option, { paddingLeft: term ? 0 : getIndent(depth) }]}
            onPress={() => {
              onDismiss();
              onSelect(id);
            }}
          >
            <Text
              variant={depth === 0 ? 'rowTitle' : 'input'}
              color={id === nodeId ? 'primary' : 'text'}
            >
              {name}
            </Text>
            {id === nodeId && <Icon name="check" color="primary" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
