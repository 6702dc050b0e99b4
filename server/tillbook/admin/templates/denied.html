{% extends "shell.html" %}
{% from "components.html" import state %}
{% from "macros.html" import csrf_field with context %}
{% set icon_name, tone = {
  'noShop': ('phone-portrait-outline', 'primary'),
  'notOwner': ('lock-closed-outline', 'primary'),
  'freePlan': ('sync-outline', 'primary'),
  'lapsedPlan': ('time-outline', 'warning'),
  'staffLimit': ('lock-closed-outline', 'warning'),
}[reason] %}
{% set title = t('denied.' ~ reason ~ '.title') %}

{% block page_title %}{{ title }}{% endblock %}
{% block main_class %}centered{% endblock %}

{% block content %}
<div class="card panel">
  {% call state(icon_name, title, t('denied.' ~ reason ~ '.message'), tone, heading='h1') %}
    <a class="button button-small" href="/admin">{{ t('denied.retry') }}</a>
  {% endcall %}
</div>
<form class="panel-links" method="post" action="/admin/sign-out">
  {{ csrf_field() }}
  <span class="caption muted">{{ address }}</span>
  <button class="button button-small button-text">{{ t('denied.switchAccount') }}</button>
</form>
{% endblock %}
