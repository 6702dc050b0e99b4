{% from "document_macros.html" import local_time, status_badge, total, type_tile with context %}
{% macro fact(label, value) %}
{% if value %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endif %}
{% endmacro %}
{% macro history_entry(label, entry) %}
<li>
  <p class="strong">{{ label }}</p>
  <p class="caption muted">{{ local_time(entry.created_at, has_date=true) }}</p>
</li>
{% endmacro %}
{% set names = detail.names_by_id %}

<section class="card stack">
  <h2 class="section-title">{{ t('detail.details') }}</h2>
  <dl class="facts">
    {{ fact(t('detail.supplier' if document.party_kind == 'supplier' else 'detail.customer'), names.get(document.party_id) or document.contact_name) }}
    {{ fact(t('detail.phone'), document.contact_phone) }}
    {{ fact(t('detail.member'), names.get(document.member_id)) }}
    {{ fact(t('detail.reason' if document.type == 'writeOff' else 'columns.category'), document.category) }}
    {{ fact(t('columns.date'), format_date(summary.business_date)) }}
    {{ fact(t('columns.store'), summary.store_name) }}
    {{ fact(t('detail.destination'), names.get(document.destination_id)) }}
  </dl>
</section>

{% if detail.related_summaries %}
<section class="card stack">
  <h2 class="section-title">{{ t('detail.related') }}</h2>
  <ul class="stack">
    {% for related in detail.related_summaries %}
    <li class="row linked-row">
      {{ type_tile(related) }}
      <div class="flexible">
        <a id="link-{{ related.document.id }}" class="row-link" href="/admin/documents/{{ related.document.id }}">{{ related.document.number }}</a>
        <p class="caption muted">
          {% if related.document.replaced_document_id == document.id %}{{ t('detail.replacement') }}
          {% elif related.document.id == document.replaced_document_id %}{{ t('detail.replaced') }}
          {% else %}{{ t('types.' ~ related.document.type) }}{% endif %}
        </p>
      </div>
      <div class="numeric">
        {{ total(related) }}
        {% if related.status != 'posted' %}<p>{{ status_badge(related) }}</p>{% endif %}
      </div>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}

<section class="card stack">
  <h2 class="section-title">{{ t('detail.history') }}</h2>
  <ol class="history">
    {{ history_entry(t('detail.events.create', name=document.created_by_name) if document.created_by_name else t('sources.online'), document) }}
    {% for event in detail.events %}
    {{ history_entry(t('detail.events.' ~ event.type, name=event.created_by_name), event) }}
    {% endfor %}
  </ol>
</section>
