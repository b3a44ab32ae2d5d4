import { formatPrice } from './format.js';

const inputs = [...document.getElementsByName('service_id')];

/** Returns the checked services with their totals, or null when none is checked. */
export function getServiceSelection() {
  const checkedInputs = inputs.filter((input) => input.checked);
  if (checkedInputs.length === 0) return null;
  const services = checkedInputs.map((input) => input.dataset);
  const [{ color, currency, digitCount }] = services;
  const priceMinor = services.reduce((sum, service) => sum + BigInt(service.priceMinor), 0n);
  return {
    ids: checkedInputs.map((input) => input.value),
    names: services.map((service) => service.name).join(' + '),
    durationMin: services.reduce((sum, service) => sum + Number(service.durationMin), 0),
    priceText: formatPrice(priceMinor, currency, Number(digitCount)),
    color,
    currency,
  };
}

/** An appointment has one currency. */
export function disableOtherCurrencies(selection) {
  for (const input of inputs) {
    input.disabled = selection !== null && input.dataset.currency !== selection.currency;
  }
  document.getElementById('currency-hint').hidden = !inputs.some((input) => input.disabled);
}
