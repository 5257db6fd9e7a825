// Adds a running total and reports the view. The server calculates the totals that count.
const form = document.querySelector('form');
const minorUnits = Number(form.dataset.minorUnits);
const TAX_RATE_DECIMALS = 3;
const TAX_RATE_DIVISOR = 100000n;

/** Returns the decimal string `text` multiplied by 10 to the power of `decimalCount`. */
function parseScaledInteger(text, decimalCount) {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(decimalCount, '0'));
}

function formatAmount(minorAmount) {
  const digits = String(minorAmount).padStart(minorUnits + 1, '0');
  const pointIndex = digits.length - minorUnits;
  const whole = BigInt(digits.slice(0, pointIndex)).toLocaleString('en-US');
  return minorUnits > 0 ? `${whole}.${digits.slice(pointIndex)}` : whole;
}

function sumLines(lines) {
  return lines.reduce((sum, line) => sum + parseScaledInteger(line.dataset.amount, minorUnits), 0n);
}

function setText(id, text) {
  document.getElementById(id)?.replaceChildren(text);
}

function updateTotals() {
  const inputs = [...form.querySelectorAll('[value=approved]:checked')];
  const lines = inputs.map(input => input.closest('fieldset'));
  const subtotal = sumLines(lines);
  const taxableSubtotal = sumLines(lines.filter(line => 'taxable' in line.dataset));
  const taxRate = parseScaledInteger(form.dataset.taxRate, TAX_RATE_DECIMALS);
  const tax = (taxableSubtotal * taxRate + TAX_RATE_DIVISOR / 2n) / TAX_RATE_DIVISOR;
  setText('approved-count', lines.length);
  setText('subtotal', formatAmount(subtotal));
  setText('tax', formatAmount(tax));
  setText('total', formatAmount(subtotal + tax));
}

form.querySelector('[value=approve_all]').addEventListener('click', event => {
  event.preventDefault();
  for (const input of form.querySelectorAll('[value=approved]')) {
    input.checked = true;
  }
  updateTotals();
});
form.addEventListener('change', updateTotals);
// A browser restores the choices when the customer navigates back.
window.addEventListener('pageshow', updateTotals);
navigator.sendBeacon(`/estimates/${form.dataset.token}/view`);
