export type ComposerResult = 'opened' | 'cancelled' | 'unavailable';

export interface SmsComposer {
  /** Opens the system's composer. Only iOS reports `cancelled`. */
  open(phone: string, text: string): Promise<ComposerResult>;
}
