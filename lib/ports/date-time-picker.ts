/** The props of the platform's picker, which is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:MM` in time mode. */
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}
