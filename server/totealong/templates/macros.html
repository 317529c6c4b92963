{% macro get_asset_url(file_name) %}{{ url_for("pages.send_asset", file_name=file_name) }}{% endmacro %}

{% macro render_emoji(name) %}<img src="{{ get_asset_url('emoji/' ~ name ~ '.svg') }}" alt="">{% endmacro %}

{% macro render_orbit(center, satellites) %}
<div class="orbit">
  <span class="orbit-center">{{ render_emoji(center) }}</span>
  {% for name in satellites %}<span class="satellite">{{ render_emoji(name) }}</span>{% endfor %}
</div>
{% endmacro %}
