{% from "components.html" import icon %}

{% macro picture(product) %}
{% if product.image_file_name in uploaded_images %}
<img class="picture" src="{{ base_path }}/products/{{ product.id }}/{{ product.image_file_name }}" alt="" width="256" height="256" loading="lazy">
{% else %}
{% set tones = ['primary', 'success', 'info', 'warning'] %}
<span class="picture initials tone-{{ tones[product.id.int % tones | length] }}" aria-hidden="true">{{ product.name.split()[:2] | map('first') | join | upper }}</span>
{% endif %}
{% endmacro %}

{# The form that sets a product's count. The body of the `call` block holds its controls. #}
{% macro line_form(product, source, query_string='') %}
<form method="post" action="{{ base_path }}/cart/lines{{ query_string }}" data-cart-line>
  <input type="hidden" name="product_id" value="{{ product.id }}">
  <input type="hidden" name="source" value="{{ source }}">
  {{ caller() }}
</form>
{% endmacro %}

{% macro stepper(product, unit_count) %}
<div class="stepper">
  {# Enter presses a form's first button, which must not step the typed count. #}
  <button hidden></button>
  <button id="fewer-{{ product.id }}" name="step" value="-1" aria-label="{{ t('stepper.remove' if unit_count == 1 else 'stepper.fewer', name=product.name) }}">{{ icon('trash-outline' if unit_count == 1 else 'remove') }}</button>
  <input id="count-{{ product.id }}" name="unit_count" type="number" inputmode="numeric" min="0" max="9999" value="{{ unit_count }}" aria-label="{{ t('stepper.quantity', name=product.name) }}">
  <button id="more-{{ product.id }}" name="step" value="1" aria-label="{{ t('stepper.more', name=product.name) }}">{{ icon('add') }}</button>
</div>
{% endmacro %}

{# storefront.js shows this when a request fails. #}
{% macro connection_error() %}
<p id="connection-error" class="notice tone-danger" role="alert" hidden>{{ icon('cloud-offline-outline') }}<span>{{ t('connectionError') }}</span></p>
{% endmacro %}
