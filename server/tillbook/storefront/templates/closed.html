{% extends "layout.html" %}
{% from "components.html" import notice, state %}

{% block content %}
{% if is_order_refused | default(false) %}{{ notice(t('refusals.closed'), 'warning') }}{% endif %}
{{ state('moon-outline', t('closed.title'), t('closed.message', shop=shop.name)) }}
{% endblock %}
