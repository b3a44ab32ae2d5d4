import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { useWorkspace } from '@/hooks/use-workspace';
import type { WidgetRow } from '@/lib/ports/home-widget';
import { HIDES_CLIENT_NAMES_SETTING } from '@/lib/widget/agenda-items';
import { findCurrentRows, limitRows } from '@/lib/widget/rows';
import { loadWidgetTimeline, WIDGET_TABLES } from '@/lib/widget/widget-job';

const MAX_ROW_COUNT = 8;

function PreviewRow({ row }: { row: WidgetRow }): ReactElement {
  if (row.kind === 'item') {
    return (
      <Row gap="sm">
        <View style={[styles.mark, { backgroundColor: row.color }]} />
        <Column fill>
          <Text variant="control" numberOfLines={1}>
            {row.title}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {compact([row.time, row.detail]).join(' · ')}
          </Text>
        </Column>
      </Row>
    );
  }
  return (
    <Row gap="sm">
      {row.kind === 'heading' && (
        <Text variant="control" color="primary">
          {row.title}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {row.kind === 'heading' ? row.detail : row.title}
      </Text>
    </Row>
  );
}

/** Shows the rows that the home screen widget shows now. */
export function WidgetPreview(): ReactElement {
  const workspace = useWorkspace();
  const nowMs = Date.parse(useNow());
  const [hidesClientNames] = useDeviceSetting(HIDES_CLIENT_NAMES_SETTING);
  const query = useLocalQuery({
    key: ['widgetTimeline', hidesClientNames],
    tables: WIDGET_TABLES,
    read: () => loadWidgetTimeline(workspace),
    keepsPreviousData: true,
  });
  return (
    <Card gap="sm" style={styles.widget}>
      <QueryView query={query} skeleton={<Skeleton width="100%" height={240} />}>
        {(timeline) =>
          limitRows(findCurrentRows(timeline, nowMs), MAX_ROW_COUNT).map((row, index) => (
            <PreviewRow key={index} row={row} />
          ))
        }
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  widget: { borderRadius: RADIUS.sheet },
  mark: { width: SPACING.xs, height: SPACING.xxl, borderRadius: RADIUS.mark },
});
