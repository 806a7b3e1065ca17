{% macro stylesheet(file_name) -%}
  <link rel="stylesheet" href="{{ url_for('console.static', filename=file_name) }}">
{%- endmacro %}

{% macro script(file_name) -%}
  <script type="module" src="{{ url_for('console.static', filename=file_name) }}"></script>
{%- endmacro %}

{% macro logo(size) -%}
  <img src="{{ url_for('console.static', filename='logo.svg') }}" alt="" width="{{ size }}" height="{{ size }}">
{%- endmacro %}

{# `name` is an Ionicons outline icon, without the "-outline" suffix. #}
{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('console.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro button(label, variant="primary", icon_name=None, href=None, type="submit", small=False, attributes={}) -%}
  {% set class = "button button-" ~ variant ~ (" button-small" if small else "") %}
  {% if href %}
    <a class="{{ class }}" href="{{ href }}"{{ attributes|xmlattr }}>{{ icon(icon_name) if icon_name }}{{ label }}</a>
  {% else %}
    <button class="{{ class }}" type="{{ type }}"{{ attributes|xmlattr }}>{{ icon(icon_name) if icon_name }}{{ label }}</button>
  {% endif %}
{%- endmacro %}

{% macro icon_button(icon_name, label, type="button", attributes={}) -%}
  <button class="icon-button" type="{{ type }}" aria-label="{{ label }}" title="{{ label }}"{{ attributes|xmlattr }}>{{ icon(icon_name) }}</button>
{%- endmacro %}

{% macro back_link(href, label) -%}
  <a class="back-link text-link" href="{{ href }}">{{ icon("chevron-back") }}<span class="visually-hidden">Back to </span>{{ label }}</a>
{%- endmacro %}

{% macro tag(label, tone="neutral", icon_name=None) -%}
  <span class="tag tone-{{ tone }}">{{ icon(icon_name) if icon_name }}{{ label }}</span>
{%- endmacro %}

{% macro icon_tile(icon_name, tone="primary") -%}
  <span class="icon-tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
{%- endmacro %}

{% macro avatar(name) -%}
  <span class="avatar tone-primary" aria-hidden="true">{{ name.split()[:2]|map("first")|join|upper }}</span>
{%- endmacro %}

{% macro card(title=None, flush=False, action=None) -%}
  <section class="card{{ ' card-flush' if flush }}"{{ {"aria-label": title}|xmlattr }}>
    {% if title %}
      <div class="card-header row-between"><h2 class="grow">{{ title }}</h2>{{ action if action }}</div>
    {% endif %}
    {{ caller() }}
  </section>
{%- endmacro %}

{% macro banner(tone, title=None) -%}
  {% set icon_names = {"success": "checkmark-circle", "warning": "warning", "error": "alert-circle"} %}
  <div class="banner tone-{{ tone }}"{% if tone == "error" %} role="alert"{% endif %}>
    {{ icon(icon_names.get(tone, "information-circle")) }}
    <div class="grow">
      {% if title %}<p class="strong">{{ title }}</p>{% endif %}
      {{ caller() }}
    </div>
  </div>
{%- endmacro %}

{% macro empty_state(icon_name, title, text) -%}
  <div class="empty-state">
    {{ icon_tile(icon_name) }}
    <h2>{{ title }}</h2>
    <p class="muted">{{ text }}</p>
    {% if caller %}<div class="row">{{ caller() }}</div>{% endif %}
  </div>
{%- endmacro %}

{% macro tabs(items, label) -%}
  <nav class="tabs" aria-label="{{ label }}">
    {% for text, href, is_current in items %}
      <a class="tab" href="{{ href }}"{% if is_current %} aria-current="page"{% endif %}>{{ text }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}
