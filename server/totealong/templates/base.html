{% from "macros.html" import get_asset_url -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#14714A">
  <title>{% block title %}{% endblock %} · Totealong</title>
  <link rel="icon" href="{{ get_asset_url('icon.png') }}">
  <link rel="stylesheet" href="{{ get_asset_url('pages.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <p class="brand">Totealong</p>
    {% block illustration %}{% endblock %}
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    <a href="{{ url_for('pages.show_privacy_policy', lang=language) }}">{{ translate_layout("Privacy") }}</a>
    <a href="{{ url_for('pages.show_terms', lang=language) }}">{{ translate_layout("Terms") }}</a>
    <a href="mailto:{{ operator_email }}">{{ translate_layout("Contact") }}</a>
    {% if language == "en" %}
    <a href="?lang=es" lang="es">Español</a>
    {% else %}
    <a href="?lang=en" lang="en">English</a>
    {% endif %}
  </footer>
</body>
</html>
