{% extends "layout.html" %}
{% from "components.html" import state %}
{% set section = none %}

{% block page_title %}{{ t('notFound.title') }}{% endblock %}

{% block content %}
<div class="card table-card">
  {% call state('compass-outline', t('notFound.title'), t('notFound.message'), heading='h1') %}
    <a class="button button-small button-secondary" href="/admin/documents">{{ t('notFound.action') }}</a>
  {% endcall %}
</div>
{% endblock %}
