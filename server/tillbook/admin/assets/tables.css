/* Filters, tables and paging. */

.filters { display: flex; flex-wrap: wrap; gap: 8px; }
.filters .input { min-height: 44px; padding-block: 0; font-size: 0.875rem; }
.search, .select { position: relative; display: flex; align-items: center; }
:is(.search, .select) .icon { position: absolute; width: 18px; color: var(--text-muted); pointer-events: none; }
.search { flex: 20 1 220px; }
.search .icon { inset-inline-start: 14px; }
.search .input { padding-inline-start: 40px; }
.select { flex: 1 1 150px; min-width: 0; }
.select .icon { inset-inline-end: 12px; }
.select .input { padding-inline-end: 34px; appearance: none; text-overflow: ellipsis; cursor: pointer; }
.date-field { display: flex; flex: 1 1 auto; align-items: center; gap: 8px; width: auto; white-space: nowrap; }
.date-field input { flex: 1; align-self: stretch; padding: 0; border: 0; outline: 0; background: none; }
.date-field:focus-within { outline: 2px solid var(--primary); outline-offset: -1px; }

/* `clip` rounds the corners without becoming the scroll container of the sticky headings. */
.table-card { padding: 0; overflow: clip; }
.table-card .state { padding: 80px 16px; }
.table { width: 100%; border-spacing: 0; font-size: 0.875rem; }
.table :is(th, td) { padding: 10px 12px; font-weight: 500; text-align: start; }
.table :is(th, td):first-child { padding-inline-start: 20px; }
.table :is(th, td):last-child { padding-inline-end: 20px; }
.table :is(.strong, .amount) { font-size: inherit; font-weight: 600; }
.table thead th { position: sticky; top: 0; z-index: 1; padding-block: 13px; border-bottom: 1px solid var(--border); background: var(--surface); color: var(--text-muted); font-size: 0.6875rem; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; white-space: nowrap; }
.table tbody tr + tr > * { border-top: 1px solid var(--border); }
.numeric, .table .numeric { font-variant-numeric: tabular-nums; text-align: end; }
.single-line, .document-table .numeric { white-space: nowrap; }
.short-text { max-width: 150px; }
/* With no width of its own, the cell takes what the others leave and truncates its text. */
.contact-cell { width: 30%; max-width: 0; }
.line-table tbody :is(th, td) { padding-block: 14px; }
.pager { display: flex; align-items: center; gap: 12px; min-height: 52px; padding: 12px 20px; border-top: 1px solid var(--border); }

.linked-row { position: relative; }
.row-link { color: inherit; font-weight: 600; text-decoration: none; }
.row-link::after { content: ''; position: absolute; inset: 0; }
.linked-row:hover .row-link { color: var(--primary); }
tr.linked-row:hover { background: var(--background); }
.is-new { animation: highlight 4s ease-out; }

@keyframes highlight {
  0%, 50% { background: var(--primary-tint); }
}

/* Products */
.product-table tbody td { padding-block: 8px; }
.product-table .name-column { width: 32%; }
.product-table .price-column { width: 150px; padding-inline: 4px; }
.product-table th.price-column { padding-inline-end: 16px; }
.product-table th.price-column:last-child { padding-inline-end: 32px; }
.product-table tr:has(.field-error) .price-column { vertical-align: top; }
.product-table tr:has(.field-error) td:not(.price-column) { padding-top: 8px; vertical-align: top; line-height: 44px; }
.product-table tr:has(.field-error) .row { align-items: start; }
.product-table .field-error { margin-top: 4px; line-height: 1.3; }
.product-code { font-variant-numeric: tabular-nums; }
.cell-input { display: block; min-height: 44px; padding: 0 11px; font-size: inherit; font-weight: 600; line-height: 1.4; text-align: inherit; text-overflow: ellipsis; }
.cell-input:not(.price-column *, :focus, tr:hover *, .is-edited, [aria-invalid]) { border-color: transparent; }
.cell-input.is-edited:not([aria-invalid]) { border-color: var(--primary); background: var(--primary-tint); }
.cell-input[aria-invalid] { background: var(--danger-tint); }
.save-bar { position: sticky; bottom: 20px; z-index: 2; display: flex; flex-wrap: wrap; align-items: center; align-self: center; justify-content: end; gap: 8px; width: min(100%, 620px); padding: 10px 10px 10px 20px; border: 1px solid var(--primary); border-radius: var(--radius-card); background: var(--surface); box-shadow: var(--shadow); }
.save-bar p { flex-basis: 160px; }

@media (width < 1100px) {
  .wide-only { display: none; }
}

@media (width >= 760px) {
  .narrow-only { display: none; }
  .row-link { white-space: nowrap; }
}

@media (width < 760px) {
  .medium-only, .product-table thead { display: none; }
  .filters .input, .cell-input { font-size: 1rem; }
  .product-table tr { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 8px; padding: 12px; }
  .product-table tr + tr { border-top: 1px solid var(--border); }
  .table.product-table tbody tr td { width: auto; padding: 0; border: 0; }
  .product-table td:first-child { grid-column: 1 / -1; }
  .product-table td.price-column { display: flex; flex-direction: column; gap: 4px; }
  .product-table .label { overflow: hidden; letter-spacing: 0; text-align: start; text-overflow: ellipsis; text-transform: none; white-space: nowrap; }
}
