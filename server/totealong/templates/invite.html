{% extends "base.html" %}
{% from "macros.html" import get_asset_url, render_emoji, render_orbit %}

{% block title %}{{ _("Join %(circle)s", circle=circle_name) }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex">
<meta property="og:site_name" content="Totealong">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ self.invitation() }}">
<meta property="og:image" content="{{ public_url }}{{ get_asset_url('icon.png') }}">
{% endblock %}

{% block illustration %}
{{ render_orbit("shopping-bags", ["strawberry", "glass-of-milk", "avocado", "baguette-bread", "hot-beverage"]) }}
{% endblock %}

{% block content %}
<section class="introduction">
  <h1>{{ self.title() }}</h1>
  <p>{% block invitation %}{{ _("%(name)s invited you to share store runs in a private circle.", name=inviter_name) }}{% endblock %}</p>
</section>

<a class="button" href="{{ app_url }}">{{ _("Open in Totealong") }}</a>

<section class="card">
  <h2>{{ _("New to Totealong?") }}</h2>
  <p class="hint">{{ _("Get the free app, then open this link again. There’s no invite code to type.") }}</p>
  {% if app_store_url %}
  <a class="button secondary" href="{{ app_store_url }}">{{ _("Get it for iPhone") }}</a>
  {% endif %}
  {% if play_store_url %}
  <a class="button secondary" href="{{ play_store_url }}">{{ _("Get it for Android") }}</a>
  {% endif %}
</section>

<ol class="card steps">
  <li>{{ render_emoji("shopping-cart") }}{{ _("Someone you know heads to the store and tells the circle.") }}</li>
  <li>{{ render_emoji("memo") }}{{ _("You send your list along and watch it get ticked off.") }}</li>
  <li>{{ render_emoji("house-with-garden") }}{{ _("They drop it off, and you settle up with Venmo, Zelle or cash.") }}</li>
</ol>
{% endblock %}
