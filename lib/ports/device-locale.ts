export interface DeviceLocale {
  /** A BCP 47 language tag. */
  locale: string;
  region: string | null;
  currency: string | null;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
