import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text, type TextProps } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { GRID_MAX_FONT_SCALE } from '@/constants/timeline';
import { useFormatter } from '@/hooks/use-formatter';
import { formatShortTime } from '@/lib/calendar/labels';
import type { Interval } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

/** The block sizes from which each part fits. */
const MIN_WIDTHS = { time: 36, details: 100, trailing: 220 };
const MIN_HEIGHTS = { largeTitle: 22, time: 30, details: 50, note: 70 };

export type BlockFrame = Record<'top' | 'left' | 'width' | 'height', number>;

export const BLOCK_STYLE: ViewStyle = {
  position: 'absolute',
  overflow: 'hidden',
  borderLeftWidth: 3,
  borderRadius: RADIUS.badge,
};

export function BlockText(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      {...props}
    />
  );
}

interface BlockContentProps {
  frame: BlockFrame;
  title: string;
  interval: Interval;
  description?: string;
  note?: string;
  /** A mark before the title. A narrow block shows it below the time when it has the height. */
  leading?: ReactNode;
  trailing: ReactNode;
}

/** Shows as much of an appointment or event as its frame fits. */
export function BlockContent({
  frame,
  title,
  interval,
  description,
  note,
  leading,
  trailing,
}: BlockContentProps): ReactElement {
  const formatter = useFormatter();
  const { width, height } = frame;
  const startText = formatShortTime(
    toWallClock(interval.start_at, formatter.timeZone).time,
    formatter,
  );

  if (width < MIN_WIDTHS.details) {
    const isTall = height >= MIN_HEIGHTS.time;
    const hasThirdLine = height >= MIN_HEIGHTS.details;
    return (
      <View testID="clipped-text" style={[styles.narrow, isTall && styles.narrowTall]}>
        <Row>
          {!hasThirdLine && leading}
          <BlockText variant="tabLabel" color="text">
            {title.split(' ')[0]}
          </BlockText>
        </Row>
        {isTall && width >= MIN_WIDTHS.time && (
          <BlockText variant="tabLabel">{startText}</BlockText>
        )}
        {hasThirdLine && leading}
      </View>
    );
  }

  const isSingleLine = height < MIN_HEIGHTS.details;
  const isWide = width >= MIN_WIDTHS.trailing;
  const timeText = isSingleLine || !isWide ? startText : formatter.formatTimeRange(interval);
  const details = compact([timeText, description]).join(' · ');
  return (
    <View style={[styles.wide, isSingleLine ? styles.singleLine : styles.multiline]}>
      <Row gap="xs">
        {leading}
        <Column fill>
          <BlockText variant={height < MIN_HEIGHTS.largeTitle ? 'badge' : 'control'} color="text">
            {title}
            {isSingleLine && isWide && <BlockText>{`\u2002${details}`}</BlockText>}
          </BlockText>
        </Column>
        {isWide && (
          <Row gap="xs" style={styles.trailing}>
            {trailing}
          </Row>
        )}
      </Row>
      {!isSingleLine && <BlockText>{details}</BlockText>}
      {note && height >= MIN_HEIGHTS.note ? (
        <Row gap="xs">
          <Icon name="note-text-outline" size={14} color="secondaryText" />
          <BlockText>{note}</BlockText>
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than its block, which clips the name: an ellipsis would replace most of it.
  narrow: { width: MIN_WIDTHS.details, paddingLeft: 3, paddingTop: 1 },
  narrowTall: { paddingTop: 3 },
  wide: { flex: 1, paddingHorizontal: SPACING.sm },
  trailing: { maxWidth: '50%' },
  singleLine: { justifyContent: 'center' },
  multiline: { paddingTop: 6, gap: 2 },
});
