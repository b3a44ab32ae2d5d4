// The steps of the booking page: services, time, details. Each is a browser history entry.

import { getContactValues, showFieldErrors, validateContactFields } from './contact-fields.js';
import { formatDate, formatDuration, formatSlot, formatTimeRange, getSlotDate } from './format.js';
import { disableOtherCurrencies, getServiceSelection } from './service-list.js';
import { describeError, showFormError, submitBooking } from './submission.js';
import { getSelectedSlot, loadSlots, refreshSlots } from './time-picker.js';

const form = document.getElementById('booking-form');
// One id for every attempt, so a retry after a lost response cannot book twice.
const requestId = generateRequestId();

let currentStep = 'services';
let hasSlotsForSelection = false;

/** `crypto.randomUUID` is missing on a page served without TLS, as on a local network. */
function generateRequestId() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function setText(id, text) {
  document.getElementById(id).textContent = text;
}

function renderSelection() {
  const selection = getServiceSelection();
  disableOtherCurrencies(selection);
  setText('summary-price', selection?.priceText ?? '');
  setText('summary-title', selection?.names ?? 'No service chosen');
  if (!selection) return;

  const { color, durationMin, names, priceText } = selection;
  document.getElementById('selection-edge').setAttribute('fill', color);
  setText('selection-names', names);
  setText('selection-totals', `${formatDuration(durationMin)} · ${priceText}`);
  const slot = hasSlotsForSelection && getSelectedSlot();
  if (!slot) return;

  setText('summary-title', formatSlot(slot, durationMin));
  setText('selection-date', formatDate(getSlotDate(slot)));
  setText('selection-time', formatTimeRange(slot, durationMin));
}

function showStep(step) {
  currentStep = step;
  for (const element of form.querySelectorAll('[data-steps]')) {
    element.hidden = !element.dataset.steps.split(' ').includes(step);
  }
  showFormError('');
  document.getElementById(`${step}-heading`).focus({ preventScroll: true });
  window.scrollTo(0, 0);
}

function openStep(step) {
  history.pushState(step, '');
  showStep(step);
}

/** The Forward button can name a step whose earlier choices have since been cleared. */
function findReachableStep(step) {
  if (!step || !hasSlotsForSelection) return 'services';
  return step === 'details' && !getSelectedSlot() ? 'time' : step;
}

function submitServices() {
  const selection = getServiceSelection();
  if (!selection) return showFormError('Choose at least one service.');
  openStep('time');
  if (hasSlotsForSelection) return;
  hasSlotsForSelection = true;
  const query = new URLSearchParams(selection.ids.map((id) => ['service_id', id]));
  loadSlots(`${form.dataset.slotsUrl}?${query}`);
}

function submitTime() {
  if (getSelectedSlot()) openStep('details');
  else showFormError('Choose a time.');
}

async function submitDetails() {
  if (!validateContactFields()) return;
  try {
    await submitBooking(form.action, {
      request_id: requestId,
      service_ids: getServiceSelection().ids,
      start_at: getSelectedSlot(),
      ...getContactValues(),
    });
  } catch (error) {
    if (error.code === 'slot_unavailable') {
      openStep('time');
      refreshSlots();
    }
    if (!showFieldErrors(error)) showFormError(describeError(error));
  }
}

const SUBMIT_HANDLERS = { services: submitServices, time: submitTime, details: submitDetails };

form.addEventListener('submit', (event) => {
  event.preventDefault();
  SUBMIT_HANDLERS[currentStep]();
});
form.addEventListener('input', (event) => {
  if (event.target.name === 'service_id') hasSlotsForSelection = false;
  showFormError('');
});
form.addEventListener('change', renderSelection);
document.getElementById('change-services').addEventListener('click', () => openStep('services'));
document.getElementById('change-time').addEventListener('click', () => openStep('time'));
window.addEventListener('popstate', (event) => showStep(findReachableStep(event.state)));
// By this event the browser has restored the checkboxes of a reloaded page.
window.addEventListener('pageshow', renderSelection);
