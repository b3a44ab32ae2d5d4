import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from './stack';

const DEFAULT_MIN_TEXT_WIDTH = 120;

interface WrappingRowProps {
  /** A badge or a button. */
  trailing: ReactNode;
  /** The width that the text keeps beside `trailing`, before font scaling. */
  minTextWidth?: number;
  children: ReactNode;
}

/** Fills a Row with lines of text. `trailing` moves below them when it would leave too little room. */
export function WrappingRow({
  trailing,
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  children,
}: WrappingRowProps): ReactElement {
  const flexBasis = minTextWidth * useWindowDimensions().fontScale;
  return (
    <Row fill wrap gap="sm">
      <Column style={[styles.text, { flexBasis }]}>{children}</Column>
      {trailing}
    </Row>
  );
}

// With flexShrink, Yoga would set the basis of this only flexible child to 0, and never wrap.
const styles = StyleSheet.create({ text: { flexGrow: 1, maxWidth: '100%' } });
