import { getJson } from './api.js';
import { addDays, getSlotDate } from './format.js';

const MAX_DAYS_PER_REQUEST = 62;

/** Returns the free slots from `firstDate` to `lastDate`, by date. A full date has no entry. */
export async function fetchSlotsByDate(slotsUrl, firstDate, lastDate) {
  const requests = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, MAX_DAYS_PER_REQUEST)) {
    const url = new URL(slotsUrl, location.href);
    url.searchParams.set('start_date', date);
    url.searchParams.set('end_date', addDays(date, MAX_DAYS_PER_REQUEST - 1));
    requests.push(getJson(url));
  }

  const slotsByDate = new Map();
  for (const slot of (await Promise.all(requests)).flatMap((response) => response.slots)) {
    const date = getSlotDate(slot);
    if (!slotsByDate.has(date)) slotsByDate.set(date, []);
    slotsByDate.get(date).push(slot);
  }
  return slotsByDate;
}
