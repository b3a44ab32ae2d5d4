import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';
import { useCardLineLength } from '@/hooks/use-card-line-length';

import { useCardStyles } from './card';
import { Headline } from './headline';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

/** A wider amount takes a line of its own, because beside the title its digits would wrap. */
const MAX_AMOUNT_WIDTH_RATIO = 0.45;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A badge or an icon, before the amount. */
  trailing?: ReactNode;
  amount?: string;
  amountColor?: ColorName;
  amountCaption?: string;
  /** Draws an edge at the left, such as in a service's color. */
  edgeColor?: string;
  /** Omits the card, for a row inside a RowGroup or a Sheet. */
  plain?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

function Amount({ isBelow, ...props }: ListRowProps & { isBelow: boolean }): ReactElement {
  return (
    <Column align="flex-end" style={[styles.lines, isBelow ? styles.amountBelow : styles.amount]}>
      <Headline maxVariant="rowTitle" color={props.amountColor}>
        {props.amount ?? ''}
      </Headline>
      {props.amountCaption ? (
        <Text variant="caption" color="secondaryText" align="right">
          {props.amountCaption}
        </Text>
      ) : null}
    </Column>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, amount, amountCaption, edgeColor, onPress } = props;
  const cardStyles = useCardStyles();
  const maxAmountLength = useCardLineLength()('rowTitle') * MAX_AMOUNT_WIDTH_RATIO;
  const isAmountBelow = (amount?.length ?? 0) > maxAmountLength;
  const style = [!props.plain && cardStyles.card, styles.row, isAmountBelow && styles.wrappingRow];
  const content = (
    <>
      {edgeColor ? <View style={[styles.edge, { backgroundColor: edgeColor }]} /> : null}
      {props.leading}
      <Column fill style={styles.lines}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {props.trailing}
      {amount ? <Amount {...props} isBelow={isAmountBelow} /> : null}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  const defaultLabel = compact([title, subtitle, amount, amountCaption]).join(', ');
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel ?? defaultLabel}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  lines: { gap: 2 },
  wrappingRow: { flexWrap: 'wrap', rowGap: SPACING.xs },
  amount: { maxWidth: '50%' },
  amountBelow: { width: '100%' },
});
