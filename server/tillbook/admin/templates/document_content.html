{% from "document_macros.html" import money with context %}
{% macro amount_row(label, amount, class_name=none) %}
<div{{ {'class': class_name} | xmlattr }}><dt>{{ label }}</dt><dd class="amount">{{ money(amount) }}</dd></div>
{% endmacro %}

<section class="card table-card" aria-label="{{ t('detail.content') }}">
  {% if document.lines %}
  <table class="table line-table">
    <thead>
      <tr>
        <th scope="col">{{ t('columns.item') }}</th>
        <th scope="col" class="numeric">{{ t('columns.counted' if document.type == 'stocktake' else 'columns.quantity') }}</th>
        {% if summary.has_amounts %}
        <th scope="col" class="numeric medium-only">{{ t('columns.price') }}</th>
        <th scope="col" class="numeric">{{ t('columns.amount') }}</th>
        {% endif %}
      </tr>
    </thead>
    <tbody>
      {% for line in document.lines %}
      <tr>
        <th scope="row" class="strong">{{ line.name }}</th>
        <td class="numeric">{{ format_quantity(line.quantity) }} <span class="muted">{{ format_unit(line.unit, line.quantity) }}</span></td>
        {% if summary.has_amounts %}
        <td class="numeric medium-only single-line">{{ money(line.unit_price) }}</td>
        <td class="numeric amount">{{ money(line.line_total) }}</td>
        {% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% endif %}

  {% if summary.has_amounts %}
  <dl class="facts totals">
    {% if document.lines and (document.discount or document.tax) %}
    {{ amount_row(t('columns.subtotal'), document.subtotal) }}
    {% if document.discount %}{{ amount_row(t('columns.discount'), -document.discount) }}{% endif %}
    {% if document.tax %}{{ amount_row(t('detail.taxIncluded' if document.is_tax_inclusive else 'columns.tax'), document.tax) }}{% endif %}
    {% endif %}
    {% if document.type == 'cashCount' %}
    {% if document.cash_amount is not none %}{{ amount_row(t('columns.counted'), document.cash_amount) }}{% endif %}
    {{ amount_row(t('detail.difference'), document.total, 'total-row') }}
    {% else %}
    {{ amount_row(t('columns.total'), document.total, 'total-row') }}
    {% endif %}
    {% if document.lines and document.type != 'order' %}
    {{ amount_row(t('detail.refunded' if document.type.endswith('Return') else 'columns.paid'), document.paid) }}
    {% endif %}
    {% for payment in document.payments %}
    {% set account_name = detail.names_by_id.get(payment.fund_account_id, t('detail.account')) %}
    {{ amount_row(account_name if payment.fund_account_id else t('detail.storedValue'), payment.amount, 'payment-row') }}
    {% endfor %}
  </dl>
  {% endif %}
</section>
