import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';

/** Content that scrolls away above a List's rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="lg" style={styles.header}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
