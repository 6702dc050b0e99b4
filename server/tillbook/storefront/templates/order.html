{% extends "subpage.html" %}
{% from "components.html" import icon, state %}
{% set icon_name, tone = {
  'pending': ('checkmark', 'success'),
  'accepted': ('cube-outline', 'info'),
  'fulfilled': ('bag-check-outline', 'success'),
  'cancelled': ('close', 'danger'),
}[order.status] %}
{% set steps = ['pending', 'accepted', 'fulfilled'] %}

{% block head %}{{ super() }}<meta name="robots" content="noindex">{% endblock %}

{% block heading %}{{ t('order.title') }}{% endblock %}

{% block content %}
<div id="order-status" class="stack order-status" aria-live="polite" data-region>
  {{ state(icon_name, t('order.' ~ order.status ~ '.title'), t('order.' ~ order.status ~ '.message', shop=shop.name), tone) }}
  {% if order.status in steps %}
  <ol class="card progress"{{ ' data-polling' if is_open }}>
    {% for step in steps %}
    {% set is_reached = loop.index0 <= steps.index(order.status) %}
    <li class="{{ 'reached' if is_reached else 'muted' }}"{% if step == order.status %} aria-current="step"{% endif %}>
      <span class="progress-marker">{{ icon('checkmark') if is_reached }}</span>
      {{ t('order.' ~ step ~ '.step') }}
    </li>
    {% endfor %}
  </ol>
  {% endif %}
</div>

<section class="card stack">
  <div>
    <h2 class="heading">{{ order.number }}</h2>
    <p class="caption muted">{{ format_datetime(local_creation_time) }}</p>
  </div>
  <ul class="stack">
    {% for line in lines %}
    <li>
      <p class="total">
        <span><span class="muted">{{ line.unit_count }} ×</span> {{ line.name }}</span>
        <span class="amount">{{ format_money(line.line_total, currency) }}</span>
      </p>
      <p class="caption muted">{{ format_money(line.unit_price, currency) }} / {{ format_unit(line.unit) }}</p>
    </li>
    {% endfor %}
  </ul>
  <div class="order-total">
    <p class="total"><span class="heading">{{ t('totalBeforeTax' if tax_note == 'added' else 'total') }}</span><span class="amount title">{{ format_money(lines | sum(attribute='line_total'), currency) }}</span></p>
    {% if tax_note %}<p class="caption muted">{{ t('tax.' ~ tax_note) }}</p>{% endif %}
  </div>
</section>

<dl class="card stack">
  <div><dt class="label">{{ t('form.name') }}</dt><dd>{{ order.contact_name }}</dd></div>
  <div><dt class="label">{{ t('form.phone') }}</dt><dd>{{ order.contact_phone }}</dd></div>
  {% if order.note %}<div><dt class="label">{{ t('order.note') }}</dt><dd class="multiline">{{ order.note }}</dd></div>{% endif %}
</dl>

<section class="card stack">
  <div>
    <h2 class="heading">{{ t('order.link.title') }}</h2>
    <p class="caption muted">{{ t('order.link.message') }}</p>
  </div>
  <p id="order-url" class="order-url caption">{{ order_url }}</p>
  <button id="copy-link" class="button button-secondary button-small" data-copied-label="{{ t('order.link.copied') }}" aria-live="polite" hidden>{{ icon('link-outline') }}{{ t('order.link.copy') }}</button>
</section>

<a class="button" href="{{ base_path }}">{{ t('order.continue') }}</a>
{% endblock %}
