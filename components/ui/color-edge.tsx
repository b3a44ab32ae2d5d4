import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A stripe along the left side of a card, which must clip its overflow. */
export function ColorEdge({ color }: { color: string }): ReactElement {
  return <View style={[styles.edge, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
});
