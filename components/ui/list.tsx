import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useContentPadding } from './screen';

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list that fills a Screen, with the gutter and a gap between rows. */
export function List<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList anchors to the first visible row, which hides rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={useContentPadding()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACING.sm } });
