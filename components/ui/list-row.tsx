import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { useCardStyles } from './card';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

/** A longer amount goes below the subtitle, because beside it the digits would wrap. */
const MAX_AMOUNT_LENGTHS = { regular: 17, narrow: 13 };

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

function Amount({ align, ...props }: ListRowProps & { align?: 'right' }): ReactElement {
  return (
    <Column style={[styles.lines, align && styles.amount]}>
      <Text variant="rowTitle" color={props.amountColor} align={align} tabular>
        {props.amount}
      </Text>
      {props.amountCaption ? (
        <Text variant="caption" color="secondaryText" align={align}>
          {props.amountCaption}
        </Text>
      ) : null}
    </Column>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, amount, amountCaption, edgeColor, onPress } = props;
  const cardStyles = useCardStyles();
  const maxAmountLength = MAX_AMOUNT_LENGTHS[useIsNarrowWindow() ? 'narrow' : 'regular'];
  const isAmountBelow = (amount?.length ?? 0) > maxAmountLength;
  const style = [!props.plain && cardStyles.card, styles.row];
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
        {isAmountBelow && <Amount {...props} />}
      </Column>
      {props.trailing}
      {amount && !isAmountBelow ? <Amount {...props} align="right" /> : null}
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
  amount: { maxWidth: '50%' },
});
