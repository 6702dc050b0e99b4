{% extends "layout.html" %}
{% from "components.html" import icon, state %}
{% from "macros.html" import option, pager, search_field, select_field with context %}
{% from "document_macros.html" import live_status, local_time, status_badge, total, type_tile with context %}
{% set section = 'documents' %}
{% set has_stores = store_names | length > 1 %}

{% block page_title %}{{ t('documents.title') }}{% endblock %}

{% block head %}
{{ super() }}
<script type="module" src="{{ get_asset_url('admin/documents.js') }}"></script>
{% endblock %}

{% block content %}
<div class="page-heading">
  <h1>{{ t('documents.title') }}</h1>
  {{ live_status() }}
  <div id="actions" class="page-actions" data-live>
    {% if parameters.is_filtered and summaries %}
    <a id="clear-filters" class="button button-small button-text" href="/admin/documents">{{ t('filters.clear') }}</a>
    {% endif %}
    {% if summaries %}
    <a id="export" class="button button-small" href="{{ export_url }}">{{ icon('download-outline') }}{{ t('documents.export') }}</a>
    {% endif %}
  </div>
</div>

<form id="filters" class="filters" role="search" action="/admin/documents" autocomplete="off">
  {{ search_field(parameters.query, t('documents.search')) }}
  {% call select_field('type', t('columns.type')) %}
    <option value="">{{ t('filters.allTypes') }}</option>
    {% for type in document_types %}{{ option(type, t('types.' ~ type), parameters.type) }}{% endfor %}
  {% endcall %}
  {% call select_field('status', t('columns.status')) %}
    <option value="">{{ t('filters.anyStatus') }}</option>
    {% for status in statuses %}{{ option(status, t('statuses.' ~ status), parameters.status) }}{% endfor %}
  {% endcall %}
  {% if has_stores %}
  {% call select_field('store', t('columns.store')) %}
    <option value="">{{ t('filters.allStores') }}</option>
    {% for store_id, name in store_names.items() %}{{ option(store_id, name, parameters.store) }}{% endfor %}
  {% endcall %}
  {% endif %}
  {% for name, value in [('start', parameters.start), ('end', parameters.end)] %}
  <label class="input date-field">
    <span class="muted">{{ t('filters.' ~ name) }}</span>
    <input type="date" name="{{ name }}" value="{{ value or '' }}" max="9999-12-31">
  </label>
  {% endfor %}
  <noscript><button class="button button-small button-secondary">{{ t('filters.apply') }}</button></noscript>
</form>

<div id="results" class="card table-card" data-live>
  {% if summaries %}
  <table class="table document-table" aria-label="{{ t('documents.title') }}">
    <thead>
      <tr>
        <th scope="col">{{ t('columns.document') }}</th>
        <th scope="col" class="medium-only">{{ t('columns.contact') }}</th>
        <th scope="col" class="medium-only">{{ t('columns.date') }}</th>
        {% if has_stores %}<th scope="col" class="wide-only">{{ t('columns.store') }}</th>{% endif %}
        <th scope="col" class="wide-only">{{ t('columns.author') }}</th>
        <th scope="col" class="medium-only">{{ t('columns.status') }}</th>
        <th scope="col" class="numeric">{{ t('columns.total') }}</th>
      </tr>
    </thead>
    <tbody>
      {% for summary in summaries %}
      {% set document = summary.document %}
      <tr id="row-{{ document.id }}" class="linked-row">
        <th scope="row">
          <div class="row">
            {{ type_tile(summary) }}
            <div>
              <a id="link-{{ document.id }}" class="row-link" href="/admin/documents/{{ document.id }}">{{ document.number }}</a>
              <p class="caption muted">{{ t('types.' ~ document.type) }}{% if document.source != 'app' %} · {{ t('sources.' ~ document.source) }}{% endif %}</p>
            </div>
          </div>
        </th>
        <td class="medium-only contact-cell">
          {% if summary.contact_name or document.category %}
          <span class="strong truncated">{{ summary.contact_name or document.category }}</span>
          {% elif document.type in ('sale', 'saleReturn', 'order') and not (document.party_id or document.member_id) %}
          <span class="muted">{{ t('documents.walkIn') }}</span>
          {% endif %}
          {% if document.note %}<span class="caption muted truncated">{{ document.note }}</span>{% endif %}
        </td>
        <td class="medium-only single-line">{{ format_date(summary.business_date) }}<p class="caption muted">{{ local_time(document.created_at) }}</p></td>
        {% if has_stores %}<td class="wide-only"><span class="truncated short-text">{{ summary.store_name or '' }}</span></td>{% endif %}
        <td class="wide-only"><span class="truncated short-text">{{ document.created_by_name }}</span></td>
        <td class="medium-only single-line">{{ status_badge(summary) }}</td>
        <td class="numeric">
          {{ total(summary) }}
          {% if summary.status != 'posted' %}<p class="narrow-only">{{ status_badge(summary) }}</p>{% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ pager(links, t('documents.shownCount', count=summaries | length)) }}
  {% elif parameters.is_filtered or links.previous_url %}
  {% call state('search-outline', t('documents.noResults.title'), t('documents.noResults.message')) %}
    <a class="button button-small button-secondary" href="/admin/documents">{{ t('filters.clear') }}</a>
  {% endcall %}
  {% else %}
  {{ state('receipt-outline', t('documents.empty.title'), t('documents.empty.message')) }}
  {% endif %}
</div>
{% endblock %}
