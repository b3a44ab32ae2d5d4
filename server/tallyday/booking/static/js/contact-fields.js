const MESSAGES_BY_FIELD = {
  name: 'Enter your name.',
  phone: 'Enter your full phone number. For another country, start with + and its code.',
  email: 'Enter an address like name@example.com, or leave this empty.',
};

const inputs = Object.keys(MESSAGES_BY_FIELD).map((id) => document.getElementById(id));

function setFieldError(input, message) {
  input.setAttribute('aria-invalid', message !== '');
  document.getElementById(`${input.id}-error`).textContent = message;
}

/** Returns whether `invalidInputs` has any entry. The first one gets the focus. */
function markInvalid(invalidInputs) {
  for (const input of invalidInputs) setFieldError(input, MESSAGES_BY_FIELD[input.id]);
  invalidInputs[0]?.focus();
  return invalidInputs.length > 0;
}

export function getContactValues() {
  const ids = ['name', 'phone', 'email', 'note'];
  return Object.fromEntries(ids.map((id) => [id, document.getElementById(id).value]));
}

/** Marks the fields that the browser can tell are invalid, and returns whether all are valid. */
export function validateContactFields() {
  for (const input of inputs) input.value = input.value.trim();
  return !markInvalid(inputs.filter((input) => !input.validity.valid));
}

/** Marks the fields that the server's `error` names, and returns whether it names any. */
export function showFieldErrors(error) {
  return markInvalid(inputs.filter((input) => error.detail.includes(`${input.id}:`)));
}

for (const input of inputs) input.addEventListener('input', () => setFieldError(input, ''));
