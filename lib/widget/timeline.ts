import { uniq } from 'es-toolkit';

import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';
import type { WidgetEntry, WidgetRow } from '@/lib/ports/home-widget';
import type { Instant, Interval } from '@/lib/time/instant';
import { hasOverlap } from '@/lib/time/intervals';
import { addDays, listDates, type PlainDate } from '@/lib/time/plain-date';
import { getDateInterval, toInstant, toWallClock } from '@/lib/time/zoned-time';

import type { AgendaItem } from './agenda-items';
import { buildMessageRows } from './rows';

/** How many days the widget stays right while the app does not run. */
const TIMELINE_DAY_COUNT = 7;

interface AgendaDay extends Interval {
  label: string;
  items: { end_at: Instant; row: WidgetRow }[];
}

function buildDay(date: PlainDate, allItems: AgendaItem[], formatter: Formatter): AgendaDay {
  const day = getDateInterval(date, date, formatter.timeZone);
  const items = allItems
    .filter((item) => hasOverlap(item, day))
    .map(({ start_at, end_at, ...content }) => {
      const isAllDay = start_at <= day.start_at && end_at >= day.end_at;
      const startInDay = start_at < day.start_at ? day.start_at : start_at;
      const time = isAllDay ? t('widget.allDay') : formatter.formatTime(startInDay);
      return { end_at, row: { kind: 'item' as const, time, ...content } };
    });
  return { ...day, label: formatter.formatDate(date, 'weekdayMonthDay'), items };
}

function buildDayRows(title: string, day: AgendaDay, now: Instant): WidgetRow[] {
  const heading: WidgetRow = { kind: 'heading', title, detail: day.label };
  const itemRows = day.items.filter((item) => item.end_at > now).map((item) => item.row);
  if (itemRows.length > 0) return [heading, ...itemRows];
  const note = t(day.items.length > 0 ? 'widget.nothingLeft' : 'widget.nothingPlanned');
  return [heading, { kind: 'note', title: note }];
}

/** Builds an entry for the start of `today` and one for the end of each of its items. */
function buildDayEntries(today: AgendaDay, tomorrow: AgendaDay, now: Instant): WidgetEntry[] {
  const firstInstant = now > today.start_at ? now : today.start_at;
  const endInstants = today.items
    .map((item) => item.end_at)
    .filter((instant) => instant > firstInstant && instant < today.end_at);
  return uniq([firstInstant, ...endInstants.sort()]).map((instant) => ({
    startsAtMs: Date.parse(instant),
    rows: [
      ...buildDayRows(t('common.today'), today, instant),
      ...buildDayRows(t('common.tomorrow'), tomorrow, instant),
    ],
  }));
}

/** Returns the interval whose items a timeline built at `now` shows. */
export function getTimelineInterval(now: Instant, timeZone: string): Interval {
  const { date } = toWallClock(now, timeZone);
  return getDateInterval(date, addDays(date, TIMELINE_DAY_COUNT), timeZone);
}

/** Precomputes what both platforms' widgets show from `now` on. `items` are ordered by start. */
export function buildWidgetTimeline(
  items: AgendaItem[],
  formatter: Formatter,
  now: Instant,
): WidgetEntry[] {
  const firstDate = toWallClock(now, formatter.timeZone).date;
  const entries = listDates(firstDate, TIMELINE_DAY_COUNT).flatMap((date) => {
    const today = buildDay(date, items, formatter);
    return buildDayEntries(today, buildDay(addDays(date, 1), items, formatter), now);
  });
  const expiry = toInstant(addDays(firstDate, TIMELINE_DAY_COUNT), '00:00', formatter.timeZone);
  return [...entries, { startsAtMs: Date.parse(expiry), rows: buildMessageRows('outdated') }];
}
