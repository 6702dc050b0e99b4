{% extends "base.html" %}

{% block title %}{% block page_title %}{% endblock %} · Tillbook{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ get_asset_url('admin/layout.css') }}">
{% endblock %}

{% block header %}
<header class="header">
  <div class="container header-row">
    <img class="logo" src="{{ get_asset_url('web/favicon.svg') }}" alt="">
    <span class="header-title">Tillbook</span>
    <span class="header-subtitle">{{ t('backOffice') }}</span>
  </div>
</header>
{% endblock %}
