{% extends "base.html" %}
{% from "macros.html" import render_emoji %}
{% block title %}{{ _("Delete your account") }}{% endblock %}
{% block content %}
<section class="introduction">
  {{ render_emoji("wastebasket") }}
  <h1>{{ self.title() }}</h1>
  <p>{{ _("This erases your profile, list, messages and photos, cancels your runs and takes you out of your circles. Friends keep their own receipts, without your name.") }}</p>
</section>
<form class="card" method="post" action="{{ url_for('.request_code', lang=language) }}">
  <label for="email">{{ _("The email you sign in with") }}</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required>
  {% if error_code == "emailInvalid" %}
  <p class="error" role="alert">{{ _("Check the email address. It should look like name@example.com.") }}</p>
  {% elif error_code == "codeExpired" %}
  <p class="error" role="alert">{{ _("That code has expired. Ask for a new one.") }}</p>
  {% elif error_code == "codeNotSent" %}
  <p class="error" role="alert">{{ _("We couldn’t send a code just now. Try again in a few minutes.") }}</p>
  {% elif error_code %}
  <p class="error" role="alert">{{ _("Too many tries. Wait a while, then ask for a new code.") }}</p>
  {% endif %}
  <button class="button">{{ _("Email me a code") }}</button>
  <p class="hint">{{ _("Nothing is deleted until you enter the code.") }}</p>
</form>
{% endblock %}
