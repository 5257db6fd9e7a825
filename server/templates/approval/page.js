// Shows the server's totals as the customer decides, and reports the view.
const form = document.querySelector('form');
const totals = form.querySelector('dl');
const updateButton = document.getElementById('update-total');
let pendingRequest = new AbortController();

/** Returns the totals of the page for the form's choices, or null if it no longer has a form. */
async function fetchTotals(signal) {
  const body = new URLSearchParams(new FormData(form));
  const response = await fetch(location.href, { method: 'POST', body, signal });
  if (response.status >= 500) throw new Error(`POST returned ${response.status}`);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  return page.querySelector('form dl');
}

/** Hides the amounts until they match the choices. After a failure, the button retries. */
async function updateTotals() {
  pendingRequest.abort();
  pendingRequest = new AbortController();
  const { signal } = pendingRequest;
  totals.setAttribute('aria-busy', 'true');
  try {
    const newTotals = await fetchTotals(signal);
    if (!newTotals) return location.reload();
    totals.replaceChildren(...newTotals.children);
    totals.removeAttribute('aria-busy');
    updateButton.hidden = true;
  } catch {
    if (!signal.aborted) updateButton.hidden = false;
  }
}

updateButton.hidden = true;
updateButton.addEventListener('click', event => {
  event.preventDefault();
  updateTotals();
});
form.querySelector('[value=approve_all]').addEventListener('click', event => {
  event.preventDefault();
  for (const input of form.querySelectorAll('[value=approved]')) {
    input.checked = true;
  }
  updateTotals();
});
form.addEventListener('change', event => event.target.type === 'radio' && updateTotals());
// A browser restores the choices when the customer navigates back.
window.addEventListener('pageshow', () => form.querySelector(':checked') && updateTotals());
navigator.sendBeacon(`/estimates/${form.dataset.token}/view`);
