import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Column, type StackProps } from './stack';

export function Card({ style, ...props }: StackProps): ReactElement {
  return <Column gap="md" {...props} style={[useCardStyles().card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useCardStyles().divider} />;
}

/** A card whose children are rows, with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useCardStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.rowGroup]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export const useCardStyles = createStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rowGroup: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
