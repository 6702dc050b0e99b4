{% extends "base.html" %}
{% from "components.html" import state %}
{% set icon_names = {
  'notFound': 'compass-outline',
  'refused': 'alert-circle-outline',
  'rateLimited': 'time-outline',
  'unavailable': 'cloud-offline-outline',
} %}
{% set title = t('errors.' ~ error_name ~ '.title') %}

{% block title %}{{ title }} · Tillbook{% endblock %}

{% block content %}
{{ state(icon_names[error_name], title, t('errors.' ~ error_name ~ '.message'), heading='h1') }}
{% endblock %}
