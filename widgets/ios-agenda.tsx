import { Capsule, HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  monospacedDigit,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import type { WidgetRow } from '@/lib/ports/home-widget';
import { limitRows } from '@/lib/widget/rows';

const MEDIUM_ROW_COUNT = 6;
const LARGE_ROW_COUNT = 12;

export interface IosAgendaProps {
  /** Absent while iOS shows the widget's placeholder. */
  content?: {
    mediumRows: WidgetRow[];
    largeRows: WidgetRow[];
    lightColors: Theme['colors'];
    darkColors: Theme['colors'];
  };
}

export function buildIosAgendaProps(rows: WidgetRow[]): IosAgendaProps {
  return {
    content: {
      mediumRows: limitRows(rows, MEDIUM_ROW_COUNT),
      largeRows: limitRows(rows, LARGE_ROW_COUNT),
      lightColors: LIGHT_THEME.colors,
      darkColors: DARK_THEME.colors,
    },
  };
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only
 * its arguments and the exports of @expo/ui.
 */
export function IosAgenda(
  { content }: IosAgendaProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const colors = environment.colorScheme === 'dark' ? content.darkColors : content.lightColors;
  const isLarge = environment.widgetFamily === 'systemLarge';
  const titleModifiers = [font({ size: 13, weight: 'semibold' }), lineLimit(1), layoutPriority(1)];
  const captionModifiers = [
    font({ size: 12 }),
    lineLimit(1),
    foregroundStyle(colors.secondaryText),
  ];

  function renderRow(row: WidgetRow, index: number): ReactElement {
    if (row.kind === 'note') {
      return (
        <Text key={index} modifiers={captionModifiers}>
          {row.title}
        </Text>
      );
    }
    if (row.kind === 'heading') {
      return (
        <HStack key={index} spacing={8}>
          <Text modifiers={titleModifiers.concat(foregroundStyle(colors.primary))}>
            {row.title}
          </Text>
          <Text modifiers={captionModifiers}>{row.detail}</Text>
        </HStack>
      );
    }
    return (
      <Link key={index} destination={row.url}>
        <HStack spacing={8}>
          <Capsule modifiers={[foregroundStyle(row.color), frame({ width: 4, height: 16 })]} />
          <Text modifiers={titleModifiers.concat(foregroundStyle(colors.text))}>{row.title}</Text>
          <Text modifiers={captionModifiers}>{row.detail}</Text>
          <Spacer />
          <Text modifiers={captionModifiers.concat(monospacedDigit(), layoutPriority(2))}>
            {row.time}
          </Text>
        </HStack>
      </Link>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={isLarge ? 9 : 4}
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        containerBackground(colors.surface, 'widget'),
      ]}
    >
      {(isLarge ? content.largeRows : content.mediumRows).map(renderRow)}
    </VStack>
  );
}
