interface HeadingRow {
  kind: 'heading';
  title: string;
  detail: string;
}

interface NoteRow {
  kind: 'note';
  title: string;
}

export interface WidgetItemRow {
  kind: 'item';
  time: string;
  title: string;
  detail: string;
  color: string;
  url: string;
}

/** No field is ever null, because iOS stores the rows in a property list. */
export type WidgetRow = HeadingRow | NoteRow | WidgetItemRow;

/** What the widget shows from `startsAtMs` until the next entry starts. */
export interface WidgetEntry {
  startsAtMs: number;
  rows: WidgetRow[];
}

export interface HomeWidget {
  /** `entries` are in chronological order. */
  setTimeline(entries: WidgetEntry[]): Promise<void>;
}
