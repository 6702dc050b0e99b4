{# Further keyword arguments become attributes of the input. #}
{% macro cell_input(name) %}
{% set field = rows[product.id].fields[name] %}
{% set input_name = name ~ '.' ~ product.id %}
<input class="input cell-input" name="{{ input_name }}" value="{{ field.text }}"
  aria-label="{{ t('products.fieldLabel', field=t('products.fields.' ~ name), product=product.name) }}"
  {%- if field.error_code %} aria-invalid="true" aria-describedby="error.{{ input_name }}"{% endif %}{{ kwargs | xmlattr }}>
<input type="hidden" name="original.{{ input_name }}" value="{{ field.original_text }}">
{% if field.error_code %}
<p id="error.{{ input_name }}" class="caption field-error">{{ t('products.errors.' ~ field.error_code, amount=format_money(max_amount, owner.shop.currency), length=max_name_length) }}</p>
{% endif %}
{% endmacro %}

<tr>
  <td>
    <div class="row">
      {% if product.image_file_name in uploaded_images %}
      <img class="tile" src="/admin/images/{{ product.image_file_name }}" alt="" loading="lazy">
      {% else %}
      <span class="tile tone-primary" aria-hidden="true">{{ product.name.split()[:2] | map('first') | join | upper }}</span>
      {% endif %}
      <div class="flexible">{{ cell_input('name') }}</div>
    </div>
  </td>
  <td class="wide-only muted"><span class="truncated short-text product-code">{{ product.barcode or product.sku or '' }}</span></td>
  <td class="wide-only muted"><span class="truncated short-text">{{ category_names.get(product.category_id, '') }}</span></td>
  <td class="wide-only muted"><span class="truncated short-text">{{ format_unit(product.unit) }}</span></td>
  {% for name in price_field_names %}
  <td class="numeric price-column">
    <span class="label narrow-only" aria-hidden="true">{{ t('products.fields.' ~ name) }}</span>
    {{ cell_input(name, inputmode='decimal', placeholder='—') }}
  </td>
  {% endfor %}
</tr>
