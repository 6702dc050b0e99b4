{% extends "subpage.html" %}
{% from "components.html" import state %}

{% block heading %}{{ t('order.title') }}{% endblock %}

{% block content %}
{% call state('receipt-outline', t('order.notFound.title'), t('order.notFound.message')) %}
<a class="button button-secondary" href="{{ base_path }}">{{ t('order.continue') }}</a>
{% endcall %}
{% endblock %}
