export interface SystemActions {
  openAppSettings(): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
