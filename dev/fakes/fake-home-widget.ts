import type { HomeWidget, WidgetEntry } from '@/lib/ports/home-widget';

export class FakeHomeWidget implements HomeWidget {
  timeline: WidgetEntry[] = [];

  async setTimeline(entries: WidgetEntry[]): Promise<void> {
    this.timeline = entries;
  }
}
