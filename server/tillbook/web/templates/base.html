<!doctype html>
<html lang="{{ 'zh-Hans' if language == 'zh' else language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#4F46E5" media="(prefers-color-scheme: light)">
  <meta name="theme-color" content="#312E81" media="(prefers-color-scheme: dark)">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="{{ get_asset_url('web/favicon.svg') }}">
  <link rel="preload" href="/assets/web/inter-latin.woff2" as="font" type="font/woff2" crossorigin>
  <link rel="stylesheet" href="{{ get_asset_url('web/base.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
  <a class="skip-link" href="#content">{{ t('skipToContent') }}</a>
  {% block header %}
  <header class="header"><div class="container header-row"><span class="header-title">Tillbook</span></div></header>
  {% endblock %}
  <main id="content" class="container stack {% block main_class %}{% endblock %}">
    {% block content %}{% endblock %}
  </main>
  {% block footer %}{% endblock %}
</body>
</html>
