{% extends "subpage.html" %}
{% from "components.html" import field, notice, state %}
{% from "product_parts.html" import connection_error, line_form, picture, stepper with context %}

{% macro get_error(name) %}{{ t('form.errors.' ~ name) if name in invalid_fields }}{% endmacro %}

{% block heading %}{{ t('cart.title') }}{% endblock %}

{% block content %}
<div id="cart" class="stack" data-region>
  {% if refusal and refusal != 'invalidFields' %}{{ notice(t('refusals.' ~ refusal), 'warning') }}{% endif %}
  {% if quote.unlisted_count %}{{ notice(t('cart.unlisted', count=quote.unlisted_count)) }}{% endif %}
  {% if quote.lines %}
  <ul class="card cart-lines">
    {% for line in quote.lines %}
    {% set product = line.product %}
    <li id="product-{{ product.id }}" class="cart-line{{ ' sold-out' if product.is_sold_out }}">
      {{ picture(product) }}
      <div class="flexible">
        <div class="total">
          <h2 class="strong">{{ product.name }}</h2>
          {% if not product.is_sold_out %}<span class="amount">{{ format_money(product.price * line.unit_count, currency) }}</span>{% endif %}
        </div>
        {% if product.price != line.seen_price and not product.is_sold_out %}
        <p class="badge tone-warning">{{ t('cart.priceChanged', price=format_money(line.seen_price, currency)) }}</p>
        {% endif %}
        {% call line_form(product, 'cart') %}
        {% if product.is_sold_out %}
        <p class="badge tone-danger">{{ t('soldOut') }}</p>
        <button class="button button-secondary button-small" aria-label="{{ t('stepper.remove', name=product.name) }}">{{ t('cart.remove') }}</button>
        {% else %}
        <p class="caption muted">{{ format_money(product.price, currency) }} / {{ format_unit(product.unit) }}</p>
        {{ stepper(product, line.unit_count) }}
        {% endif %}
        {% endcall %}
      </div>
    </li>
    {% endfor %}
  </ul>
  <section class="card">
    <p class="total" aria-live="polite"><span class="heading">{{ t('totalBeforeTax' if quote.tax_note == 'added' else 'total') }}</span><span class="amount title">{{ format_money(quote.total, currency) }}</span></p>
    <p class="caption muted">{{ t('tax.' ~ quote.tax_note) if quote.tax_note }} {{ t('cart.payment') }}</p>
  </section>
  {% else %}
  {% call state('cart-outline', t('cart.empty.title'), t('cart.empty.message')) %}
  <a class="button" href="{{ base_path }}">{{ t('cart.empty.action') }}</a>
  {% endcall %}
  {% endif %}
</div>

{% if quote.order_lines %}
{# Outside every region, so that a change to the cart keeps what was typed. #}
<form id="order-form" class="stack order-form" method="post" action="{{ base_path }}/cart">
  <h2 class="heading section-title">{{ t('form.title') }}</h2>
  {% set first_invalid_field = invalid_fields[0] if refusal == 'invalidFields' else none %}
  {{ field('name', t('form.name'), form.name, get_error('name'), required='', maxlength=60, autocomplete='name', enterkeyhint='next', autofocus='' if first_invalid_field == 'name' else none) }}
  {{ field('phone', t('form.phone'), form.phone, get_error('phone'), t('form.phoneHint'), type='tel', required='', maxlength=30, autocomplete='tel', enterkeyhint='next', autofocus='' if first_invalid_field == 'phone' else none) }}
  {{ field('note', t('form.note'), form.note, get_error('note'), is_multiline=true, rows=3, maxlength=500, placeholder=t('form.notePlaceholder'), autofocus='' if first_invalid_field == 'note' else none) }}
</form>
{% endif %}
{% endblock %}

{% block footer %}
<aside class="dock" aria-label="{{ t('form.submit') }}">
  {{ connection_error() }}
  <div id="order-terms" class="stack" data-region>
    {% if quote.order_lines %}
    <input type="hidden" form="order-form" name="cart_id" value="{{ cart.id }}">
    <input type="hidden" form="order-form" name="quote_digest" value="{{ quote.digest }}">
    <button id="submit-order" class="button dock-button" form="order-form">
      <span class="flexible">{{ t('form.submit') }}</span>
      <span class="amount">{{ format_money(quote.total, currency) }}{{ ' ' ~ t('plusTax') if quote.tax_note == 'added' }}</span>
    </button>
    {% endif %}
  </div>
</aside>
{% endblock %}
