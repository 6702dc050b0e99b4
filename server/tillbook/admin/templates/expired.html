{% extends "shell.html" %}
{% from "components.html" import state %}

{% block page_title %}{{ t('expired.title') }}{% endblock %}
{% block main_class %}centered{% endblock %}

{% block content %}
<div class="card panel">
  {% call state('time-outline', t('expired.title'), t('expired.message'), 'warning', heading='h1') %}
    <a class="button button-small" href="/admin">{{ t('expired.action') }}</a>
  {% endcall %}
</div>
{% endblock %}
