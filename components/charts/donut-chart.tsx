import { arc, pie } from 'd3-shape';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { Column } from '@/components/ui/stack';
import { Text, type TextProps } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { toPlainSpaces } from '@/lib/text/plain-spaces';

import { getMarkOpacity } from './mark-opacity';

const BASE_DIAMETER = 208;
/** The ring grows with the text inside it, until it fills a card in the narrowest window. */
const MAX_SCALE = 1.2;
const CENTER_TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_SCALE } as const;
const THICKNESS = 20;
const PAD_ANGLE = 0.02;
/** The character counts that fit on one line inside the ring. */
const MAX_HEADLINE_LENGTHS = { amount: 9, section: 13 };

function getHeadlineVariant(headline: string): TextProps['variant'] {
  if (headline.length <= MAX_HEADLINE_LENGTHS.amount) return 'amount';
  return headline.length <= MAX_HEADLINE_LENGTHS.section ? 'section' : 'badge';
}

interface DonutChartProps {
  slices: { value: number; color: string }[];
  selectedIndex: number | undefined;
  onSelect: (index: number | undefined) => void;
  title: string;
  headline: string;
  caption: string;
}

export function DonutChart({
  slices,
  selectedIndex,
  onSelect,
  ...text
}: DonutChartProps): ReactElement {
  const diameter = BASE_DIAMETER * clamp(useWindowDimensions().fontScale, 1, MAX_SCALE);
  const outerRadius = diameter / 2;
  const arcs = pie<(typeof slices)[number]>()
    .sort(null)
    .padAngle(PAD_ANGLE)
    .value((slice) => slice.value)(slices);
  const radii = { innerRadius: outerRadius - THICKNESS, outerRadius };

  // The whole sector selects its slice, because the ring is too thin for a thumb.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => {
      const angle = Math.PI - Math.atan2(x - outerRadius, y - outerRadius);
      const tappedIndex = arcs.find(({ endAngle }) => angle <= endAngle)?.index;
      onSelect(tappedIndex === selectedIndex ? undefined : tappedIndex);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={[styles.chart, { width: diameter, height: diameter }]}>
        <Svg
          aria-hidden
          width={diameter}
          height={diameter}
          viewBox={`${-outerRadius} ${-outerRadius} ${diameter} ${diameter}`}
        >
          {arcs.map(({ data, index, ...angles }) => (
            <Path
              key={index}
              d={arc()({ ...angles, ...radii }) ?? ''}
              fill={data.color}
              opacity={getMarkOpacity(index, selectedIndex)}
            />
          ))}
        </Svg>
        <Column justify="center" style={styles.center}>
          <Text variant="caption" color="secondaryText" {...CENTER_TEXT_PROPS} numberOfLines={2}>
            {text.title}
          </Text>
          <Text variant={getHeadlineVariant(text.headline)} {...CENTER_TEXT_PROPS} tabular>
            {toPlainSpaces(text.headline)}
          </Text>
          <Text variant="caption" color="secondaryText" {...CENTER_TEXT_PROPS}>
            {text.caption}
          </Text>
        </Column>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  center: { ...StyleSheet.absoluteFill, padding: THICKNESS + SPACING.sm },
});
