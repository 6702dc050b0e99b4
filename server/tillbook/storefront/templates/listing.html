{% extends "layout.html" %}
{% from "components.html" import icon, notice, state %}
{% from "product_parts.html" import connection_error, line_form, picture, stepper with context %}

{% block search %}
{% if storefront.product_count %}
<form class="search" role="search" action="{{ base_path }}">
  {{ icon('search-outline') }}
  <input class="input" type="search" name="search" value="{{ listing_filter.search }}" maxlength="60" enterkeyhint="search" placeholder="{{ t('listing.search') }}" aria-label="{{ t('listing.search') }}">
</form>
{% endif %}
{% endblock %}

{% block main_class %}listing{% endblock %}

{% block content %}
{% if storefront.category_names %}
<nav class="categories" aria-label="{{ t('listing.categories') }}">
  {% for name in [''] + storefront.category_names %}
  <a class="chip" href="{{ base_path }}{{ listing_filter.build_query_string(category=name, after='') }}"{% if name == listing_filter.category %} aria-current="page"{% endif %}>{{ name or t('listing.all') }}</a>
  {% endfor %}
</nav>
{% endif %}

{% if not storefront.product_count %}
{{ state('cube-outline', t('empty.title'), t('empty.message', shop=shop.name)) }}
{% elif not page.products %}
{% call state('search-outline', t('noResults.title'), t('noResults.message')) %}
<a class="button button-secondary" href="{{ base_path }}">{{ t('noResults.action') }}</a>
{% endcall %}
{% else %}
{% if tax_note %}<p class="caption muted">{{ t('listing.tax.' ~ tax_note) }}</p>{% endif %}
<ul id="products" class="products">
  {% for product in page.products %}
  {% set price = format_money(product.price, currency) %}
  {% set line = cart.lines_by_product_id.get(product.id) %}
  <li id="product-{{ product.id }}" class="card product{{ ' sold-out' if product.is_sold_out }}">
    {{ picture(product) }}
    <h2 class="strong">{{ product.name }}</h2>
    <p id="price-{{ product.id }}" class="product-price" data-region><span class="amount{{ ' long' if price | length > 12 }}">{{ price }}</span> <span class="caption muted product-unit">/ {{ format_unit(product.unit) }}</span></p>
    <div id="control-{{ product.id }}" data-region>
      {% if product.is_sold_out %}
      <p class="sold-out-label tone-neutral">{{ t('soldOut') }}</p>
      {% else %}
      {% call line_form(product, 'listing', listing_filter.build_query_string()) %}
      {% if line %}
      {{ stepper(product, line.unit_count) }}
      {% else %}
      <button id="more-{{ product.id }}" class="button button-secondary button-small" name="step" value="1" aria-label="{{ t('listing.addProduct', name=product.name) }}"{{ ' disabled' if quote.is_full }}>{{ icon('add') }}{{ t('listing.add') }}</button>
      {% endif %}
      {% endcall %}
      {% endif %}
    </div>
  </li>
  {% endfor %}
</ul>
{% if page.next_cursor %}
<a id="next-page" class="button button-secondary" href="{{ base_path }}{{ listing_filter.build_query_string(after=page.next_cursor) }}">{{ t('listing.more') }}</a>
{% endif %}
{% endif %}
{% endblock %}

{% block footer %}
{{ super() }}
<aside class="dock" aria-label="{{ t('cart.title') }}">
  {{ connection_error() }}
  <div id="cart-summary" class="stack" aria-live="polite" data-region>
    {% if quote.is_full %}{{ notice(t('cart.full', count=quote.lines | length)) }}{% endif %}
    {% if quote.lines %}
    <a class="button dock-button" href="{{ base_path }}/cart">
      {{ icon('cart-outline') }}
      <span class="flexible">{{ t('cart.view') }} <span class="dock-count">{{ t('itemCount', count=quote.order_lines | sum(attribute='unit_count')) }}</span></span>
      <span class="amount">{{ format_money(quote.total, currency) }}</span>
    </a>
    {% endif %}
  </div>
</aside>
{% endblock %}
