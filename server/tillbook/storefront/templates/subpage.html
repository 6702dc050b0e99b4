{% extends "layout.html" %}
{% from "components.html" import icon %}

{% block title %}{{ self.heading() }} · {{ shop.name }}{% endblock %}

{% block header %}
<header class="header">
  <div class="container header-row">
    <a class="header-button" href="{{ base_path }}" aria-label="{{ t('backToShop') }}">{{ icon('chevron-back') }}</a>
    <div class="flexible">
      <h1 class="header-title">{% block heading %}{% endblock %}</h1>
      <p class="header-subtitle">{{ shop.name }}</p>
    </div>
  </div>
</header>
{% endblock %}
