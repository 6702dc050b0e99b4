{% extends "base.html" %}
{% from "components.html" import icon %}

{% block title %}{{ shop.name }}{% endblock %}

{% block head %}
<meta property="og:title" content="{{ shop.name }}">
<meta name="description" property="og:description" content="{{ t('description', shop=shop.name) }}">
<link rel="stylesheet" href="{{ get_asset_url('storefront/storefront.css') }}">
<script type="module" src="{{ get_asset_url('storefront/storefront.js') }}"></script>
{% endblock %}

{% block header %}
<header class="header">
  <div class="container shop-header">
    <div class="row">
      <div class="flexible">
        <h1 class="shop-name">{{ shop.name }}</h1>
        {% if shop.address %}
        <p class="header-subtitle shop-address">{{ icon('location-outline') }}<span>{{ shop.address }}</span></p>
        {% endif %}
      </div>
      {% if has_last_order %}
      <a class="header-button" href="{{ base_path }}/last-order" aria-label="{{ t('lastOrder') }}" title="{{ t('lastOrder') }}">{{ icon('receipt-outline') }}</a>
      {% endif %}
    </div>
    {% block search %}{% endblock %}
  </div>
</header>
{% endblock %}

{% block footer %}
<footer class="credit caption muted">{{ t('credit') }}</footer>
{% endblock %}
