{% from "components.html" import icon %}

{% set appearances = {
  'sale': ('receipt-outline', 'primary'),
  'purchase': ('download-outline', 'success'),
  'saleReturn': ('arrow-undo-outline', 'danger'),
  'purchaseReturn': ('arrow-redo-outline', 'danger'),
  'order': ('bag-handle-outline', 'info'),
  'stocktake': ('clipboard-outline', 'warning'),
  'stockTransfer': ('git-compare-outline', 'warning'),
  'writeOff': ('trash-bin-outline', 'warning'),
  'receipt': ('cash-outline', 'success'),
  'payment': ('card-outline', 'info'),
  'expense': ('trending-down-outline', 'danger'),
  'income': ('trending-up-outline', 'success'),
  'transfer': ('swap-horizontal-outline', 'info'),
  'topUp': ('wallet-outline', 'success'),
  'cashCount': ('calculator-outline', 'warning'),
} %}
{% set status_tones = {'posted': 'neutral', 'void': 'danger', 'originalVoid': 'danger', 'cancelled': 'warning'} %}

{% macro money(amount) %}{{ format_money(amount, owner.shop.currency) }}{% endmacro %}

{% macro type_tile(summary) %}
{% set icon_name, tone = appearances[summary.document.type] %}
<span class="tile tone-{{ tone if summary.status == 'posted' else 'neutral' }}">{{ icon(icon_name) }}</span>
{% endmacro %}

{% macro status_badge(summary) %}
<span class="badge tone-{{ status_tones[summary.status] }}">{{ t('statuses.' ~ summary.status) }}</span>
{% endmacro %}

{% macro total(summary) %}
{% if not summary.has_amounts %}
<span class="muted">{{ t('documents.itemCount', count=summary.document.lines | length) }}</span>
{% elif summary.status == 'posted' %}
<span class="amount">{{ money(summary.document.total) }}</span>
{% else %}
<s class="amount muted">{{ money(summary.document.total) }}</s>
{% endif %}
{% endmacro %}

{# documents.js rewrites the text in the browser's time zone, which the server does not know. #}
{% macro local_time(timestamp, has_date=false) -%}
{% set text = format_utc_time(timestamp) %}
<time datetime="{{ text }}"{% if has_date %} data-has-date{% endif %}>{% if has_date %}{{ text[:10] }} {% endif %}{{ text[11:16] }} UTC</time>
{%- endmacro %}

{% macro live_status() %}
<p id="live-status" role="status">
  <span class="live tone-success" data-state="live" hidden>{{ t('live.connected') }}</span>
  <span class="live tone-warning" data-state="offline" hidden>{{ t('live.reconnecting') }}</span>
</p>
{% endmacro %}
