import type { SystemActions } from '@/lib/ports/system-actions';

export class FakeSystemActions implements SystemActions {
  settingsOpenCount = 0;
  clipboardText = '';
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  /** `openUrl` rejects a URL that starts with one of these. */
  readonly unhandledUrlPrefixes: string[] = [];

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    if (this.unhandledUrlPrefixes.some((prefix) => url.startsWith(prefix))) {
      throw new Error(`No app handles ${url}`);
    }
    this.openedUrls.push(url);
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
