{# A page of a signed-in `owner`. The child template sets `section`. #}
{% extends "shell.html" %}
{% from "components.html" import icon %}
{% from "macros.html" import csrf_field with context %}

{% block head %}
{{ super() }}
<link rel="stylesheet" href="{{ get_asset_url('admin/tables.css') }}">
{% endblock %}

{% block header %}
<header class="header">
  <div class="container header-row top-bar">
    <a class="row brand" href="/admin/documents">
      <img class="logo" src="{{ get_asset_url('web/favicon.svg') }}" alt="">
      <span class="flexible">
        <span class="heading truncated">{{ owner.shop.name }}</span>
        <span class="header-subtitle truncated">Tillbook · {{ t('backOffice') }}</span>
      </span>
    </a>
    <nav class="tabs" aria-label="{{ t('sections') }}">
      {% for name, icon_name in [('documents', 'receipt-outline'), ('products', 'pricetags-outline')] %}
      <a href="/admin/{{ name }}"{% if name == section %} aria-current="page"{% endif %}>{{ icon(icon_name) }}{{ t(name ~ '.title') }}</a>
      {% endfor %}
    </nav>
    <form class="row account" method="post" action="/admin/sign-out">
      {{ csrf_field() }}
      <span class="header-subtitle truncated account-name">{{ owner.user.display_name }}</span>
      <button class="header-button">{{ icon('log-out-outline') }}<span>{{ t('signOut') }}</span></button>
    </form>
  </div>
</header>
{% endblock %}

{% block main_class %}workspace{% endblock %}
