/* The tokens and shared parts of every page. The values match src/theme. */

/* Where the ranges overlap, the later rule wins, so the first file loads only when needed. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin-ext.woff2') format('woff2');
  unicode-range: U+100-2FF, U+1E00-1EFF, U+20A0-20BF;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin.woff2') format('woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212;
}

:root {
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-raised: #f1f5f9;
  --text: #0f172a;
  --text-muted: #5b6b82;
  --border: #e2e8f0;
  --header-background: #4f46e5;
  --header-control: rgb(255 255 255 / 12%);
  --button-background: #4f46e5;
  --on-accent: #ffffff;
  --on-accent-muted: #eef2ff;
  --primary: #4f46e5;
  --primary-tint: #eef2ff;
  --success: #047857;
  --success-tint: #ecfdf5;
  --danger: #be123c;
  --danger-tint: #fff1f2;
  --warning: #b45309;
  --warning-tint: #fffbeb;
  --info: #0369a1;
  --info-tint: #f0f9ff;

  --radius-badge: 8px;
  --radius-input: 12px;
  --radius-tile: 14px;
  --radius-button: 16px;
  --radius-card: 20px;
  --container-width: 640px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --surface-raised: #334155;
    --text: #f1f5f9;
    --text-muted: #a8b5c7;
    --border: #334155;
    --header-background: #312e81;
    --primary: #a5b4fc;
    --primary-tint: #2b2f63;
    --success: #34d399;
    --success-tint: #12403a;
    --danger: #fda4af;
    --danger-tint: #4a2238;
    --warning: #fbbf24;
    --warning-tint: #43371f;
    --info: #7dd3fc;
    --info-tint: #153b55;
  }
}

/* Elements */
*, *::before, *::after { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 500 0.9375rem/1.4 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
main { flex: 1; padding-block: 16px 24px; }
ul, ol { padding: 0; list-style: none; }
a { color: var(--primary); }
button, input, select, textarea { color: inherit; font: inherit; }
button { padding: 0; border: 0; background: none; cursor: pointer; touch-action: manipulation; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

/* Type */
.display { font-size: 2.125rem; font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; }
.title { font-size: 1.25rem; font-weight: 800; line-height: 1.25; letter-spacing: -0.01em; }
.heading { font-size: 1rem; font-weight: 800; }
.strong { font-size: 0.9375rem; font-weight: 600; }
.caption { font-size: 0.8125rem; }
.label { color: var(--text-muted); font-size: 0.6875rem; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
.amount { font-weight: 700; font-variant-numeric: tabular-nums; white-space: nowrap; }
.muted { color: var(--text-muted); }
.icon { flex: none; width: 20px; height: 20px; fill: currentcolor; }

/* Layout. A page that needs more room sets --container-width. */
.container { width: 100%; max-width: var(--container-width); margin-inline: auto; padding-inline: 16px; }
.stack { display: flex; flex-direction: column; gap: 12px; }
.row { display: flex; align-items: center; gap: 12px; }
.flexible { flex: 1; min-width: 0; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: var(--radius-card); background: var(--surface); }
.visually-hidden, .skip-link:not(:focus) { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }
.skip-link { padding: 12px 16px; background: var(--surface); }

.header { background: var(--header-background); color: var(--on-accent); }
.header a { color: inherit; text-decoration: none; }
.header :focus-visible { outline-color: var(--on-accent); }
.header-row { display: flex; align-items: center; gap: 12px; min-height: 64px; padding-block: 10px; }
.header-title { font-size: 1.25rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.01em; }
.header-subtitle { color: var(--on-accent-muted); font-size: 0.8125rem; }
.header-button { display: grid; flex: none; place-items: center; min-width: 44px; height: 44px; border-radius: var(--radius-tile); background: var(--header-control); }

/* Tones */
.tone-primary { background: var(--primary-tint); color: var(--primary); }
.tone-success { background: var(--success-tint); color: var(--success); }
.tone-danger { background: var(--danger-tint); color: var(--danger); }
.tone-warning { background: var(--warning-tint); color: var(--warning); }
.tone-info { background: var(--info-tint); color: var(--info); }
.tone-neutral { background: var(--surface-raised); color: var(--text-muted); }
.badge { display: inline-block; padding: 2px 8px; border-radius: var(--radius-badge); font-size: 0.75rem; font-weight: 700; }
.notice { display: flex; gap: 8px; padding: 12px; border-radius: var(--radius-tile); font-weight: 600; }
.state { display: flex; flex-direction: column; align-items: center; gap: 8px; max-width: 380px; margin-inline: auto; padding-block: 48px 24px; text-align: center; text-wrap: balance; }
.state .button { margin-top: 12px; }
.state-icon { display: grid; place-items: center; width: 72px; height: 72px; margin-bottom: 8px; border-radius: 50%; }
.state-icon .icon { width: 32px; height: 32px; }

/* Controls */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border-radius: var(--radius-button);
  background: var(--button-background);
  color: var(--on-accent);
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
}
.button-secondary { background: var(--primary-tint); color: var(--primary); }
.button-small { min-height: 44px; padding-inline: 16px; border-radius: var(--radius-input); font-size: 0.875rem; }
.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  min-height: 44px;
  padding-inline: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.chip[aria-current] { border-color: transparent; background: var(--button-background); color: var(--on-accent); }
:is(button, .button, .chip, .header-button):active { opacity: 0.75; }
button:disabled { opacity: 0.5; cursor: not-allowed; }

.field { display: flex; flex-direction: column; gap: 6px; }
/* Below 16px, iOS zooms the page when a field takes focus. */
.input { width: 100%; min-height: 48px; padding: 11px 14px; border: 1px solid var(--border); border-radius: var(--radius-input); background: var(--surface); color: var(--text); font-size: 1rem; }
.input::placeholder { color: var(--text-muted); opacity: 1; }
.input:focus-visible { outline-offset: -1px; }
.input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
textarea.input { resize: vertical; }
.field-error { color: var(--danger); font-weight: 600; }
