import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DisclosureButton } from '@/components/trees/disclosure-button';
import { getIndent } from '@/components/trees/tree-indent';
import { ColorDot } from '@/components/ui/color-dot';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { createStyles } from '@/hooks/use-theme';
import { formatShare } from '@/lib/charts/number-text';
import type { BreakdownRow } from '@/lib/reports/breakdown-report';
import { toPlainSpaces } from '@/lib/text/plain-spaces';

const MIN_NAME_WIDTH = 68;

interface BreakdownLineProps {
  row: BreakdownRow;
  /** The color of a root's slice. */
  color?: string;
  reportTotalMinor: number;
  currency: string;
  isExpanded: boolean;
  onToggle: () => void;
  onPress: () => void;
}

export function BreakdownLine({ row, color, ...props }: BreakdownLineProps): ReactElement {
  const { formatMoney, locale } = useFormatter();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const amountText = formatMoney(row.totalMinor, props.currency);
  const shareText = formatShare(row.totalMinor, props.reportTotalMinor, locale);
  const depth = row.ancestorNames.length;
  const variant = depth === 0 ? 'rowTitle' : 'body';
  return (
    <Row align="stretch">
      <View style={styles.gutter}>
        {row.children.length > 0 && (
          <DisclosureButton
            name={row.name}
            isExpanded={props.isExpanded}
            onPress={props.onToggle}
          />
        )}
        {row.children.length === 0 && depth > 0 && <View style={styles.guide} />}
      </View>
      <Touchable
        accessibilityLabel={`${row.name}, ${amountText}, ${shareText}`}
        onPress={props.onPress}
        style={[styles.line, depth > 0 && { paddingLeft: SPACING.lg + getIndent(depth - 1) / 2 }]}
      >
        {color ? <ColorDot color={color} /> : null}
        <Text
          variant={variant}
          numberOfLines={2}
          style={[styles.name, { minWidth: MIN_NAME_WIDTH * fontScale }]}
        >
          {row.name}
        </Text>
        <Row wrap justify="flex-end" style={styles.figures}>
          <Text variant="caption" color="secondaryText" tabular numberOfLines={1}>
            {shareText}
          </Text>
          <Text variant={variant} align="right" tabular style={styles.amount}>
            {toPlainSpaces(amountText)}
          </Text>
        </Row>
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gutter: {
    width: SIZES.compactControl,
    marginLeft: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  guide: { flex: 1, width: 1, backgroundColor: colors.border },
  line: {
    flex: 1,
    minHeight: SIZES.button,
    flexDirection: 'row',
    // Long figures move to a second line.
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  figures: { maxWidth: '100%', marginLeft: 'auto', columnGap: SPACING.sm },
  amount: { minWidth: 84 },
}));
