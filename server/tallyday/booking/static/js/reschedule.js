import { formatSlot } from './format.js';
import { describeError, showFormError, submitBooking } from './submission.js';
import { getSelectedSlot, loadSlots, refreshSlots } from './time-picker.js';

const form = document.getElementById('booking-form');

function renderSummary() {
  const slot = getSelectedSlot();
  document.getElementById('summary-title').textContent = slot
    ? formatSlot(slot, Number(form.dataset.durationMin))
    : 'No new time chosen';
}

async function submitTime(event) {
  event.preventDefault();
  const slot = getSelectedSlot();
  if (!slot) return showFormError('Choose a time.');
  try {
    await submitBooking(form.action, { start_at: slot });
  } catch (error) {
    if (error.code === 'slot_unavailable') refreshSlots();
    showFormError(describeError(error));
  }
}

form.addEventListener('submit', submitTime);
form.addEventListener('input', () => showFormError(''));
form.addEventListener('change', renderSummary);
loadSlots(form.dataset.slotsUrl);
