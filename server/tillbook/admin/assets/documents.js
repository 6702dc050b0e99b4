// Keeps the elements marked `data-live` equal to what the server renders for the current URL.

const POLICY_VIOLATION_CODE = 1008;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const SIGNAL_THROTTLE_MS = 500;
const FILTER_DEBOUNCE_MS = 250;

let shownUrl = location.href;
let requestedUrl = shownUrl;
let socket = null;
let retryDelay = MIN_RETRY_DELAY_MS;
let signalTimer = null;
let isRefreshing = false;
let isRefreshQueued = false;

function showLocalTimes(root) {
  for (const time of root.querySelectorAll('time')) {
    const dateStyle = 'hasDate' in time.dataset ? 'medium' : undefined;
    time.textContent = new Date(time.dateTime).toLocaleString([], { dateStyle, timeStyle: 'short' });
  }
}

function showConnectionState(state) {
  for (const badge of document.querySelectorAll('#live-status [data-state]')) {
    badge.hidden = badge.dataset.state !== state;
  }
}

function replaceRegions(page, shouldHighlight) {
  const focusedId = document.activeElement?.id;
  showLocalTimes(page);
  for (const region of page.querySelectorAll('[data-live]')) {
    const currentRegion = document.getElementById(region.id);
    // Replacing an unchanged region would drop the owner's text selection.
    if (currentRegion.isEqualNode(region)) continue;
    for (const row of region.querySelectorAll('tr[id]')) {
      if (shouldHighlight && !document.getElementById(row.id)) row.classList.add('is-new');
    }
    currentRegion.replaceWith(region);
  }
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

async function fetchPage() {
  const url = requestedUrl;
  const response = await fetch(url);
  if (response.status >= 500) throw new Error(`Fetching ${url} gave status ${response.status}`);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (url !== requestedUrl) return;
  // The session or the plan has ended, and the whole page says which.
  if (response.redirected || !response.ok) return location.assign(url);
  replaceRegions(page, url === shownUrl);
  shownUrl = url;
  history.replaceState(null, '', url);
}

/** Runs one fetch at a time. Calls during a fetch collapse into one more. */
async function refreshPage() {
  isRefreshQueued = true;
  if (isRefreshing) return;
  isRefreshing = true;
  while (isRefreshQueued) {
    isRefreshQueued = false;
    await fetchPage().catch(() => {
      showConnectionState('offline');
      // Reconnecting brings a `ready` frame, which refreshes again.
      socket.close();
    });
  }
  isRefreshing = false;
}

function connectSocket() {
  socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/admin/socket`);
  socket.addEventListener('message', event => {
    const { type } = JSON.parse(event.data);
    if (type === 'ready') {
      retryDelay = MIN_RETRY_DELAY_MS;
      showConnectionState('live');
    }
    // `ready` refreshes too, since changes from before the subscription were not signalled.
    if (type !== 'ready' && type !== 'changes') return;
    signalTimer ??= setTimeout(() => {
      signalTimer = null;
      refreshPage();
    }, SIGNAL_THROTTLE_MS);
  });
  socket.addEventListener('close', event => {
    if (event.code === POLICY_VIOLATION_CODE) return location.reload();
    showConnectionState('offline');
    setTimeout(connectSocket, retryDelay);
    retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
  });
}

function watchFilters(form) {
  let debounceTimer;
  function applyFilters() {
    if (!form.checkValidity()) return;
    const url = new URL(form.action);
    url.search = new URLSearchParams([...new FormData(form)].filter(([, value]) => value));
    requestedUrl = url.href;
    refreshPage();
  }
  form.addEventListener('input', () => {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(applyFilters, FILTER_DEBOUNCE_MS);
  });
}

showLocalTimes(document);
connectSocket();
if (document.forms.filters) watchFilters(document.forms.filters);
