/* The back office's frame, panels and document page, on top of web/base.css. */

:root { --container-width: 1280px; --shadow: 0 12px 32px rgb(15 23 42 / 16%); }
html { scroll-padding-block: 56px 96px; }
h1 { font-size: 1.625rem; font-weight: 800; line-height: 1.25; letter-spacing: -0.02em; }
.truncated { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.tile { display: grid; flex: none; place-items: center; width: 40px; height: 40px; overflow: hidden; border-radius: var(--radius-input); font-size: 0.8125rem; font-weight: 700; white-space: nowrap; }
img.tile { object-fit: cover; }
.button { white-space: nowrap; }
.button:hover { filter: brightness(0.95); }
.button-plain { border: 1px solid var(--border); background: var(--surface); color: var(--text); }
.button-text { background: none; color: var(--primary); }
.button-text:hover { background: var(--primary-tint); filter: none; }

/* Header */
.logo { flex: none; width: 36px; height: 36px; border-radius: 9px; box-shadow: 0 0 0 1.5px rgb(255 255 255 / 45%); }
.top-bar { gap: 8px 32px; }
.brand { min-width: 0; max-width: 340px; line-height: 1.25; }
.tabs { display: flex; gap: 4px; }
.tabs a { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 44px; padding-inline: 16px; border-radius: var(--radius-input); font-weight: 600; white-space: nowrap; }
.tabs a:hover { background: var(--header-control); }
.tabs a[aria-current] { background: var(--surface); color: var(--primary); }
.account { margin-inline-start: auto; }
.account-name { max-width: 180px; }
.account button { display: flex; justify-content: center; gap: 8px; padding-inline: 12px; font-size: 0.875rem; font-weight: 600; white-space: nowrap; }

/* Sign-in and refusals */
.centered { align-items: center; justify-content: center; padding-block: 32px 12vh; }
.centered > p { text-align: center; }
.panel { gap: 20px; width: 100%; max-width: 440px; padding: clamp(20px, 5vw, 36px); }
.panel h1 + p { margin-top: 6px; }
.panel .tile { width: 48px; height: 48px; border-radius: var(--radius-tile); }
.panel .state { padding-block: 8px; }
.panel-links { display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 0 4px; }
.panel .panel-links { margin-block: -8px -12px; }
.code-form .input { font-size: 1.625rem; font-weight: 700; font-variant-numeric: tabular-nums; letter-spacing: 0.4em; text-align: center; }

/* Pages */
.workspace, .workspace > .stack { gap: 16px; }
.workspace { padding-block: 24px 40px; }
.page-heading { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 14px; min-height: 44px; }
.page-heading .tile { width: 52px; height: 52px; border-radius: var(--radius-button); }
.page-heading .tile .icon { width: 24px; height: 24px; }
.page-heading .display .amount { font-weight: inherit; }
.page-actions { display: flex; gap: 8px; margin-inline-start: auto; }
.back-link { display: inline-flex; align-items: center; gap: 4px; min-height: 44px; margin-block: -8px; font-weight: 600; text-decoration: none; }
.live { display: flex; align-items: center; gap: 6px; padding: 4px 10px; border-radius: 14px; font-size: 0.75rem; font-weight: 700; }
.live::before { content: ''; width: 7px; height: 7px; border-radius: 50%; background: currentcolor; }

/* One document */
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 380px; gap: 16px; align-items: start; }
.columns > .stack { gap: 16px; }
.columns .card:not(.table-card) { padding: 20px; }
.section-title { display: flex; align-items: center; gap: 8px; font-size: 1rem; font-weight: 800; }
.section-title::before { content: ''; width: 4px; height: 16px; border-radius: 2px; background: var(--primary); }
.note { white-space: pre-wrap; }
.facts { display: grid; gap: 10px; }
.facts > div { display: flex; justify-content: space-between; gap: 24px; }
.facts dt { color: var(--text-muted); overflow-wrap: break-word; }
.facts dd { font-weight: 600; text-align: end; }
.totals { padding: 20px; }
.table + .totals { padding-inline-start: max(20px, 100% - 380px); border-top: 1px solid var(--border); }
.payment-row { padding-inline-start: 12px; border-inline-start: 2px solid var(--border); font-size: 0.8125rem; }
.payment-row dd { color: var(--text-muted); }
.total-row { font-size: 1.125rem; }
.total-row :is(dt, dd) { color: var(--text); font-weight: 800; }
.total-row:not(:last-child) { padding-bottom: 10px; border-bottom: 1px solid var(--border); }
.history li { position: relative; padding-inline-start: 24px; }
.history li::before { content: ''; position: absolute; inset: 6px auto auto 0; width: 10px; height: 10px; border-radius: 50%; background: var(--primary); }
.history li:not(:last-child) { padding-bottom: 16px; }
.history li:not(:last-child)::after { content: ''; position: absolute; inset: 20px auto -2px 4px; width: 2px; background: var(--border); }

@media (width >= 760px) {
  .container { padding-inline: 32px; }
}

@media (width < 1000px) {
  .columns { grid-template-columns: minmax(0, 1fr); }
  .account-name { display: none; }
}

@media (width < 760px) {
  .top-bar { flex-wrap: wrap; column-gap: 12px; }
  .brand, .tabs a { flex: 1; }
  .tabs { order: 1; width: 100%; }
}
