{% extends "base.html" %}
{% from "macros.html" import render_orbit %}

{% block title %}{{ _("Ask for a new invite") }}{% endblock %}

{% block head %}<meta name="robots" content="noindex">{% endblock %}

{% block illustration %}
{{ render_orbit("hourglass-done", ["shopping-cart", "glass-of-milk", "house-with-garden", "memo", "avocado"]) }}
{% endblock %}

{% block content %}
<section class="introduction">
  <h1>{{ self.title() }}</h1>
  <p>{{ _("This link has expired or was turned off. The person who sent it can send you a new one.") }}</p>
</section>
{% endblock %}
