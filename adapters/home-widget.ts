import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { HomeWidget, WidgetEntry } from '@/lib/ports/home-widget';
import { buildMessageRows, findCurrentRows } from '@/lib/widget/rows';
import { renderAndroidAgenda } from '@/widgets/android-agenda';
import { buildIosAgendaProps, IosAgenda } from '@/widgets/ios-agenda';

/** Equals the name in plugins/with-agenda-widget.js. */
const WIDGET_NAME = 'Agenda';
const TIMELINE_STORAGE_KEY = 'widgetTimeline';

async function renderStoredTimeline(): Promise<WidgetRepresentation> {
  const timelineJson = (await AsyncStorage.getItem(TIMELINE_STORAGE_KEY)) ?? '[]';
  return renderAndroidAgenda(findCurrentRows(JSON.parse(timelineJson), Date.now()));
}

/** Android has no timelines: each periodic update renders the stored entry that is current. */
function createAndroidWidget(): HomeWidget {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await renderStoredTimeline()));
  return {
    async setTimeline(entries) {
      await AsyncStorage.setItem(TIMELINE_STORAGE_KEY, JSON.stringify(entries));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredTimeline });
    },
  };
}

function createIosWidget(): HomeWidget {
  const widget = createWidget(WIDGET_NAME, IosAgenda);
  // Before the first sign-in, no job has written a timeline.
  const initialization = widget.getTimeline().then((entries) => {
    if (entries.length > 0) return;
    widget.updateSnapshot(buildIosAgendaProps(buildMessageRows('signedOut')));
  });
  return {
    async setTimeline(entries: WidgetEntry[]) {
      await initialization;
      widget.updateTimeline(
        entries.map(({ startsAtMs, rows }) => ({
          date: new Date(startsAtMs),
          props: buildIosAgendaProps(rows),
        })),
      );
    },
  };
}

/** Must be called while the entry module loads: a widget update mounts no component. */
export function createHomeWidget(): HomeWidget {
  return Platform.OS === 'ios' ? createIosWidget() : createAndroidWidget();
}
