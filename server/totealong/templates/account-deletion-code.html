{% extends "base.html" %}
{% from "macros.html" import render_emoji %}
{% block title %}{{ _("Check your email") }}{% endblock %}
{% block content %}
<section class="introduction">
  {{ render_emoji("open-mailbox-with-raised-flag") }}
  <h1>{{ self.title() }}</h1>
  <p>{{ _("We sent a six-digit code to %(email)s.", email=email) }}</p>
</section>
<form class="card" method="post" action="{{ url_for('.confirm_deletion', lang=language) }}">
  <input name="email" type="hidden" value="{{ email }}">
  <label for="code">{{ _("Six-digit code") }}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  {% if error_code %}
  <p class="error" role="alert">{{ _("That code isn’t right. Check the latest email and try again.") }}</p>
  {% endif %}
  <button class="button danger">{{ _("Delete my account") }}</button>
  <p class="hint">{{ _("This can’t be undone.") }}</p>
</form>
{% endblock %}
