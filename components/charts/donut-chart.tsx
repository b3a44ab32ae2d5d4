import { arc, pie } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { Column } from '@/components/ui/stack';
import { Text, type TextProps } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

import { getMarkOpacity } from './mark-opacity';

const DIAMETER = 208;
const OUTER_RADIUS = DIAMETER / 2;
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
  const arcs = pie<(typeof slices)[number]>()
    .sort(null)
    .padAngle(PAD_ANGLE)
    .value((slice) => slice.value)(slices);
  const radii = { innerRadius: OUTER_RADIUS - THICKNESS, outerRadius: OUTER_RADIUS };

  // The whole sector selects its slice, because the ring is too thin for a thumb.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => {
      const angle = Math.PI - Math.atan2(x - OUTER_RADIUS, y - OUTER_RADIUS);
      const tappedIndex = arcs.find(({ endAngle }) => angle <= endAngle)?.index;
      onSelect(tappedIndex === selectedIndex ? undefined : tappedIndex);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={styles.chart}>
        <Svg
          aria-hidden
          width={DIAMETER}
          height={DIAMETER}
          viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${DIAMETER} ${DIAMETER}`}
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
          <Text variant="caption" color="secondaryText" align="center" numberOfLines={2}>
            {text.title}
          </Text>
          <Text variant={getHeadlineVariant(text.headline)} align="center" tabular>
            {text.headline}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {text.caption}
          </Text>
        </Column>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER, alignSelf: 'center' },
  center: { ...StyleSheet.absoluteFill, padding: THICKNESS + SPACING.sm },
});
