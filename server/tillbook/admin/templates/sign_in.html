{% extends "shell.html" %}
{% from "components.html" import field, icon %}
{% from "macros.html" import csrf_field with context %}

{% block page_title %}{{ t('signIn.title') }}{% endblock %}
{% block main_class %}centered{% endblock %}

{% block content %}
<form class="card stack panel" method="post" action="/admin/sign-in">
  {{ csrf_field() }}
  <span class="tile tone-primary">{{ icon('storefront-outline') }}</span>
  <div>
    <h1>{{ t('signIn.title') }}</h1>
    <p class="muted">{{ t('signIn.message') }}</p>
  </div>
  {{ field('address', t('signIn.address'), address, error, t('signIn.addressHint'), autocomplete='username', autocapitalize='none', spellcheck='false', maxlength=254, required='', autofocus='') }}
  <button class="button">{{ t('signIn.send') }}</button>
</form>
<p class="caption muted">{{ t('signIn.footer') }}</p>
{% endblock %}
