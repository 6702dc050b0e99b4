{% from "components.html" import icon %}

{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{% macro search_field(value, label) %}
<div class="search">
  {{ icon('search-outline') }}
  <input class="input" type="search" name="query" value="{{ value }}" maxlength="100" autocomplete="off" placeholder="{{ label }}" aria-label="{{ label }}">
</div>
{% endmacro %}

{# The body of the `call` block holds the options. #}
{% macro select_field(name, label) %}
<div class="select">
  <select class="input" name="{{ name }}" aria-label="{{ label }}">{{ caller() }}</select>
  {{ icon('chevron-down') }}
</div>
{% endmacro %}

{% macro option(value, label, selected_value) %}
<option value="{{ value }}"{% if value == selected_value %} selected{% endif %}>{{ label }}</option>
{% endmacro %}

{% macro pager(links, summary) %}
<div class="pager">
  <p class="caption muted flexible">{{ summary }}</p>
  {% if links.previous_url or links.next_url %}
  <nav class="row" aria-label="{{ t('paging.label') }}">
    {% if links.previous_url %}
    <a id="previous-page" class="button button-small button-plain" rel="prev" href="{{ links.previous_url }}">{{ icon('chevron-back') }}{{ t('paging.previous') }}</a>
    {% endif %}
    {% if links.next_url %}
    <a id="next-page" class="button button-small button-plain" rel="next" href="{{ links.next_url }}">{{ t('paging.next') }}{{ icon('chevron-forward') }}</a>
    {% endif %}
  </nav>
  {% endif %}
</div>
{% endmacro %}
