{% extends "shell.html" %}
{% from "components.html" import field, icon, notice %}
{% from "macros.html" import csrf_field with context %}

{% block page_title %}{{ t('code.title') }}{% endblock %}
{% block main_class %}centered{% endblock %}

{% block content %}
<form class="card stack panel code-form" method="post" action="/admin/verify">
  {{ csrf_field() }}
  <input type="hidden" name="address" value="{{ address }}">
  <span class="tile tone-primary">{{ icon('lock-closed-outline') }}</span>
  <div>
    <h1>{{ t('code.title') }}</h1>
    <p class="muted">{{ t('code.message', address=address) }}</p>
  </div>
  {% if not error and is_resent %}{{ notice(t('code.resent'), 'success', 'checkmark') }}{% endif %}
  {{ field('code', t('code.label'), error=error, autocomplete='one-time-code', inputmode='numeric', pattern='\\s*([0-9]\\s*){6}', required='', autofocus='') }}
  <button class="button">{{ t('code.submit') }}</button>
  <div class="panel-links">
    <button class="button button-small button-text" name="resend" value="1" formaction="/admin/sign-in" formnovalidate>{{ t('code.resend') }}</button>
    <a class="button button-small button-text" href="/admin/sign-in">{{ t('code.changeAddress') }}</a>
  </div>
</form>
{% endblock %}
