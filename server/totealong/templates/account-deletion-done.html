{% extends "base.html" %}
{% from "macros.html" import render_emoji %}
{% block title %}{{ _("Your account is deleted") if account_existed else _("Nothing to delete") }}{% endblock %}
{% block content %}
<section class="introduction">
  {{ render_emoji("waving-hand") }}
  <h1>{{ self.title() }}</h1>
  {% if account_existed %}
  <p>{{ _("You’re signed out everywhere. Thank you for coming along.") }}</p>
  {% else %}
  <p>{{ _("There is no account for %(email)s.", email=email) }}</p>
  {% endif %}
</section>
{% if not account_existed %}
<a class="button secondary" href="{{ url_for('.show_form', lang=language) }}">{{ _("Try another email") }}</a>
{% endif %}
{% endblock %}
