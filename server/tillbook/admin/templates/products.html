{% extends "layout.html" %}
{% from "components.html" import notice, state %}
{% from "macros.html" import csrf_field, option, pager, search_field, select_field with context %}
{% set section = 'products' %}

{% block page_title %}{{ t('products.title') }}{% endblock %}

{% block head %}
{{ super() }}
<script type="module" src="{{ get_asset_url('admin/products.js') }}"></script>
{% endblock %}

{% block content %}
<div class="page-heading">
  <h1>{{ t('products.title') }}</h1>
  <p class="muted page-actions">{{ t('products.hint', currency=owner.shop.currency) }}</p>
</div>

<form class="filters" role="search" action="/admin/products" autocomplete="off">
  {{ search_field(parameters.query, t('products.search')) }}
  {% call select_field('status', t('columns.status')) %}
    <option value="">{{ t('products.active') }}</option>
    {{ option('archived', t('products.archived'), parameters.status) }}
  {% endcall %}
  <button class="button button-small button-secondary">{{ t('filters.search') }}</button>
</form>

{% if error_count %}
{{ notice(t('products.notSaved', count=error_count), 'danger') }}
{% elif parameters.saved %}
{{ notice(t('products.saved', count=parameters.saved), 'success', 'checkmark') }}
{% endif %}

{% if products %}
<form id="product-form" class="stack" method="post" action="{{ form_url }}" autocomplete="off" novalidate>
  {{ csrf_field() }}
  <div class="card table-card">
    <table class="table product-table" aria-label="{{ t('products.title') }}">
      <thead>
        <tr>
          <th scope="col" class="name-column">{{ t('products.fields.name') }}</th>
          <th scope="col" class="wide-only">{{ t('columns.code') }}</th>
          <th scope="col" class="wide-only">{{ t('columns.category') }}</th>
          <th scope="col" class="wide-only">{{ t('columns.unit') }}</th>
          {% for name in price_field_names %}
          <th scope="col" class="numeric price-column">{{ t('products.fields.' ~ name) }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for product in products %}{% include "product_row.html" %}{% endfor %}
      </tbody>
    </table>
    {{ pager(links, t('products.shownCount', count=products | length)) }}
  </div>
  <div id="save-bar" class="save-bar">
    <p class="strong flexible">{{ t('products.unsaved') }} <span id="edit-count" class="badge tone-primary" hidden></span></p>
    <a id="discard" class="button button-small button-plain" href="{{ form_url }}">{{ t('products.discard') }}</a>
    <button class="button button-small">{{ t('products.save') }}</button>
  </div>
</form>
{% else %}
<div class="card table-card">
  {% if parameters.is_filtered or links.previous_url %}
  {% call state('search-outline', t('products.noResults.title'), t('products.noResults.message')) %}
    <a class="button button-small button-secondary" href="/admin/products">{{ t('filters.clear') }}</a>
  {% endcall %}
  {% else %}
  {{ state('pricetags-outline', t('products.empty.title'), t('products.empty.message')) }}
  {% endif %}
</div>
{% endif %}
{% endblock %}
