import { postJson } from './api.js';

const OUTDATED_PAGE_CODES = [
  'booking_disabled',
  'change_not_allowed',
  'not_found',
  'service_not_offered',
];

const MESSAGES_BY_CODE = {
  network: 'That didn’t go through. Check your connection and try again.',
  slot_unavailable: 'Sorry, that time was just taken. Please choose another.',
  rate_limited: 'Too many attempts. Please try again later.',
  too_many_open_requests:
    'We can’t take more requests for this number. Please get in touch directly.',
  booking_disabled: 'Online booking was just turned off. Please get in touch directly.',
  change_not_allowed: 'This can’t be changed here any more. Please get in touch directly.',
  not_found: 'This link is no longer in use. Please get in touch directly.',
  service_not_offered: 'The list of services has changed. Please reload this page.',
};

const button = document.getElementById('submit-button');

/** Whether the server would now render this page differently. */
export function isPageOutdated(error) {
  return OUTDATED_PAGE_CODES.includes(error.code);
}

export function showFormError(message) {
  document.getElementById('form-error').textContent = message;
}

export function describeError(error) {
  return MESSAGES_BY_CODE[error.code] ?? 'Something went wrong. Please try again.';
}

/** Posts `body` and opens the appointment's page. Does nothing while a submission is running. */
export async function submitBooking(url, body) {
  if (button.hasAttribute('aria-busy')) return;
  button.setAttribute('aria-busy', 'true');
  showFormError('');
  try {
    const response = await postJson(url, body);
    location.assign(new URL(response.self_service_url).pathname);
  } catch (error) {
    button.removeAttribute('aria-busy');
    throw error;
  }
}

// The back-forward cache would restore a form that has already been submitted.
window.addEventListener('pageshow', (event) => {
  if (event.persisted) location.reload();
});
