import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';
import { useCardLineLength } from '@/hooks/use-card-line-length';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { useCardStyles } from './card';
import { ColorEdge } from './color-edge';
import { Headline } from './headline';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import { WrappingRow } from './wrapping-row';

const MIN_TITLE_WIDTH = 96;
/** A wider amount does not fit beside `leading`, so it takes a full line of its own. */
const MAX_AMOUNT_WIDTH_RATIO = 0.7;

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

function Amount({ isFullWidth, ...props }: ListRowProps & { isFullWidth?: boolean }): ReactElement {
  return (
    <Column align="flex-end" style={isFullWidth ? styles.fullWidthAmount : styles.amount}>
      <Headline maxVariant="rowTitle" color={props.amountColor}>
        {props.amount ?? ''}
      </Headline>
      {props.amountCaption ? (
        <Text variant="caption" color="secondaryText" align="right" style={styles.caption}>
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
  const subtitleLineCount = useIsNarrowWindow() ? 3 : 2;
  const inlineAmount = amount && !isAmountBelow ? <Amount {...props} /> : null;
  const trailing = (props.trailing || inlineAmount) && (
    <Row wrap gap="sm" justify="flex-end" style={styles.trailing}>
      {props.trailing}
      {inlineAmount}
    </Row>
  );
  const content = (
    <>
      {edgeColor ? <ColorEdge color={edgeColor} /> : null}
      {props.leading}
      <WrappingRow trailing={trailing} minTextWidth={MIN_TITLE_WIDTH}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={subtitleLineCount}
            style={styles.caption}
          >
            {subtitle}
          </Text>
        ) : null}
      </WrappingRow>
      {isAmountBelow && <Amount {...props} isFullWidth />}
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
  caption: { marginTop: 2 },
  trailing: { maxWidth: '100%', marginLeft: 'auto' },
  wrappingRow: { flexWrap: 'wrap', rowGap: SPACING.xs },
  amount: { maxWidth: '100%' },
  fullWidthAmount: { width: '100%' },
});
