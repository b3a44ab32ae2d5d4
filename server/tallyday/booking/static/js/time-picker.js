// The week strip and the slot grid of templates/booking/time_picker.html.

import { addDays, countDays, formatDate, formatTimes } from './format.js';
import { fetchSlotsByDate } from './slots.js';
import { isPageOutdated } from './submission.js';

const root = document.getElementById('time-picker');
const days = document.getElementById('days');
const times = document.getElementById('times');
const previousButton = document.getElementById('previous-week');
const nextButton = document.getElementById('next-week');
const { firstDate, lastDate } = root.dataset;

let slotsUrl = '';
let slotsByDate = new Map();
let selectedDate = null;

export function getSelectedSlot() {
  return times.querySelector(':checked')?.value ?? null;
}

/** Loads the slots of `url` and opens the first day that has one. */
export function loadSlots(url) {
  slotsUrl = url;
  selectedDate = null;
  return refreshSlots();
}

/** Loads the slots again. It clears the chosen time, and keeps the day while that has a slot. */
export async function refreshSlots() {
  const requestedUrl = slotsUrl;
  showView('loading');
  renderTimes([]);
  try {
    const result = await fetchSlotsByDate(requestedUrl, firstDate, lastDate);
    if (requestedUrl !== slotsUrl) return;
    slotsByDate = result;
  } catch (error) {
    if (isPageOutdated(error)) location.reload();
    else if (requestedUrl === slotsUrl) showView('failed');
    return;
  }
  const [firstFreeDate] = slotsByDate.keys();
  showView(firstFreeDate ? 'ready' : 'empty');
  if (firstFreeDate) showWeekOf(slotsByDate.has(selectedDate) ? selectedDate : firstFreeDate);
}

function showView(name) {
  for (const view of root.querySelectorAll('[data-view]')) view.hidden = view.dataset.view !== name;
}

/** Weeks are counted from today, so that the first one holds no past day. */
function getWeekStart(date) {
  return addDays(date, -(countDays(firstDate, date) % 7));
}

function findDateInPreviousWeeks() {
  const weekStart = getWeekStart(selectedDate);
  const earlierDates = [...slotsByDate.keys()].filter((date) => date < weekStart);
  return earlierDates.find((date) => date >= getWeekStart(earlierDates.at(-1)));
}

function findDateInNextWeeks() {
  const weekEnd = addDays(getWeekStart(selectedDate), 6);
  return [...slotsByDate.keys()].find((date) => date > weekEnd);
}

function showWeekOf(date) {
  if (!date) return;
  selectDate(date);
  const weekDates = Array.from({ length: 7 }, (_, index) => addDays(getWeekStart(date), index));
  days.replaceChildren(...weekDates.map(createDayTile));
  // A button with the `disabled` attribute would lose the keyboard focus.
  previousButton.setAttribute('aria-disabled', !findDateInPreviousWeeks());
  nextButton.setAttribute('aria-disabled', !findDateInNextWeeks());
}

function selectDate(date) {
  selectedDate = date;
  const monthName = formatDate(date, { month: 'long', year: 'numeric' });
  document.getElementById('month-name').textContent = monthName;
  renderTimes(slotsByDate.get(date));
}

function renderTimes(slots) {
  const labels = formatTimes(slots);
  const tiles = slots.map((slot, index) => createTile('time-template', slot, labels[index]));
  times.replaceChildren(...tiles);
  const countText = `${slots.length} free ${slots.length === 1 ? 'time' : 'times'}`;
  document.getElementById('time-count').textContent = countText;
  // Removing the checked input changes the form's value without an event.
  times.dispatchEvent(new Event('change', { bubbles: true }));
}

function createTile(templateId, value, text) {
  const tile = document.getElementById(templateId).content.firstElementChild.cloneNode(true);
  tile.querySelector('input').value = value;
  tile.querySelector('strong').textContent = text;
  return tile;
}

function createDayTile(date) {
  const tile = createTile('day-template', date, formatDate(date, { day: 'numeric' }));
  const weekday = date === firstDate ? 'Today' : formatDate(date, { weekday: 'short' });
  tile.querySelector('.caption').textContent = weekday;
  const input = tile.querySelector('input');
  input.setAttribute('aria-label', formatDate(date));
  input.checked = date === selectedDate;
  input.disabled = !slotsByDate.has(date);
  return tile;
}

days.addEventListener('change', (event) => selectDate(event.target.value));
previousButton.addEventListener('click', () => showWeekOf(findDateInPreviousWeeks()));
nextButton.addEventListener('click', () => showWeekOf(findDateInNextWeeks()));
document.getElementById('retry-slots').addEventListener('click', refreshSlots);
