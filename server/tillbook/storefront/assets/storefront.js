// Every page works without this script. It saves reloads: it fetches the page that a form or link
// would have opened, and copies in the parts marked `data-region`.

const POLL_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;
const WARNING_SELECTOR = '.badge, .notice:not([hidden])';

// Each cart request rewrites the cookie, so they must not overlap.
let cartQueue = Promise.resolve();
let pendingCount = 0;
let pendingPages = [];

async function fetchPage(url, options) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`Request failed with status ${response.status}`);
  // A cart that was already ordered redirects to its order.
  if (new URL(response.url).pathname !== location.pathname) location.assign(response.url);
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

function updateRegions(page) {
  const focusedId = document.activeElement?.id;
  for (const region of page.querySelectorAll('[data-region]')) {
    const current = document.getElementById(region.id);
    if (current && current.innerHTML !== region.innerHTML)
      current.replaceChildren(...region.childNodes);
  }
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

async function sendCartLine(form, body) {
  const connectionError = document.getElementById('connection-error');
  try {
    const page = await fetchPage(form.action, { method: 'POST', body });
    // A page without regions is another state, such as a shop that has just closed.
    if (!page.querySelector('[data-region]')) location.reload();
    pendingPages.push(page);
    connectionError.hidden = true;
  } catch {
    connectionError.hidden = false;
    form.reset();
  }
  pendingCount -= 1;
  // Until the last response, the fields hold newer counts than the pages do.
  if (pendingCount > 0) return;
  pendingPages.forEach(updateRegions);
  pendingPages = [];
}

function queueCartLine(form, step) {
  const field = form.elements.unit_count;
  const unitCount = Math.max(0, Number(field?.value ?? 0) + step);
  if (field) field.value = Math.min(unitCount, field.max);
  const body = new URLSearchParams(new FormData(form));
  body.set('unit_count', unitCount);
  pendingCount += 1;
  cartQueue = cartQueue.then(() => sendCartLine(form, body));
}

async function appendNextPage(link) {
  const page = await fetchPage(link.href);
  const products = [...page.querySelectorAll('#products > li')];
  const nextLink = page.getElementById('next-page');
  document
    .getElementById('products')
    .append(...products.filter(product => !document.getElementById(product.id)));
  if (nextLink) link.href = nextLink.href;
  else link.remove();
}

async function refreshOrderStatus() {
  if (document.hidden || !document.querySelector('[data-polling]')) return;
  // After a failure, the next interval tries again.
  await fetchPage(location.href).then(updateRegions, console.warn);
}

async function copyOrderLink(button) {
  await navigator.clipboard.writeText(document.getElementById('order-url').textContent);
  button.textContent = button.dataset.copiedLabel;
}

document.addEventListener('submit', event => {
  const form = event.target;
  if (form.matches('[data-cart-line]')) {
    event.preventDefault();
    queueCartLine(form, Number(event.submitter?.value ?? 0));
  } else if (pendingCount > 0) {
    event.preventDefault();
    // The customer must first read anything that the pending responses point out.
    cartQueue.then(() => {
      if (!document.querySelector(WARNING_SELECTOR)) form.requestSubmit();
    });
  }
});

document.addEventListener('change', ({ target }) => {
  if (target.name === 'unit_count') target.form.requestSubmit();
});

document.addEventListener('click', event => {
  const link = event.target.closest('a');
  if (link?.id === 'next-page') {
    event.preventDefault();
    appendNextPage(link).catch(() => location.assign(link.href));
  } else if (link && pendingCount > 0) {
    event.preventDefault();
    cartQueue.then(() => location.assign(link.href));
  }
});

// A page restored by Back shows the cart as it was then.
window.addEventListener('pageshow', event => event.persisted && location.reload());
document.addEventListener('visibilitychange', refreshOrderStatus);
setInterval(refreshOrderStatus, POLL_INTERVAL_MS);

const categoryChip = document.querySelector('.categories [aria-current]');
categoryChip?.scrollIntoView({ inline: 'center', block: 'nearest' });

const copyButton = document.getElementById('copy-link');
if (copyButton && navigator.clipboard) {
  copyButton.hidden = false;
  copyButton.addEventListener('click', () => copyOrderLink(copyButton));
}
