// react-native-android-widget calls these components as plain functions, outside React.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  ListWidget,
  TextWidget,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import {
  type ColorName,
  DARK_THEME,
  LIGHT_THEME,
  RADIUS,
  SPACING,
  type Theme,
  TYPOGRAPHY,
} from '@/constants/theme';
import type { WidgetItemRow, WidgetRow } from '@/lib/ports/home-widget';

const ROW_STYLE = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  paddingVertical: SPACING.xs,
} as const;

function buildTitleStyle(theme: Theme, colorName: ColorName): TextWidgetStyle {
  const color = theme.colors[colorName] as HexColor;
  return { fontSize: TYPOGRAPHY.control.fontSize, fontWeight: '600', color };
}

function buildCaptionStyle(theme: Theme): TextWidgetStyle {
  return { fontSize: TYPOGRAPHY.caption.fontSize, color: theme.colors.secondaryText as HexColor };
}

function AgendaItem({ row, theme }: { row: WidgetItemRow; theme: Theme }): ReactElement {
  const caption = row.detail ? `${row.time} · ${row.detail}` : row.time;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={`${row.title}, ${caption}`}
      style={ROW_STYLE}
    >
      <FlexWidget
        style={{
          width: SPACING.xs,
          height: SPACING.xxl,
          marginRight: SPACING.sm,
          borderRadius: RADIUS.mark,
          backgroundColor: row.color as HexColor,
        }}
      />
      <FlexWidget style={{ flex: 1 }}>
        <TextWidget
          text={row.title}
          maxLines={1}
          truncate="END"
          style={buildTitleStyle(theme, 'text')}
        />
        <TextWidget text={caption} maxLines={1} truncate="END" style={buildCaptionStyle(theme)} />
      </FlexWidget>
    </FlexWidget>
  );
}

function AgendaRow({ row, theme }: { row: WidgetRow; theme: Theme }): ReactElement {
  if (row.kind === 'item') return <AgendaItem row={row} theme={theme} />;
  const isHeading = row.kind === 'heading';
  const headingStyle = { ...buildTitleStyle(theme, 'primary'), marginRight: SPACING.sm };
  return (
    <FlexWidget clickAction="OPEN_APP" accessibilityLabel={row.title} style={ROW_STYLE}>
      {isHeading && <TextWidget text={row.title} style={headingStyle} />}
      <TextWidget text={isHeading ? row.detail : row.title} style={buildCaptionStyle(theme)} />
    </FlexWidget>
  );
}

function Agenda({ rows, theme }: { rows: WidgetRow[]; theme: Theme }): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADIUS.sheet,
        backgroundColor: theme.colors.surface as HexColor,
      }}
    >
      <ListWidget>
        {rows.map((row, index) => (
          <AgendaRow key={index} row={row} theme={theme} />
        ))}
      </ListWidget>
    </FlexWidget>
  );
}

export function renderAndroidAgenda(rows: WidgetRow[]): WidgetRepresentation {
  return {
    light: <Agenda rows={rows} theme={LIGHT_THEME} />,
    dark: <Agenda rows={rows} theme={DARK_THEME} />,
  };
}
