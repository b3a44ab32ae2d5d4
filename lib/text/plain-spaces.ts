/**
 * Replaces the no-break spaces of a formatted time or amount. They force a long amount to wrap
 * inside its digits, and, being outside GSM-7, cut each segment of an SMS from 160 characters to 70.
 */
export function toPlainSpaces(text: string): string {
  return text.replace(/[\u00a0\u202f]/g, ' ');
}
