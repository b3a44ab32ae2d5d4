/**
 * Replaces the no-break spaces of a formatted time. They are outside GSM-7, so one of them would cut
 * each segment of an SMS from 160 characters to 70.
 */
export function toPlainSpaces(text: string): string {
  return text.replace(/[\u00a0\u202f]/g, ' ');
}
