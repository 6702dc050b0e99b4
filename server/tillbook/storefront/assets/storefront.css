/* Keeps a focused field or a linked product clear of the categories and the dock. */
html { scroll-padding-block: 80px 104px; }
body:has(.listing) { --container-width: 1040px; }

.shop-header { display: flex; flex-direction: column; gap: 16px; padding-block: 20px 16px; }
.shop-name { font-size: 1.5rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.02em; }
.shop-address { display: flex; gap: 4px; margin-top: 4px; }
.shop-address .icon { width: 16px; height: 18px; }
.search { position: relative; color: var(--text-muted); }
.search .icon { position: absolute; top: 14px; left: 14px; }
.search .input { padding-left: 42px; border-color: transparent; }
.credit { padding: 0 16px 24px; text-align: center; }

/* Listing */
.listing { padding-top: 0; }
.listing > :first-child:not(.categories) { margin-top: 16px; }
.categories {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  gap: 8px;
  margin: 0 -16px -12px;
  padding: 12px 16px;
  overflow-x: auto;
  background: var(--background);
  scrollbar-width: none;
}
/* A mouse cannot swipe. */
@media (pointer: fine) { .categories { scrollbar-width: thin; } }
.products { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(8.5rem, 18%), 1fr)); gap: 12px; }
.product { display: flex; flex-direction: column; gap: 4px; padding: 8px; }
.product > :is(h2, p) { padding-inline: 4px; }
.product h2 { margin-top: 4px; line-height: 1.3; }
.product-price { margin-block: auto 4px; }
.product-price .amount { font-size: 1rem; font-weight: 800; white-space: normal; }
.product-price .long { font-size: 0.8125rem; letter-spacing: -0.03em; }
.product-unit { display: inline-block; }
.product .button { width: 100%; gap: 4px; }
.picture { width: 100%; height: auto; aspect-ratio: 1; border-radius: var(--radius-tile); }
img.picture { background: var(--surface-raised); object-fit: cover; }
.initials { display: grid; place-items: center; font-size: 2.125rem; font-weight: 800; }
.sold-out img { opacity: 0.45; filter: grayscale(1); }
.sold-out h2 { color: var(--text-muted); }
.sold-out-label { display: grid; place-items: center; min-height: 44px; border-radius: var(--radius-input); font-size: 0.875rem; font-weight: 700; }
#next-page { align-self: center; margin-top: 4px; }

.stepper { display: flex; border-radius: var(--radius-input); background: var(--surface-raised); }
.product .stepper { background: var(--button-background); color: var(--on-accent); }
.product .stepper :focus-visible { outline-color: var(--on-accent); outline-offset: -4px; }
.stepper button { display: grid; flex: 0 1 44px; place-items: center; width: 44px; height: 44px; border-radius: var(--radius-input); }
.stepper input { flex: 1 0 auto; width: 2.75rem; padding: 0; border: 0; background: none; font-size: 1rem; font-weight: 800; text-align: center; appearance: textfield; }
.stepper input::-webkit-inner-spin-button { appearance: none; }

/* The bar at the foot of the screen */
.dock {
  position: sticky;
  bottom: 0;
  z-index: 1;
  padding: 12px max(16px, 50% - 304px) max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}
.dock:not(:has(.button, .notice:not([hidden]))) { display: none; }
.dock > .notice { margin-bottom: 12px; }
.dock-button { flex-wrap: wrap; justify-content: flex-start; gap: 0 10px; text-align: start; }
.dock-button .flexible { flex-basis: auto; }
.dock-button .amount { font-size: 1.125rem; font-weight: 800; white-space: normal; }
.dock-count { margin-left: 4px; color: var(--on-accent-muted); font-size: 0.8125rem; font-weight: 500; white-space: nowrap; }

/* Cart */
.cart-lines { padding-block: 4px; }
.cart-line { display: flex; align-items: flex-start; gap: 12px; padding-block: 12px; }
.cart-line + .cart-line { border-top: 1px solid var(--border); }
.cart-line .picture { flex: none; width: min(72px, 16vw); font-size: 1.25rem; }
.cart-line form { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 8px; margin-top: 6px; }
.cart-line form > :last-child { margin-left: auto; }
.cart-line .total + .badge { margin-top: 4px; }
/* An amount that would squeeze its label moves to a line of its own. */
.total { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 12px; }
.total > :first-child { flex: 1 1 7rem; }
.total > .amount { margin-left: auto; }
.total + .caption { margin-top: 4px; }
.section-title { display: flex; align-items: center; gap: 8px; margin-top: 12px; }
.section-title::before { content: ''; width: 4px; height: 18px; border-radius: 2px; background: var(--primary); }
body:not(:has(#submit-order)) .order-form { display: none; }

/* Order */
.order-status .state { padding-block: 12px 8px; }
.progress { display: flex; padding-inline: 0; font-size: 0.8125rem; font-weight: 600; }
.progress li { position: relative; display: flex; flex: 1; flex-direction: column; align-items: center; gap: 6px; }
.progress li + li::before { content: ''; position: absolute; top: 13px; right: calc(50% + 20px); width: calc(100% - 40px); height: 2px; background: var(--border); }
.progress li.reached::before { background: var(--primary); }
.progress-marker { display: grid; place-items: center; width: 28px; height: 28px; border: 2px solid var(--border); border-radius: 50%; }
.reached .progress-marker { border: 0; background: var(--button-background); color: var(--on-accent); }
.progress-marker .icon { width: 18px; height: 18px; }
.order-total { padding-top: 12px; border-top: 1px dashed var(--border); }
.order-url { padding: 10px 12px; border-radius: var(--radius-input); background: var(--surface-raised); user-select: all; }
.multiline { white-space: pre-line; }
