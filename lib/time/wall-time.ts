/** `HH:MM` on a 24-hour clock. `24:00` is the end of a day. */
export type WallTime = string;

export function toMinuteOfDay(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): WallTime {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
