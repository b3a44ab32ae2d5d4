import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Column } from './stack';

/** Content that scrolls away above a List's rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="lg" style={styles.header}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
