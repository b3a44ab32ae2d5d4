import { APPOINTMENT_SUMMARY_TABLES } from '@/lib/appointments/queries';
import { profiles } from '@/lib/db/schema/profiles';
import { loadFormatter } from '@/lib/format/load-formatter';
import { PERSONAL_CALENDARS_SETTING } from '@/lib/personal-calendars/personal-events';
import type { WidgetEntry } from '@/lib/ports/home-widget';
import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

import { HIDES_CLIENT_NAMES_SETTING, listAgendaItems } from './agenda-items';
import { buildMessageRows } from './rows';
import { buildWidgetTimeline, getTimelineInterval } from './timeline';

export const WIDGET_TABLES = [...APPOINTMENT_SUMMARY_TABLES, profiles];

export async function loadWidgetTimeline(workspace: Workspace): Promise<WidgetEntry[]> {
  const now = new Date(workspace.store.getDeviceTime()).toISOString();
  const formatter = await loadFormatter(workspace);
  const items = await listAgendaItems(workspace, getTimelineInterval(now, formatter.timeZone));
  return buildWidgetTimeline(items, formatter, now);
}

export const widgetJob: WorkspaceJob = {
  tables: WIDGET_TABLES,
  settings: [HIDES_CLIENT_NAMES_SETTING, PERSONAL_CALENDARS_SETTING],
  async run(workspace) {
    await workspace.ports.homeWidget.setTimeline(await loadWidgetTimeline(workspace));
  },
  clear: ({ ports, store }) =>
    ports.homeWidget.setTimeline([
      { startsAtMs: store.getDeviceTime(), rows: buildMessageRows('signedOut') },
    ]),
};
