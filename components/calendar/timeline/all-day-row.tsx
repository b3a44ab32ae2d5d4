import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Column } from '@/components/ui/stack';
import { RADIUS, SPACING } from '@/constants/theme';
import { LABEL_GUTTER_WIDTH } from '@/constants/timeline';
import { createStyles } from '@/hooks/use-theme';
import type { TimelineColumn } from '@/lib/calendar/timeline-layout';

import { BlockText } from './block-content';

/** Time off and all-day personal events, which stay above the scrolling timeline. */
export function AllDayRow({ columns }: { columns: TimelineColumn[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const titlesByColumn = columns.map(({ day, allDayEvents }) => [
    ...(day.isTimeOff ? [t('schedules.overrides.timeOff')] : []),
    ...allDayEvents.map((event) => event.title),
  ]);
  if (titlesByColumn.flat().length === 0) return null;

  const isOnlyColumn = columns.length === 1;
  return (
    <ScrollView style={styles.row} contentContainerStyle={styles.content}>
      <BlockText align="right" maxFontSizeMultiplier={1} style={styles.label}>
        {t('calendar.allDay')}
      </BlockText>
      {titlesByColumn.map((titles, columnIndex) => (
        <Column key={columnIndex} fill>
          {titles.map((title, index) => (
            <View key={index} style={[styles.entry, isOnlyColumn && styles.wideEntry]}>
              <BlockText variant={isOnlyColumn ? 'badge' : 'tabLabel'} color="text">
                {title}
              </BlockText>
            </View>
          ))}
        </Column>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 92,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flexDirection: 'row', paddingVertical: SPACING.xs },
  label: { width: LABEL_GUTTER_WIDTH, paddingRight: SPACING.sm, paddingTop: SPACING.xs },
  entry: {
    margin: 1,
    padding: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: getTint(colors.secondaryText),
  },
  wideEntry: { marginLeft: SPACING.xs, marginRight: SPACING.lg, paddingHorizontal: SPACING.md },
}));
