{# `name` is the id of a symbol in assets/icons.svg. #}
{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ get_asset_url('web/icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{# An empty, error or result state. The body of a `call` block holds its actions. #}
{% macro state(icon_name, title, message, tone='primary', heading='h2') %}
<section class="state">
  <span class="state-icon tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <{{ heading }} class="title">{{ title }}</{{ heading }}>
  <p class="muted">{{ message }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</section>
{% endmacro %}

{% macro notice(message, tone='info', icon_name='alert-circle-outline') %}
<p class="notice tone-{{ tone }}" role="{{ 'alert' if tone in ('danger', 'warning') else 'status' }}">{{ icon(icon_name) }}<span>{{ message }}</span></p>
{% endmacro %}

{# Further keyword arguments become attributes of the control, such as `type='tel'`. #}
{% macro field(name, label, value='', error=none, hint=none, is_multiline=false) %}
{% set attributes = dict(kwargs, id=name, name=name, **{
  'class': 'input',
  'aria-invalid': 'true' if error else none,
  'aria-describedby': name ~ '-message' if error or hint else none,
}) %}
<div class="field">
  <label class="label" for="{{ name }}">{{ label }}</label>
  {% if is_multiline %}
  <textarea{{ attributes | xmlattr }}>{{ value }}</textarea>
  {% else %}
  <input{{ attributes | xmlattr }} value="{{ value }}">
  {% endif %}
  {% if error or hint %}
  <p id="{{ name }}-message" class="caption {{ 'field-error' if error else 'muted' }}">{{ error or hint }}</p>
  {% endif %}
</div>
{% endmacro %}
