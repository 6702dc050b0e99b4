{% extends "layout.html" %}
{% from "components.html" import icon %}
{% from "document_macros.html" import live_status, local_time, status_badge, total, type_tile with context %}
{% set section = 'documents' %}
{% set summary = detail.summary %}
{% set document = summary.document %}

{% block page_title %}{{ document.number }}{% endblock %}

{% block head %}
{{ super() }}
<script type="module" src="{{ get_asset_url('admin/documents.js') }}"></script>
{% endblock %}

{% block content %}
<div class="row">
  <a class="back-link" href="/admin/documents">{{ icon('chevron-back') }}{{ t('documents.title') }}</a>
  <div class="page-actions">{{ live_status() }}</div>
</div>

<div id="document" class="stack" data-live>
  <div class="page-heading">
    {{ type_tile(summary) }}
    <div>
      <h1>{{ document.number }}</h1>
      <p class="muted">{{ t('types.' ~ document.type) }}{% if document.source != 'app' %} · {{ t('sources.' ~ document.source) }}{% endif %} · {{ format_date(summary.business_date) }}</p>
    </div>
    {{ status_badge(summary) }}
    <p class="page-actions {{ 'display' if summary.has_amounts else 'title' }}">{{ total(summary) }}</p>
  </div>

  {% if detail.void_event %}
  <div class="notice tone-danger">
    {{ icon('ban-outline') }}
    <div>
      <p>{{ t('detail.voidedBy.' ~ summary.status, name=detail.void_event.created_by_name) }} · {{ local_time(detail.void_event.created_at, has_date=true) }}</p>
      {% if detail.void_event.reason %}<p class="caption">{{ t('detail.voidReason', reason=detail.void_event.reason) }}</p>{% endif %}
      <p class="caption">{{ t('detail.noEffect') }}</p>
    </div>
  </div>
  {% endif %}

  <div class="columns">
    <div class="stack">
      {% include "document_content.html" %}
      {% if document.note %}
      <section class="card stack">
        <h2 class="section-title">{{ t('columns.note') }}</h2>
        <p class="note">{{ document.note }}</p>
      </section>
      {% endif %}
    </div>
    <div class="stack">
      {% include "document_facts.html" %}
    </div>
  </div>
</div>
{% endblock %}
