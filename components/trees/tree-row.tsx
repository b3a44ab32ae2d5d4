import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FLOATING_SHADOW, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { type RowDragHandlers, TREE_ROW_HEIGHT, useRowDrag } from '@/hooks/trees/use-row-drag';
import { createStyles } from '@/hooks/use-theme';
import type { TreeItem } from '@/lib/trees/tree';

import { DisclosureButton } from './disclosure-button';
import { getIndent } from './tree-indent';

interface TreeRowProps extends RowDragHandlers {
  item: TreeItem;
  hasDivider: boolean;
  isExpanded: boolean;
  isDragged: boolean;
  /** Whether an ancestor is being dragged. */
  isDimmed: boolean;
  onToggle: () => void;
  onPress: () => void;
}

export function TreeRow({ item, ...props }: TreeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gesture, style: dragStyle } = useRowDrag(props);
  return (
    <Animated.View
      role="listitem"
      style={[
        styles.row,
        { paddingLeft: SPACING.xs + getIndent(item.depth) },
        props.hasDivider && styles.divided,
        props.isDimmed && styles.dimmed,
        props.isDragged && styles.dragged,
        dragStyle,
      ]}
    >
      <View style={styles.disclosure}>
        {item.children.length > 0 ? (
          <DisclosureButton
            name={item.name}
            isExpanded={props.isExpanded}
            onPress={props.onToggle}
          />
        ) : (
          <Icon name="circle-small" color="secondaryText" />
        )}
      </View>
      <Touchable accessibilityLabel={item.name} onPress={props.onPress} style={styles.label}>
        <Text variant={item.depth === 0 ? 'rowTitle' : 'input'} numberOfLines={1}>
          {item.name}
        </Text>
        {item.archived && <Badge label={t('common.archived')} color="secondaryText" />}
      </Touchable>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID={`drag-handle-${item.name}`} style={styles.handle}>
          <Icon name="drag" size={24} color="secondaryText" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { height: TREE_ROW_HEIGHT, flexDirection: 'row' },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  dimmed: { opacity: 0.35 },
  dragged: {
    zIndex: 1,
    opacity: 0.92,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
    boxShadow: FLOATING_SHADOW,
  },
  disclosure: { width: SIZES.compactControl, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  handle: { width: SIZES.button, alignItems: 'center', justifyContent: 'center' },
}));
