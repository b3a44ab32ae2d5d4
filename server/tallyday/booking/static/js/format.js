// A date is `YYYY-MM-DD` in the business's time zone, whatever the visitor's zone is.

const { locale, timeZone } = document.getElementById('time-picker').dataset;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const TIME_OPTIONS = { timeZone, hour: 'numeric', minute: '2-digit' };

const timeFormat = new Intl.DateTimeFormat(locale, TIME_OPTIONS);
const zonedTimeFormat = new Intl.DateTimeFormat(locale, { ...TIME_OPTIONS, timeZoneName: 'short' });
const datePartsFormat = new Intl.DateTimeFormat('en', {
  timeZone,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getSlotDate(slot) {
  const parts = datePartsFormat.formatToParts(new Date(slot));
  const { year, month, day } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}

export function formatDate(date, options = { weekday: 'long', month: 'long', day: 'numeric' }) {
  return new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' });
}

/** Adds the zone to a time that occurs twice, on the day that daylight saving time ends. */
export function formatTimes(slots) {
  const labels = slots.map((slot) => timeFormat.format(new Date(slot)));
  return labels.map((label, index) => {
    const isRepeated = labels.indexOf(label) !== labels.lastIndexOf(label);
    return isRepeated ? zonedTimeFormat.format(new Date(slots[index])) : label;
  });
}

export function formatTimeRange(slot, durationMin) {
  const start = Date.parse(slot);
  return timeFormat.formatRange(start, start + durationMin * MINUTE_MS);
}

export function formatSlot(slot, durationMin) {
  const date = formatDate(getSlotDate(slot), { weekday: 'short', month: 'short', day: 'numeric' });
  return `${date} · ${formatTimeRange(slot, durationMin)}`;
}

export function formatDuration(durationMin) {
  const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
  if (hours < 2) return `${durationMin} min`;
  return minutes ? `${hours} h ${minutes} min` : `${hours} h`;
}

export function formatPrice(priceMinor, currency, digitCount) {
  const options = { style: 'currency', currency, maximumFractionDigits: digitCount };
  // Intl formats a decimal string exactly.
  return new Intl.NumberFormat(locale, options).format(`${priceMinor}e-${digitCount}`);
}
